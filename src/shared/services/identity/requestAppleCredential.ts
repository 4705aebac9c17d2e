import {
  appleAuth,
  appleAuthAndroid,
} from '@invertase/react-native-apple-authentication';
import { Platform } from 'react-native';

import { createId } from '@shared/lib/createId';

import { readRequiredVariable } from './readRequiredVariable';
import type { AppleCredential } from './types';

async function authorizeOnIos(nonce: string) {
  const { identityToken, authorizationCode } = await appleAuth.performRequest({
    requestedOperation: appleAuth.Operation.LOGIN,
    requestedScopes: [appleAuth.Scope.EMAIL],
    nonce,
  });
  return { idToken: identityToken, authorizationCode, redirectUri: null };
}

async function authorizeOnAndroid(nonce: string) {
  const redirectUri = readRequiredVariable('INKSPRIG_APPLE_REDIRECT_URI');
  appleAuthAndroid.configure({
    clientId: readRequiredVariable('INKSPRIG_APPLE_SERVICES_ID'),
    redirectUri,
    responseType: appleAuthAndroid.ResponseType.ALL,
    scope: appleAuthAndroid.Scope.EMAIL,
    state: createId(),
    nonce,
  });
  const { id_token: idToken, code } = await appleAuthAndroid.signIn();
  return { idToken, authorizationCode: code, redirectUri };
}

/** The Android module reports cancellation in `message`, the iOS one in `code`. */
function isCancellation(error: unknown): boolean {
  if (!(error instanceof Error)) {
    return false;
  }
  return Platform.OS === 'ios'
    ? 'code' in error && error.code === appleAuth.Error.CANCELED
    : error.message === appleAuthAndroid.Error.SIGNIN_CANCELLED;
}

export async function requestAppleCredential(): Promise<AppleCredential | null> {
  // Both native modules send the SHA-256 hash of this value to Apple.
  const rawNonce = createId();
  const authorize = Platform.OS === 'ios' ? authorizeOnIos : authorizeOnAndroid;
  try {
    const { idToken, authorizationCode, redirectUri } =
      await authorize(rawNonce);
    if (!idToken || !authorizationCode) {
      throw new Error('Apple returned no idToken or no authorizationCode');
    }
    return {
      provider: 'apple',
      idToken,
      rawNonce,
      authorizationCode,
      redirectUri,
    };
  } catch (error) {
    if (isCancellation(error)) {
      return null;
    }
    throw error;
  }
}
