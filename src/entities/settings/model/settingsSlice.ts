import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { LanguagePreference } from '@shared/lib/i18n/languages';
import type { RootState } from '@shared/lib/store/types';

export type Settings = {
  includeMark: boolean;
  lastExportScale: 1 | 2 | 4;
  notificationsAllowed: boolean;
  language: LanguagePreference;
  /** The map that the next launch opens. */
  lastOpenMapId: string | null;
  /** The centre, in map space, and zoom of recently viewed maps, newest first. */
  mapViewports: { mapId: string; x: number; y: number; zoom: number }[];
};

declare module '@shared/lib/store/types' {
  interface RootState {
    settings: Settings;
  }
}

const initialState: Settings = {
  includeMark: true,
  lastExportScale: 2,
  notificationsAllowed: false,
  language: 'system',
  lastOpenMapId: null,
  mapViewports: [],
};

const settingsSlice = createSlice({
  name: 'settings',
  initialState,
  reducers: {
    updateSettings: (state, action: PayloadAction<Partial<Settings>>) => {
      Object.assign(state, action.payload);
    },
  },
});

export const settingsActions = settingsSlice.actions;
export const settingsReducer = settingsSlice.reducer;

export const selectSettings = (state: RootState): Settings => state.settings;
