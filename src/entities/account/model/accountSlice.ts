import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { RootState } from '@shared/lib/store/types';

import type { AuthUser } from './types';

type AccountState = { user: AuthUser | null };

declare module '@shared/lib/store/types' {
  interface RootState {
    account: AccountState;
  }
}

const initialState: AccountState = { user: null };

const accountSlice = createSlice({
  name: 'account',
  initialState,
  reducers: {
    setUser(state, { payload: user }: PayloadAction<AuthUser | null>) {
      // Jobs restart when the reference changes, so an equal user keeps it.
      if (JSON.stringify(user) !== JSON.stringify(state.user)) {
        state.user = user;
      }
    },
  },
});

export const accountActions = accountSlice.actions;
export const accountReducer = accountSlice.reducer;

export const selectUid = (state: RootState) => state.account.user?.uid ?? null;
export const selectAccount = (state: RootState) =>
  state.account.user?.account ?? null;
