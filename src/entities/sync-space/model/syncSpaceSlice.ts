import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';

import type { SyncSpace } from '@abstract/spaces/types';

import type {
  PairCode,
  SpaceAccess,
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
  access: SpaceAccess;
  /** The code that this device created, until another device redeems it. */
  pairCode: PairCode | null;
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
  access: 'readWrite',
  pairCode: null,
  suspensionCount: 0,
  status: { phase: 'idle', lastSyncedAt: null, unsentCount: 0, progress: null },
};

const syncSpaceSlice = createSlice({
  name: 'syncSpace',
  initialState,
  reducers: {
    setMembershipState(state, { payload }: PayloadAction<MembershipState>) {
      if (payload.membership?.spaceId !== state.membership?.spaceId) {
        state.space = null;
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
      state.access = access;
      if (space.deviceIds.length > 1 || space.ownerKind === 'account') {
        state.pairCode = null;
      }
    },
    setPairCode(state, { payload: pairCode }: PayloadAction<PairCode>) {
      state.pairCode = pairCode;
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
