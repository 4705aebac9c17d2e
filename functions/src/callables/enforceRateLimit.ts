import type { CallableName } from '@abstract/callables/types';

import { runUnitOfWork } from '../database/unitOfWork';
import type { ServerDependencies } from '../types';
import { CallableError } from './CallableError';

export const RATE_LIMIT_WINDOW_MS = 10 * 60 * 1000;

/** Per uid. Firebase Authentication limits new uids per IP address. */
const MAX_CALL_COUNTS: Partial<Record<CallableName, number>> = {
  createPairCode: 20,
  redeemPairCode: 10,
  setEntitlement: 100,
  deleteAccount: 10,
};

/** Counts a call before it runs, so that concurrent failures all count. */
export async function enforceRateLimit(
  dependencies: ServerDependencies,
  name: CallableName,
  uid: string,
): Promise<void> {
  const maxCallCount = MAX_CALL_COUNTS[name];
  if (maxCallCount === undefined) {
    return;
  }
  await runUnitOfWork(dependencies, async work => {
    const id = `${name}:${uid}`;
    const stored = await work.get('rateLimits', id);
    const { callCount, expiresAt } =
      stored && work.now < stored.expiresAt
        ? stored
        : { callCount: 0, expiresAt: work.now + RATE_LIMIT_WINDOW_MS };
    if (callCount >= maxCallCount) {
      throw new CallableError(
        'rateLimited',
        `${name} allows ${maxCallCount} calls in ${RATE_LIMIT_WINDOW_MS} ms`,
      );
    }
    work.set('rateLimits', id, { callCount: callCount + 1, expiresAt });
  });
}
