import { createId } from '@shared/lib/createId';
import type {
  IdentityCredential,
  IdentityProvider,
  IdentityService,
} from '@shared/services/identity/types';

const SLOW_RESPONSE_MS = 20_000;

export type TestIdentityOptions = {
  /** The same address gives the same user on every device. */
  email: string;
  behavior: 'accept' | 'slow' | 'refuse' | 'dismiss';
};

export type TestIdentityService = IdentityService & {
  getOptions: () => TestIdentityOptions;
  setOptions: (options: TestIdentityOptions) => void;
};

/** The Auth emulator accepts a JSON object of claims as an ID token. */
function createTestCredential(
  provider: IdentityProvider,
  email: string,
): IdentityCredential {
  const idToken = JSON.stringify({
    sub: `${provider}:${email}`,
    email,
    email_verified: true,
  });
  return provider === 'google'
    ? { provider, idToken }
    : {
        provider,
        idToken,
        rawNonce: createId(),
        authorizationCode: createId(),
        redirectUri: null,
      };
}

export function createTestIdentityService(): TestIdentityService {
  let options: TestIdentityOptions = {
    email: 'tester@example.com',
    behavior: 'accept',
  };

  return {
    getOptions: () => options,
    setOptions(nextOptions) {
      options = nextOptions;
    },
    async requestCredential(provider) {
      const { behavior, email } = options;
      if (behavior === 'slow') {
        await new Promise(resolve => setTimeout(resolve, SLOW_RESPONSE_MS));
      }
      if (behavior === 'refuse') {
        throw new Error(`test provider ${provider} refused the sign-in`);
      }
      return behavior === 'dismiss'
        ? null
        : createTestCredential(provider, email);
    },
  };
}
