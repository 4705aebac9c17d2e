import * as logger from 'firebase-functions/logger';

import { CallableError } from '../callables/CallableError';
import { runUnitOfWork } from '../database/unitOfWork';
import type { ServerDependencies } from '../types';
import { recordPurchase } from './recordPurchase';
import type { AppleVerifier, GoogleVerifier } from './types';

/**
 * Returns `false` for an invalid `body`. Throws on a transient failure, which
 * makes the store deliver the notification again.
 */
export async function applyStoreNotification(
  dependencies: ServerDependencies,
  verifier: AppleVerifier | GoogleVerifier,
  body: unknown,
): Promise<boolean> {
  try {
    const update = await verifier.verifyNotification(body);
    if (update) {
      await runUnitOfWork(dependencies, work => recordPurchase(work, update));
    }
    return true;
  } catch (error) {
    if (error instanceof CallableError && error.reason !== 'storeUnavailable') {
      logger.warn(`Ignored a store notification: ${error.message}`);
      return error.reason !== 'purchaseInvalid';
    }
    throw error;
  }
}
