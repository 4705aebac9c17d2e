import { FirebaseError } from 'firebase/app';

import { RemoteError, type RemoteErrorReason } from './types';

/** Long enough for a page of strokes on a slow network. The REST client has no timeout. */
const RESPONSE_TIMEOUT_MS = 120_000;

type ReasonsByCode = Partial<Record<string, RemoteErrorReason>>;

const READ_REASONS: ReasonsByCode = {
  'auth/network-request-failed': 'unreachable',
  'deadline-exceeded': 'unreachable',
  unavailable: 'unreachable',
  // The code of a REST request that got no response.
  unknown: 'unreachable',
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

/** Resolves as `request` does, or rejects with a `RemoteError`. */
export function awaitResponse<Result>(
  request: Promise<Result>,
  operation: 'read' | 'commit' = 'read',
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timeout = setTimeout(() => {
      const message = `Firestore ${operation} exceeded ${RESPONSE_TIMEOUT_MS} ms`;
      reject(new RemoteError('unreachable', message));
    }, RESPONSE_TIMEOUT_MS);
    request
      .finally(() => clearTimeout(timeout))
      .then(resolve, (error: unknown) =>
        reject(convertFirebaseError(error, operation)),
      );
  });
}
