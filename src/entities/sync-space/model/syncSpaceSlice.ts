import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';

import type { SyncSpace } from '@abstract/spaces/types';

import { acceptsPairCode } from '../lib/acceptsPairCode';
import type {
  PairCode,
  PendingJoin,
  SpaceAccess,
  SpaceFailure,
  SyncMembership,
  SyncStatus,
} from './types';

/** The persisted part of the state, which all tabs share. */
export type MembershipState = {
  membership: SyncMembership | null;
  /** The server ended the membership, and the user has not dismissed the notice. */
  wasUnlinked: boolean;
};

type SyncSpaceState = MembershipState & {
  /** The latest `spaces/{id}` document; `null` until the first snapshot. */
  space: SyncSpace | null;
  spaceFailure: SpaceFailure | null;
  access: SpaceAccess;
  /** The code that this device created, until another device redeems it. */
  pairCode: PairCode | null;
  /** Set while the result of a pairing request is unknown. */
  pendingJoin: PendingJoin | null;
  /** The space of another account, until the signed-in user agrees to sync with it. */
  unapprovedSpaceId: string | null;
  /** Above 0 while the Firebase user and `ownerKey` may disagree. */
  suspensionCount: number;
  status: SyncStatus;
};

declare module '@shared/lib/store/types' {
  interface RootState {
    syncSpace: SyncSpaceState;
  }
}

const initialState: SyncSpaceState = {
  membership: null,
  wasUnlinked: false,
  space: null,
  spaceFailure: null,
  access: 'readWrite',
  pairCode: null,
  pendingJoin: null,
  unapprovedSpaceId: null,
  suspensionCount: 0,
  status: {
    phase: 'idle',
    lastSyncedAt: null,
    unsentCount: 0,
    hasNewerRecords: false,
    hasArrivingMaps: false,
    progress: null,
  },
};

const syncSpaceSlice = createSlice({
  name: 'syncSpace',
  initialState,
  reducers: {
    setMembershipState(state, { payload }: PayloadAction<MembershipState>) {
      if (payload.membership?.spaceId !== state.membership?.spaceId) {
        state.space = null;
        state.spaceFailure = null;
        state.pairCode = null;
        state.access = initialState.access;
        state.status = initialState.status;
      }
      // Listeners restart when the reference changes, so an equal value keeps it.
      if (!shallowEqual(state.membership, payload.membership)) {
        state.membership = payload.membership;
      }
      state.wasUnlinked = payload.wasUnlinked;
    },
    setSpace(
      state,
      { payload }: PayloadAction<{ space: SyncSpace; access: SpaceAccess }>,
    ) {
      const { space, access } = payload;
      if (space.id !== state.membership?.spaceId) {
        return;
      }
      state.space = space;
      state.spaceFailure = null;
      state.access = access;
      if (!acceptsPairCode(space)) {
        state.pairCode = null;
      }
    },
    setSpaceFailure(state, { payload }: PayloadAction<SpaceFailure>) {
      state.spaceFailure = state.space ? null : payload;
    },
    setPairCode(state, { payload: pairCode }: PayloadAction<PairCode>) {
      state.pairCode = pairCode;
    },
    setPendingJoin(state, { payload }: PayloadAction<PendingJoin | null>) {
      state.pendingJoin = payload;
    },
    setUnapprovedSpaceId(state, { payload }: PayloadAction<string | null>) {
      state.unapprovedSpaceId = payload;
    },
    suspendSync(state) {
      state.suspensionCount += 1;
    },
    resumeSync(state) {
      state.suspensionCount -= 1;
    },
    setStatus(state, { payload: status }: PayloadAction<SyncStatus>) {
      state.status = status;
    },
  },
});

export const syncSpaceActions = syncSpaceSlice.actions;
export const syncSpaceReducer = syncSpaceSlice.reducer;
