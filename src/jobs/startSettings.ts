import type { Store } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';
import { persistStore } from 'redux-persist';

import {
  selectSettings,
  settingsActions,
} from '@entities/settings/model/settingsSlice';
import { i18n, loadLanguage } from '@shared/lib/i18n/i18n';
import { resolveLanguage } from '@shared/lib/i18n/languages';
import type { RootState } from '@shared/lib/store/types';
import type { Services } from '@shared/services/types';
import { showToast } from '@shared/ui/showToast';

/** Returns the settings that all browser tabs share. */
function selectPreferences(state: RootState) {
  const settings = selectSettings(state);
  return {
    includeMark: settings.includeMark,
    language: settings.language,
    lastBackupTime: settings.lastBackupTime,
    lastExportScale: settings.lastExportScale,
    notificationsAllowed: settings.notificationsAllowed,
    showsFading: settings.showsFading,
    storageRiskDismissTime: settings.storageRiskDismissTime,
  };
}

/** Loads the stored settings, then keeps i18n and other tabs up to date. */
export async function startSettings(
  store: Store<RootState>,
  { deviceInfo, tabs }: Pick<Services, 'deviceInfo' | 'tabs'>,
): Promise<void> {
  await new Promise<void>(resolve => persistStore(store, null, resolve));

  let preferences = selectPreferences(store.getState());
  const channel = tabs.openChannel<typeof preferences>('settings');
  const getPreferredLanguage = () =>
    resolveLanguage(preferences.language, deviceInfo.getLanguageTags());
  const applyLanguage = async () => {
    const language = getPreferredLanguage();
    try {
      await loadLanguage(language);
    } catch {
      return showToast({
        tone: 'error',
        message: i18n.t('settings:language.unavailable'),
      });
    }
    // The preference can change during the download.
    if (language === getPreferredLanguage()) {
      await i18n.changeLanguage(language);
    }
  };

  channel.subscribe(receivedPreferences => {
    preferences = receivedPreferences;
    store.dispatch(settingsActions.updateSettings(preferences));
    void applyLanguage();
  });
  store.subscribe(() => {
    const nextPreferences = selectPreferences(store.getState());
    if (!shallowEqual(preferences, nextPreferences)) {
      preferences = nextPreferences;
      channel.postMessage(preferences);
      void applyLanguage();
    }
  });
  await applyLanguage();
}
