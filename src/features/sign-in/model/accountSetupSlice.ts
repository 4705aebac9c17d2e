import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { accountActions } from '@entities/account/model/accountSlice';
import { syncSpaceActions } from '@entities/sync-space/model/syncSpaceSlice';
import type { RootState } from '@shared/lib/store/types';

/** A question that the user answers before this device uses the account space. */
export type SetupPrompt = {
  /** `join`: merge or replace. `upgrade`: whether to keep the paired device. */
  kind: 'join' | 'upgrade';
  spaceId: string;
};

type AccountSetupState = {
  /** The current account may still be reverted. */
  isSigningIn: boolean;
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
  isSigningIn: false,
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
    setSigningIn(state, { payload: isSigningIn }: PayloadAction<boolean>) {
      state.isSigningIn = isSigningIn;
    },
    setPrompt(state, { payload: prompt }: PayloadAction<SetupPrompt | null>) {
      state.prompt = prompt;
      state.isDeferred = false;
    },
    deferPrompt(state) {
      state.isDeferred = true;
    },
  },
  // Another tab or device can answer the prompt, or make it obsolete.
  extraReducers: builder =>
    builder
      .addCase(accountActions.setUser, (state, { payload: user }) => {
        if (!user?.account) {
          clearPrompt(state);
        }
      })
      .addCase(syncSpaceActions.setMembershipState, (state, { payload }) => {
        const isMember = payload.membership?.spaceId === state.prompt?.spaceId;
        if (state.prompt?.kind === (isMember ? 'join' : 'upgrade')) {
          clearPrompt(state);
        }
      })
      .addCase(syncSpaceActions.setSpace, (state, { payload: { space } }) => {
        if (state.prompt?.kind === 'upgrade' && space.ownerKind === 'account') {
          clearPrompt(state);
        }
      }),
});

export const accountSetupActions = accountSetupSlice.actions;
export const accountSetupReducer = accountSetupSlice.reducer;

export const selectIsSigningIn = (state: RootState) =>
  state.accountSetup.isSigningIn;
export const selectSetupPrompt = (state: RootState) =>
  state.accountSetup.prompt;
export const selectVisiblePrompt = ({ accountSetup }: RootState) =>
  accountSetup.isDeferred ? null : accountSetup.prompt;
