import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { accountActions } from '@entities/account/model/accountSlice';
import { syncSpaceActions } from '@entities/sync-space/model/syncSpaceSlice';
import type { RootState } from '@shared/lib/store/types';

/** A question that the user answers before this device uses `spaceId`. */
export type SetupPrompt = {
  kind:
    /** Merge or replace, for an account that has maps. */
    | 'join'
    /** Merge or replace, for a pairing that was recovered. */
    | 'pair'
    /** Whether to end a pairing, or add another account's maps, for an account without maps. */
    | 'move'
    /** Whether to keep the paired device in the new account space. */
    | 'upgrade'
    /** Whether to go on syncing with the space of another account. */
    | 'link';
  spaceId: string;
  /** The number of maps on this device that last synced with another account. */
  foreignMapCount?: number;
};

type SignInStage = 'registering' | 'joining' | null;

type AccountSetupState = {
  /** A sign-in can be cancelled until it is `joining`. */
  signInStage: SignInStage;
  /** The server may have moved the membership to this reverted sign-in. */
  revertedIdToken: string | null;
  prompt: SetupPrompt | null;
  /** The user closed `prompt`. It returns on request, or at the next launch. */
  isDeferred: boolean;
};

declare module '@shared/lib/store/types' {
  interface RootState {
    accountSetup: AccountSetupState;
  }
}

const initialState: AccountSetupState = {
  signInStage: null,
  revertedIdToken: null,
  prompt: null,
  isDeferred: false,
};

function clearPrompt(state: AccountSetupState) {
  state.prompt = null;
  state.isDeferred = false;
}

const accountSetupSlice = createSlice({
  name: 'accountSetup',
  initialState,
  reducers: {
    setSignInStage(state, { payload }: PayloadAction<SignInStage>) {
      state.signInStage = payload;
    },
    setRevertedIdToken(state, { payload }: PayloadAction<string>) {
      state.revertedIdToken = payload;
    },
    setPrompt(state, { payload: prompt }: PayloadAction<SetupPrompt | null>) {
      state.prompt = prompt;
      state.isDeferred = false;
    },
    deferPrompt(state) {
      state.isDeferred = true;
    },
    reopenPrompt(state) {
      state.isDeferred = false;
    },
  },
  // Another tab or device can answer the prompt, or make it obsolete.
  extraReducers: builder =>
    builder
      .addCase(accountActions.setUser, (state, { payload: user }) => {
        if (!user?.account && state.prompt?.kind !== 'pair') {
          clearPrompt(state);
        }
      })
      .addCase(syncSpaceActions.setMembershipState, (state, { payload }) => {
        const isMember = payload.membership?.spaceId === state.prompt?.spaceId;
        const requiresMembership =
          state.prompt?.kind === 'upgrade' || state.prompt?.kind === 'link';
        if (isMember !== requiresMembership) {
          clearPrompt(state);
        }
      })
      .addCase(syncSpaceActions.setPendingJoin, state => {
        if (state.prompt?.kind === 'pair') {
          clearPrompt(state);
        }
      })
      .addCase(
        syncSpaceActions.setUnapprovedSpaceId,
        (state, { payload: spaceId }) => {
          if (spaceId || state.prompt?.kind === 'link') {
            state.prompt = spaceId ? { kind: 'link', spaceId } : null;
            state.isDeferred = false;
          }
        },
      )
      .addCase(syncSpaceActions.setSpace, (state, { payload: { space } }) => {
        if (state.prompt?.kind === 'upgrade' && space.ownerKind === 'account') {
          clearPrompt(state);
        }
      }),
});

export const accountSetupActions = accountSetupSlice.actions;
export const accountSetupReducer = accountSetupSlice.reducer;

export const selectIsSigningIn = (state: RootState) =>
  state.accountSetup.signInStage !== null;
export const selectCanCancelSignIn = (state: RootState) =>
  state.accountSetup.signInStage !== 'joining';
export const selectRevertedIdToken = (state: RootState) =>
  state.accountSetup.revertedIdToken;
export const selectSetupPrompt = (state: RootState) =>
  state.accountSetup.prompt;
export const selectVisiblePrompt = ({ accountSetup }: RootState) =>
  accountSetup.isDeferred || accountSetup.signInStage
    ? null
    : accountSetup.prompt;
