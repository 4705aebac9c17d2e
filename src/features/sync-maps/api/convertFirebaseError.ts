import { FirebaseError } from 'firebase/app';

import { RemoteError, type RemoteErrorReason } from './types';

type ReasonsByCode = Partial<Record<string, RemoteErrorReason>>;

const READ_REASONS: ReasonsByCode = {
  'auth/network-request-failed': 'unreachable',
  'deadline-exceeded': 'unreachable',
  unavailable: 'unreachable',
  'auth/user-token-expired': 'denied',
  'permission-denied': 'denied',
  unauthenticated: 'denied',
};

const COMMIT_REASONS: ReasonsByCode = {
  ...READ_REASONS,
  aborted: 'refused',
  'already-exists': 'refused',
  'failed-precondition': 'refused',
  'invalid-argument': 'refused',
  'not-found': 'refused',
  'permission-denied': 'refused',
};

export function convertFirebaseError(
  error: unknown,
  operation: 'read' | 'commit',
): RemoteError {
  if (error instanceof RemoteError) {
    return error;
  }
  const reasons = operation === 'read' ? READ_REASONS : COMMIT_REASONS;
  return new RemoteError(
    (error instanceof FirebaseError && reasons[error.code]) || 'failed',
    `Firestore ${operation} failed: ${String(error)}`,
  );
}
