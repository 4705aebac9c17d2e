import { CALLABLE_ERROR_REASONS } from '@abstract/callables/constants';
import type { CallableErrorReason } from '@abstract/callables/types';

export type FailureReason =
  | CallableErrorReason
  | 'permissionDenied'
  | 'providerMismatch'
  | 'unreachable'
  | 'unknown';

type FirebaseErrorFields = { code?: string; details?: { reason?: string } };

const REASON_BY_ERROR_CODE = new Map<string | undefined, FailureReason>([
  ['auth/account-exists-with-different-credential', 'providerMismatch'],
  ['auth/network-request-failed', 'unreachable'],
  ['auth/too-many-requests', 'rateLimited'],
  ['functions/deadline-exceeded', 'unreachable'],
  // The SDK reports a failed connection as `internal`.
  ['functions/internal', 'unreachable'],
  ['functions/unavailable', 'unreachable'],
  ['permission-denied', 'permissionDenied'],
  ['unavailable', 'unreachable'],
]);

/** Classifies an error from Auth, Firestore or a callable. */
export function getFailureReason(error: unknown): FailureReason {
  const { code, details }: FirebaseErrorFields = error ?? {};
  return (
    CALLABLE_ERROR_REASONS.find(reason => reason === details?.reason) ??
    REASON_BY_ERROR_CODE.get(code) ??
    'unknown'
  );
}
