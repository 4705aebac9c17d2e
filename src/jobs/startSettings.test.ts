import { configureStore } from '@reduxjs/toolkit';
import { waitFor } from '@testing-library/react-native';

import { createPersistedSettingsReducer } from '@entities/settings/model/persistSettings';
import { settingsActions } from '@entities/settings/model/settingsSlice';
import { getLanguage } from '@shared/lib/i18n/i18n';
import { createMemoryStorage } from '@shared/services/storage/testing/createMemoryStorage';
import { createTabGroup } from '@shared/services/tabs/testing/createTabGroup';

import { startSettings } from './startSettings';

async function launchTab(storage, tabGroup = createTabGroup()) {
  const store = configureStore({
    reducer: { settings: createPersistedSettingsReducer(storage) },
    middleware: () => [],
  });
  await startSettings(store, {
    deviceInfo: { getLanguageTags: () => ['ja-JP'] },
    tabs: tabGroup.openTab(),
  });
  return store;
}

it('follows the device language until a stored choice overrides it', async () => {
  const storage = createMemoryStorage();
  const store = await launchTab(storage);
  expect(getLanguage()).toBe('ja');

  const expected = { language: 'en', includeMark: false };
  store.dispatch(settingsActions.updateSettings(expected));
  await waitFor(() =>
    expect(storage.values.get('persist:settings')).toContain('\\"en\\"'),
  );

  expect((await launchTab(storage)).getState().settings).toMatchObject(
    expected,
  );
  expect(getLanguage()).toBe('en');
});

it('shares preferences between tabs, but not the open map', async () => {
  const storage = createMemoryStorage();
  const tabGroup = createTabGroup();
  const firstStore = await launchTab(storage, tabGroup);
  const secondStore = await launchTab(storage, tabGroup);

  firstStore.dispatch(
    settingsActions.updateSettings({ lastExportScale: 1, lastOpenMapId: 'a' }),
  );

  await waitFor(() =>
    expect(secondStore.getState().settings).toMatchObject({
      lastExportScale: 1,
      lastOpenMapId: null,
    }),
  );
});

it('starts with the defaults when storage cannot be read', async () => {
  const store = await launchTab({
    ...createMemoryStorage(),
    getItem: () => Promise.reject(new Error('Storage is unavailable')),
  });

  expect(store.getState().settings).toMatchObject({ includeMark: true });
});
