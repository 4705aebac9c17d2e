import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { accountActions } from '@entities/account/model/accountSlice';
import type { RootState } from '@shared/lib/store/types';

/** A question that the user answers before this device uses the account space. */
export type SetupPrompt = {
  /** `join`: merge or replace. `upgrade`: whether to keep the paired device. */
  kind: 'join' | 'upgrade';
  spaceId: string;
};

type AccountSetupState = {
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
  extraReducers: builder =>
    builder.addCase(accountActions.setUser, (state, { payload: user }) => {
      if (!user?.account) {
        state.prompt = null;
        state.isDeferred = false;
      }
    }),
});

export const accountSetupActions = accountSetupSlice.actions;
export const accountSetupReducer = accountSetupSlice.reducer;

export const selectIsSigningIn = (state: RootState) =>
  state.accountSetup.isSigningIn;
export const selectSetupPrompt = (state: RootState) =>
  state.accountSetup.prompt;
