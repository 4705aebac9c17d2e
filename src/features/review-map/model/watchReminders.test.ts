import { settingsActions } from '@entities/settings/model/settingsSlice';

import { createReviewHarness } from '../testing/createReviewHarness';
import { watchReminders } from './watchReminders';

it('reminds once a day from the next due date, and only while the reminder is on', async () => {
  const harness = await createReviewHarness('Root(A)');
  const { notifications } = harness.services;
  const setHour = reviewReminderHour =>
    harness.dispatch(settingsActions.updateSettings({ reviewReminderHour }));
  const readFirstDates = async () => {
    await harness.readDueCount();
    await new Promise(setImmediate);
    return [...notifications.scheduledTimesById.values()]
      .slice(0, 2)
      .map(time => new Date(time));
  };
  watchReminders(harness.store, harness.services);
  harness.completeRound();
  expect(await readFirstDates()).toEqual([]);

  setHour(18);
  expect(await readFirstDates()).toEqual([
    new Date(2027, 0, 13, 18),
    new Date(2027, 0, 14, 18),
  ]);

  harness.advanceDays(2);
  setHour(8);
  expect((await readFirstDates())[0]).toEqual(new Date(2027, 0, 14, 8));
  harness.completeRound();
  expect((await readFirstDates())[0]).toEqual(new Date(2027, 0, 24, 8));

  setHour(null);
  expect(await readFirstDates()).toEqual([]);
});
