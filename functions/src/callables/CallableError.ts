import { type FunctionsErrorCode, HttpsError } from 'firebase-functions/https';

import type { CallableErrorReason } from '@abstract/callables/types';

const CODE_BY_REASON: Record<CallableErrorReason, FunctionsErrorCode> = {
  unauthenticated: 'unauthenticated',
  invalidRequest: 'invalid-argument',
  rateLimited: 'resource-exhausted',
  codeNotFound: 'not-found',
  codeExpired: 'failed-precondition',
  codeUsed: 'failed-precondition',
  ownCode: 'failed-precondition',
  spaceFull: 'failed-precondition',
  accountSpace: 'failed-precondition',
  deviceUnlinked: 'permission-denied',
  notAccountOwner: 'permission-denied',
  accountRequired: 'permission-denied',
  plusRequired: 'permission-denied',
  purchaseInvalid: 'invalid-argument',
  purchasePending: 'failed-precondition',
  purchaseFamilyShared: 'permission-denied',
  purchaseAlreadyBound: 'already-exists',
  storeUnavailable: 'unavailable',
  appleAuthorizationRequired: 'failed-precondition',
  appleRevocationFailed: 'unavailable',
};

/** Clients choose their text from `details.reason`; `message` is for logs. */
export class CallableError extends HttpsError {
  readonly reason: CallableErrorReason;

  constructor(reason: CallableErrorReason, message: string) {
    super(CODE_BY_REASON[reason], message, { reason });
    this.reason = reason;
  }
}
