import { requestAppleCredential } from './requestAppleCredential';
import { requestGoogleCredential } from './requestGoogleCredential';
import type { IdentityService } from './types';

export function createIdentityService(): IdentityService {
  return {
    requestCredential: provider =>
      provider === 'apple'
        ? requestAppleCredential()
        : requestGoogleCredential(),
  };
}
