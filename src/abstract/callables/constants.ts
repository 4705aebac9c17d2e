export const FUNCTIONS_REGION = 'asia-northeast1';
export const MAX_PROOF_COUNT = 10;

/** The values of `details.reason` in a callable's error. */
export const CALLABLE_ERROR_REASONS = [
  'unauthenticated',
  'invalidRequest',
  'rateLimited',
  'codeNotFound',
  'codeExpired',
  'codeUsed',
  'ownCode',
  'spaceFull',
  'accountSpace',
  'deviceUnlinked',
  'notAccountOwner',
  'accountRequired',
  'plusRequired',
  'purchaseInvalid',
  'purchasePending',
  'purchaseFamilyShared',
  'purchaseAlreadyBound',
  'storeUnavailable',
  'appleAuthorizationRequired',
  'appleRevocationFailed',
] as const;
