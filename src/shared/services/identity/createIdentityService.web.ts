import { createId } from '@shared/lib/createId';

import { authorizeInPopup } from './authorizeInPopup.web';
import { readRequiredVariable } from './readRequiredVariable';
import type {
  AppleCredential,
  GoogleCredential,
  IdentityService,
} from './types';

const APPLE_ENDPOINT = 'https://appleid.apple.com/auth/authorize';
const GOOGLE_ENDPOINT = 'https://accounts.google.com/o/oauth2/v2/auth';

const getRedirectUri = () =>
  new URL('auth-callback.html', window.location.href).href;

/** Encodes a space as `%20`: Apple specifies it, and `URLSearchParams` writes `+`. */
function buildUrl(endpoint: string, parameters: Record<string, string>) {
  const query = Object.entries(parameters)
    .map(([name, value]) => `${name}=${encodeURIComponent(value)}`)
    .join('&');
  return `${endpoint}?${query}`;
}

function getRequiredParameter(response: URLSearchParams, name: string) {
  const value = response.get(name);
  if (!value) {
    throw new Error(`authorization response has no parameter "${name}"`);
  }
  return value;
}

async function computeSha256(text: string): Promise<string> {
  const bytes = new TextEncoder().encode(text);
  const digest = await crypto.subtle.digest('SHA-256', bytes);
  return Array.from(new Uint8Array(digest), byte =>
    byte.toString(16).padStart(2, '0'),
  ).join('');
}

async function requestGoogleCredential(
  signal: AbortSignal,
): Promise<GoogleCredential | null> {
  const requestUrl = buildUrl(GOOGLE_ENDPOINT, {
    client_id: readRequiredVariable('INKSPRIG_GOOGLE_WEB_CLIENT_ID'),
    redirect_uri: getRedirectUri(),
    response_type: 'id_token',
    scope: 'openid email',
    prompt: 'select_account',
    nonce: createId(),
  });
  const response = await authorizeInPopup(requestUrl, signal);
  return (
    response && {
      provider: 'google',
      idToken: getRequiredParameter(response, 'id_token'),
    }
  );
}

async function requestAppleCredential(
  signal: AbortSignal,
): Promise<AppleCredential | null> {
  const clientId = readRequiredVariable('INKSPRIG_APPLE_SERVICES_ID');
  const redirectUri = getRedirectUri();
  const rawNonce = createId();
  // With a scope, Apple requires `response_mode=form_post`, which a static
  // site cannot receive.
  const requestUrl = computeSha256(rawNonce).then(nonce =>
    buildUrl(APPLE_ENDPOINT, {
      client_id: clientId,
      redirect_uri: redirectUri,
      response_type: 'code id_token',
      response_mode: 'fragment',
      nonce,
    }),
  );
  const response = await authorizeInPopup(requestUrl, signal);
  return (
    response && {
      provider: 'apple',
      idToken: getRequiredParameter(response, 'id_token'),
      authorizationCode: getRequiredParameter(response, 'code'),
      rawNonce,
      redirectUri,
    }
  );
}

/**
 * Uses the providers' OpenID Connect endpoints. Their JavaScript SDKs would
 * have to load before the press, which contacts them without a sign-in.
 */
export function createIdentityService(): IdentityService {
  return {
    requestCredential: (provider, signal) =>
      provider === 'apple'
        ? requestAppleCredential(signal)
        : requestGoogleCredential(signal),
  };
}
