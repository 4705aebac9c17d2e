import type {
  ThunkAction,
  ThunkDispatch,
  UnknownAction,
} from '@reduxjs/toolkit';

import type { Services } from '@shared/services/types';

/** Each slice adds its own key by module augmentation. */
// eslint-disable-next-line @typescript-eslint/no-empty-object-type
export interface RootState {}

/** The third thunk argument. A slice adds its own by module augmentation. */
export interface AppDependencies {
  services: Services;
  /** Stable for this installation, and shared by its browser tabs. */
  deviceId: string;
}

export type AppDispatch = ThunkDispatch<
  RootState,
  AppDependencies,
  UnknownAction
>;

export type AppThunk<Result = void> = ThunkAction<
  Result,
  RootState,
  AppDependencies,
  UnknownAction
>;

export type AppStore = {
  dispatch: AppDispatch;
  getState: () => RootState;
  subscribe: (listener: () => void) => () => void;
};
