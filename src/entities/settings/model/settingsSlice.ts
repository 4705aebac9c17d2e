import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { MapSortOrder } from '@shared/config/mapSortOrders';
import type { LanguagePreference } from '@shared/lib/i18n/languages';
import type { RootState } from '@shared/lib/store/types';

export type PrintSettings = {
  paperSize: 'a4' | 'letter' | 'a3';
  isTiled: boolean;
  savesInk: boolean;
  hasAppendix: boolean;
};

export type Settings = {
  includeMark: boolean;
  lastExportScale: 1 | 2 | 4;
  /** Absent until the user changes a PDF option. */
  print?: PrintSettings;
  notificationsAllowed: boolean;
  /** The local hour of the daily reminder; `null` when it is off. */
  reviewReminderHour: number | null;
  showsFading: boolean;
  language: LanguagePreference;
  lastBackupTime: number | null;
  /** False while the browser may evict the app's storage. */
  isStoragePersistent: boolean;
  storageRiskDismissTime: number | null;
  /** The map that the next launch opens. */
  lastOpenMapId: string | null;
  /** The latest new map. It is in storage only if the user changed it. */
  lastNewMapId: string | null;
  mapSortOrder: MapSortOrder;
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
  reviewReminderHour: null,
  showsFading: false,
  language: 'system',
  lastBackupTime: null,
  isStoragePersistent: true,
  storageRiskDismissTime: null,
  lastOpenMapId: null,
  lastNewMapId: null,
  mapSortOrder: 'updated',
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
