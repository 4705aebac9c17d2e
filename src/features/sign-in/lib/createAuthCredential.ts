import {
  type AuthCredential,
  GoogleAuthProvider,
  OAuthProvider,
} from 'firebase/auth';

import type { IdentityCredential } from '@shared/services/identity/types';

export function createAuthCredential(
  credential: IdentityCredential,
): AuthCredential {
  return credential.provider === 'google'
    ? GoogleAuthProvider.credential(credential.idToken)
    : new OAuthProvider('apple.com').credential({
        idToken: credential.idToken,
        rawNonce: credential.rawNonce,
      });
}
