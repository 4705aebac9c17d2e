import type { Auth } from 'firebase-admin/auth';
import type { Firestore } from 'firebase-admin/firestore';

import type { AppleAuthorization } from '@abstract/callables/types';

import type { AppleVerifier, GoogleVerifier } from './purchases/types';

/** Revokes the tokens of the Apple user `appleUserId`. */
export type AppleTokenRevoker = (
  authorization: AppleAuthorization,
  appleUserId: string,
) => Promise<void>;

export type ServerDependencies = {
  firestore: Firestore;
  auth: Auth;
  /** Returns the current time in epoch milliseconds. */
  getTime: () => number;
  // Loaded on demand, so that pairing does not pay for the store libraries.
  loadAppleVerifier: () => Promise<AppleVerifier>;
  loadGoogleVerifier: () => Promise<GoogleVerifier>;
  loadAppleTokenRevoker: () => Promise<AppleTokenRevoker>;
};
