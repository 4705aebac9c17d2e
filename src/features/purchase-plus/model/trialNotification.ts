import { DAY_MS, TRIAL_REMINDER_DAYS } from '@abstract/entitlement/constants';
import { updateEntitlementCache } from '@entities/entitlement/model/entitlementCache';
import { selectEntitlementCache } from '@entities/entitlement/model/selectors';
import {
  selectSettings,
  settingsActions,
} from '@entities/settings/model/settingsSlice';
import { formatDate } from '@shared/lib/i18n/formatDate';
import { i18n, loadLanguage } from '@shared/lib/i18n/i18n';
import { resolveLanguage } from '@shared/lib/i18n/languages';
import type { AppThunk, RootState } from '@shared/lib/store/types';

import { describeTrial } from '../lib/describePlan';
import { selectTrial } from './noticeSelectors';

const NOTIFICATION_ID = 'trial-reminder';

/** Changes whenever `updateTrialNotification` has to run again. */
export function selectTrialNotificationKey(state: RootState): string {
  const { notificationsAllowed, language } = selectSettings(state);
  const trial = notificationsAllowed && selectTrial(state);
  return trial ? JSON.stringify([trial, language]) : '';
}

/** Schedules, shows or cancels the single notification of the current trial. */
export function updateTrialNotification(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services }) => {
    const { notifications, deviceInfo } = services;
    const language = resolveLanguage(
      selectSettings(getState()).language,
      deviceInfo.getLanguageTags(),
    );
    const [hasPermission] = await Promise.all([
      notifications.hasPermission(),
      // English is the fallback.
      loadLanguage(language).catch(() => {}),
    ]);
    const settings = selectSettings(getState());
    const trial = selectTrial(getState());
    const isNotified =
      selectEntitlementCache(getState()).notifiedTrialEndsAt === trial?.endsAt;
    const setNotified = (notifiedTrialEndsAt: string | null) =>
      dispatch(updateEntitlementCache({ notifiedTrialEndsAt }));

    if (!trial || !settings.notificationsAllowed || !hasPermission) {
      setNotified(null);
      return notifications.cancelNotification(NOTIFICATION_ID);
    }
    const t = i18n.getFixedT(language, 'plus');
    const notification = {
      id: NOTIFICATION_ID,
      title: t('trialReminder.notificationTitle'),
      body: describeTrial(t, trial, formatDate(trial.endsAt, language)),
      channelName: t('trialReminder.channelName'),
    };
    if (!trial.isEnding) {
      await notifications.scheduleNotification(
        notification,
        Date.parse(trial.endsAt) - TRIAL_REMINDER_DAYS * DAY_MS,
      );
      setNotified(notifications.deliversAfterExit ? trial.endsAt : null);
    } else if (!isNotified) {
      setNotified(trial.endsAt);
      await notifications.showNotification(notification);
    }
  };
}

/** Asks for the system permission, and resolves to whether it was granted. */
export function enableTrialNotification(): AppThunk<Promise<boolean>> {
  return async (dispatch, _getState, { services: { notifications } }) => {
    const notificationsAllowed = await notifications.requestPermission();
    dispatch(settingsActions.updateSettings({ notificationsAllowed }));
    return notificationsAllowed;
  };
}
