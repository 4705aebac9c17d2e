import { createSelector, lruMemoize } from '@reduxjs/toolkit';

import { getLocalDay, getLocalTime } from '@abstract/records/reviewStates';
import { selectLibraryStatus } from '@entities/map/model/librarySlice';
import { selectSettings } from '@entities/settings/model/settingsSlice';
import { i18n } from '@shared/lib/i18n/i18n';
import type { AppStore, RootState } from '@shared/lib/store/types';
import { watchSelector } from '@shared/lib/store/watchSelector';
import type { Services } from '@shared/services/types';

import { selectNextDueDay } from './dueSelectors';

const CHANNEL_ID = 'review-reminder';
/** iOS cannot delay the start of a repeating notification, so each day has its own. */
const REMINDER_DAY_COUNT = 14;

const selectHour = (state: RootState) =>
  selectLibraryStatus(state) === 'ready'
    ? selectSettings(state).reviewReminderHour
    : null;

/** Keeps one notification scheduled for each of the next days on which a node is due. */
export function watchReminders(
  store: AppStore,
  { clock, notifications }: Pick<Services, 'clock' | 'notifications'>,
): void {
  const selectFirstDay = (state: RootState) => {
    const hour = selectHour(state);
    if (hour === null) {
      return Infinity;
    }
    const time = clock.getTime();
    const day = getLocalDay(time);
    return selectNextDueDay(
      state,
      getLocalTime(day, hour) > time ? day : day + 1,
    );
  };
  const selectPlan = createSelector(
    [selectHour, selectFirstDay],
    (hour, firstDay) => (hour === null ? null : { hour, firstDay }),
    { memoize: lruMemoize },
  );

  let wasEnabled = false;
  async function replaceReminders() {
    const plan = selectPlan(store.getState());
    wasEnabled ||= plan !== null;
    for (let index = 0; wasEnabled && index < REMINDER_DAY_COUNT; index++) {
      const id = `${CHANNEL_ID}-${index}`;
      await (plan && plan.firstDay < Infinity
        ? notifications.scheduleNotification(
            {
              id,
              channelId: CHANNEL_ID,
              channelName: i18n.t('review:reminder.label'),
              title: i18n.t('review:reminder.title'),
              body: i18n.t('review:reminder.body'),
            },
            getLocalTime(plan.firstDay + index, plan.hour),
          )
        : notifications.cancelNotification(id));
    }
  }

  let lastUpdate = Promise.resolve();
  const enqueueUpdate = () => {
    // The next change or launch repeats an update that failed.
    lastUpdate = lastUpdate.then(replaceReminders).catch(() => {});
  };
  watchSelector(store, selectPlan, enqueueUpdate);
  i18n.on('languageChanged', enqueueUpdate);
}
