import { randomUUID } from 'node:crypto';

import { deleteApp, initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import jwt from 'jsonwebtoken';

import { DAY_MS } from '@abstract/entitlement/constants';

import { createFakePurchaseProof } from '../../../dev/functions/src/fakePurchaseProof';
import { fakePurchaseVerifier } from '../../../dev/functions/src/fakePurchaseVerifier';
import { createFunctions } from '../createFunctions';

const START_TIME = Date.parse('2030-01-01T00:00:00.000Z');

/** Returns the time `dayCount` days after a test server's clock starts. */
export const getDayTime = dayCount => START_TIME + dayCount * DAY_MS;
export const formatDay = dayCount =>
  new Date(getDayTime(dayCount)).toISOString();

export const expectRefusal = (promise, reason) =>
  expect(promise).rejects.toMatchObject({ details: { reason } });

const apps = [];
afterEach(() => Promise.all(apps.splice(0).map(deleteApp)));

/** Runs the functions in process, in an emulator project of their own. */
export function createTestServer(overrides = {}) {
  const projectId = `demo-${randomUUID().slice(0, 18)}`;
  const app = initializeApp({ projectId }, projectId);
  apps.push(app);
  const firestore = getFirestore(app);
  const auth = getAuth(app);
  const clock = { time: START_TIME };
  const functions = createFunctions({
    firestore,
    auth,
    getTime: () => clock.time,
    loadAppleVerifier: async () => fakePurchaseVerifier,
    ...overrides,
  });
  let signInCount = 0;

  function signInDevice(uid, deviceId = randomUUID()) {
    const token = { uid, auth_time: ++signInCount };
    return {
      uid,
      id: deviceId,
      ownerKey: `${uid}:${token.auth_time}`,
      call: (name, data = {}) =>
        functions[name].run({
          auth: { uid, token },
          data: {
            deviceId,
            deviceName: 'Phone',
            allowsTransfer: false,
            ...data,
          },
        }),
    };
  }

  const createProof = (fields = {}) =>
    createFakePurchaseProof({
      purchaseId: 'subscription',
      product: 'monthly',
      trialEndsAt: null,
      expiresAt: new Date(clock.time + 30 * DAY_MS).toISOString(),
      revokedAt: null,
      renewingProduct: 'monthly',
      signedAt: new Date(clock.time).toISOString(),
      ...fields,
    });

  const server = {
    projectId,
    auth,
    clock,
    firestore,
    functions,
    signInDevice,
    createProof,
    readDocument: async path => (await firestore.doc(path).get()).data(),
    readSpace: spaceId => server.readDocument(`spaces/${spaceId}`),
    readOwnerKeys: async spaceId => (await server.readSpace(spaceId)).ownerKeys,
    readEntitlement: ({ uid }) => server.readDocument(`entitlements/${uid}`),
    submitPurchase: (device, fields = {}) =>
      device.call('setEntitlement', { proofs: [createProof(fields)] }),
    createAnonymousDevice: async () =>
      signInDevice((await auth.createUser({})).uid),

    /** The Auth emulator's ID tokens are unsigned. */
    createIdToken: ({ uid }, expiresIn = 3600) =>
      jwt.sign({ auth_time: Math.ceil(Date.now() / 1000) }, '', {
        algorithm: 'none',
        audience: projectId,
        issuer: `https://securetoken.google.com/${projectId}`,
        subject: uid,
        expiresIn,
      }),

    /** Keeps the uid and starts a new sign-in, as linking does in production. */
    async linkProvider({ uid, id }, providerId = 'google.com') {
      await auth.updateUser(uid, {
        providerToLink: { providerId, uid: `subject-${uid}` },
      });
      return signInDevice(uid, id);
    },

    createAccountDevice: async (providerId = 'google.com') =>
      server.linkProvider(await server.createAnonymousDevice(), providerId),

    async createPairSpace() {
      const first = await server.createAnonymousDevice();
      const second = await server.createAnonymousDevice();
      const { code, spaceId } = await first.call('createPairCode');
      await second.call('redeemPairCode', { code });
      return { first, second, code, spaceId };
    },

    async createAccountSpace(purchaseFields = {}, providerId = 'google.com') {
      const owner = await server.createAccountDevice(providerId);
      await server.submitPurchase(owner, purchaseFields);
      const { spaceId } = await owner.call('registerDevice');
      return { owner, spaceId };
    },

    async createUpgradedSpace(keepsPairedDevice = true) {
      const { first, second, code, spaceId } = await server.createPairSpace();
      const owner = await server.linkProvider(first);
      await server.submitPurchase(owner);
      await owner.call('registerDevice');
      await owner.call('upgradeToAccountSpace', { spaceId, keepsPairedDevice });
      return { owner, pairedDevice: second, code, spaceId };
    },
  };
  return server;
}
