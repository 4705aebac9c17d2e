import { persistReducer } from 'redux-persist';

import type { KeyValueStorage } from '@shared/services/storage/types';

import { settingsReducer } from './settingsSlice';

export function createPersistedSettingsReducer(storage: KeyValueStorage) {
  return persistReducer(
    // With the default timeout, slow storage would be overwritten by defaults.
    { key: 'settings', version: 1, storage, timeout: 0 },
    settingsReducer,
  );
}
