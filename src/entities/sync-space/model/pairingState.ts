import type { AppThunk } from '@shared/lib/store/types';
import { readJsonItem } from '@shared/services/storage/readJsonItem';

import { selectMembership, selectPendingJoin } from './selectors';
import { syncSpaceActions } from './syncSpaceSlice';
import type { PairCode, PendingJoin } from './types';

export const PAIR_CODE_STORAGE_KEY = 'sync-space/pair-code';
const PENDING_JOIN_STORAGE_KEY = 'sync-space/pending-join';

/** Restores a pairing that a relaunch interrupted or another tab started. */
export function loadPairingState(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services: { storage, clock } }) => {
    const [pairCode, pendingJoin] = await Promise.all([
      readJsonItem<PairCode>(storage, PAIR_CODE_STORAGE_KEY),
      readJsonItem<PendingJoin>(storage, PENDING_JOIN_STORAGE_KEY),
    ]);
    if (
      pairCode &&
      pairCode.spaceId === selectMembership(getState())?.spaceId &&
      pairCode.expiresAt > clock.getTime()
    ) {
      dispatch(syncSpaceActions.setPairCode(pairCode));
    }
    if (pendingJoin !== selectPendingJoin(getState())) {
      dispatch(syncSpaceActions.setPendingJoin(pendingJoin));
    }
  };
}

export function savePairCode(pairCode: PairCode): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services: { storage } }) => {
    await storage.setItem(PAIR_CODE_STORAGE_KEY, JSON.stringify(pairCode));
    dispatch(syncSpaceActions.setPairCode(pairCode));
  };
}

export function savePendingJoin(
  pendingJoin: PendingJoin | null,
): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services: { storage } }) => {
    await storage.setItem(
      PENDING_JOIN_STORAGE_KEY,
      JSON.stringify(pendingJoin),
    );
    dispatch(syncSpaceActions.setPendingJoin(pendingJoin));
  };
}
