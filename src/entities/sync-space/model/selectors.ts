import { createSelector, lruMemoize } from '@reduxjs/toolkit';

import type { RootState } from '@shared/lib/store/types';

import type { SyncSummary, SyncTarget } from './types';

export const selectMembership = (state: RootState) =>
  state.syncSpace.membership;
export const selectSpace = (state: RootState) => state.syncSpace.space;
export const selectSpaceFailure = (state: RootState) =>
  state.syncSpace.spaceFailure;
export const selectSpaceAccess = (state: RootState) => state.syncSpace.access;
export const selectSyncStatus = (state: RootState) => state.syncSpace.status;
export const selectWasUnlinked = (state: RootState) =>
  state.syncSpace.wasUnlinked;

export const selectPendingJoin = (state: RootState) =>
  state.syncSpace.pendingJoin;
export const selectNeedsApproval = (state: RootState) =>
  state.syncSpace.unapprovedSpaceId !== null;

/** `null` while sync is suspended. */
export const selectActiveMembership = ({ syncSpace }: RootState) =>
  syncSpace.suspensionCount === 0 ? syncSpace.membership : null;

/** Without access, the engine makes no request and reports the stored status. */
const selectEngineAccess = (state: RootState) =>
  selectActiveMembership(state) && !selectNeedsApproval(state)
    ? selectSpaceAccess(state)
    : 'hidden';

/** Keeps its reference until one of its fields changes. */
export const selectSyncTarget = createSelector(
  [
    (state: RootState) => selectMembership(state)?.spaceId,
    (state: RootState) => selectMembership(state)?.ownerKey,
    (state: RootState) => selectSpace(state)?.allowsPlusContent,
    selectEngineAccess,
  ],
  (spaceId, ownerKey, allowsPlusContent, access): SyncTarget | null =>
    spaceId && ownerKey && allowsPlusContent !== undefined
      ? { spaceId, ownerKey, allowsPlusContent, access }
      : null,
  { memoize: lruMemoize },
);

/** In the order in which they were linked. */
export const selectDevices = createSelector([selectSpace], space =>
  Object.values(space?.devicesById ?? {}).sort(
    (first, second) => Date.parse(first.linkedAt) - Date.parse(second.linkedAt),
  ),
);

export function selectSyncSummary(state: RootState): SyncSummary {
  const { membership, access, status } = state.syncSpace;
  if (!membership) {
    return 'off';
  }
  if (access !== 'readWrite' || selectNeedsApproval(state)) {
    return 'paused';
  }
  if (status.phase === 'offline') {
    return 'offline';
  }
  if (status.hasNewerRecords) {
    return 'outdated';
  }
  if (status.phase === 'retrying' || status.phase === 'denied') {
    return 'retrying';
  }
  if (status.phase !== 'synced' || status.unsentCount > 0) {
    return 'syncing';
  }
  return status.hasArrivingMaps ? 'arriving' : 'synced';
}

export const selectPairCode = (state: RootState) => state.syncSpace.pairCode;

/** True from joining a space until its first snapshot. */
export const selectIsSpaceLoading = ({ syncSpace }: RootState) =>
  syncSpace.membership !== null && syncSpace.space === null;
