import { getEntitlementState } from '@abstract/entitlement/entitlementState';

import { processInPages } from '../database/processInPages';
import { runUnitOfWork, type UnitOfWork } from '../database/unitOfWork';
import { refreshEntitlement } from '../purchases/refreshEntitlement';
import { deleteSpace, findAccountSpace } from '../spaces/spaceRepository';
import type { ServerDependencies } from '../types';

/** Decides from the purchases, in the transaction that deletes the space. */
async function processLapse(work: UnitOfWork, uid: string): Promise<void> {
  const entitlement = await refreshEntitlement(work, uid);
  const space = await findAccountSpace(work, uid);
  if (space && getEntitlementState(entitlement, work.now) === 'deleted') {
    await deleteSpace(work, space);
    await refreshEntitlement(work, uid);
  }
}

export function processLapses(dependencies: ServerDependencies): Promise<void> {
  const dueUsers = dependencies.firestore
    .collection('users')
    .where('lapseCheckAt', '<=', dependencies.getTime())
    .orderBy('lapseCheckAt');
  return processInPages(dueUsers, user =>
    runUnitOfWork(dependencies, work => processLapse(work, user.id)),
  );
}
