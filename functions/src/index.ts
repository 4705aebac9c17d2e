import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import {
  defineInt,
  defineSecret,
  defineString,
} from 'firebase-functions/params';

import { createFunctions } from './createFunctions';
import { createGoogleVerifier } from './google/createGoogleVerifier';

const PLAY_API_TIMEOUT_MS = 15_000;

const appleRootCertificates = defineString('APPLE_ROOT_CERTIFICATES');
const appleAppId = defineInt('APPLE_APP_ID');
const appleTeamId = defineString('APPLE_TEAM_ID');
const appleServicesId = defineString('APPLE_SERVICES_ID');
const appleKeyId = defineString('APPLE_SIGN_IN_KEY_ID');
const applePrivateKey = defineSecret('APPLE_SIGN_IN_PRIVATE_KEY');

async function loadAppleVerifier() {
  const { createAppleVerifier } = await import('./apple/createAppleVerifier');
  return createAppleVerifier({
    rootCertificates: appleRootCertificates
      .value()
      .split(',')
      .filter(Boolean)
      .map(certificate => Buffer.from(certificate, 'base64')),
    appAppleId: appleAppId.value(),
    enablesOnlineChecks: true,
  });
}

async function loadGoogleVerifier() {
  const { androidpublisher, auth } =
    await import('@googleapis/androidpublisher');
  const publisher = androidpublisher({
    version: 'v3',
    timeout: PLAY_API_TIMEOUT_MS,
    auth: new auth.GoogleAuth({
      scopes: 'https://www.googleapis.com/auth/androidpublisher',
    }),
  });
  return createGoogleVerifier(publisher, Date.now);
}

async function loadAppleTokenRevoker() {
  const { createAppleTokenRevoker } =
    await import('./apple/createAppleTokenRevoker');
  return createAppleTokenRevoker({
    origin: 'https://appleid.apple.com',
    teamId: appleTeamId.value(),
    keyId: appleKeyId.value(),
    privateKey: applePrivateKey.value(),
    servicesId: appleServicesId.value(),
  });
}

/** A verifier caches OCSP results or an access token, so calls share one. */
function memoizeLoader<Value>(load: () => Promise<Value>) {
  let promise: Promise<Value> | undefined;
  return () => (promise ??= load());
}

const app = initializeApp();

module.exports = createFunctions(
  {
    firestore: getFirestore(app),
    auth: getAuth(app),
    getTime: Date.now,
    loadAppleVerifier: memoizeLoader(loadAppleVerifier),
    loadGoogleVerifier: memoizeLoader(loadGoogleVerifier),
    loadAppleTokenRevoker,
  },
  [applePrivateKey],
);
