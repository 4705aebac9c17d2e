export type IdentityProvider = 'apple' | 'google';

export type GoogleCredential = { provider: 'google'; idToken: string };

export type AppleCredential = {
  provider: 'apple';
  idToken: string;
  /** The `nonce` claim of `idToken` is the SHA-256 hash of this value. */
  rawNonce: string;
  /** Single use, valid for five minutes. The server revokes tokens with it. */
  authorizationCode: string;
  /** `null` on iOS, where the system issues the code without a redirect. */
  redirectUri: string | null;
};

export type IdentityCredential = AppleCredential | GoogleCredential;

export type IdentityService = {
  /**
   * Shows the provider's sign-in interface, and resolves to `null` when the
   * user dismisses it. Call it synchronously from a press handler: browsers
   * block a popup that opens after an `await`.
   */
  requestCredential: (
    provider: IdentityProvider,
    signal: AbortSignal,
  ) => Promise<IdentityCredential | null>;
};
