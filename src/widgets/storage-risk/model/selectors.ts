import { DAY_MS } from '@abstract/entitlement/constants';
import { selectMapSummaries } from '@entities/map/model/librarySlice';
import { selectSettings } from '@entities/settings/model/settingsSlice';
import { selectSyncSummary } from '@entities/sync-space/model/selectors';
import type { RootState } from '@shared/lib/store/types';

const REMINDER_INTERVAL_MS = 7 * DAY_MS;

/** True while the browser may evict maps that sync keeps no copy of. */
export function selectAreMapsAtRisk(state: RootState): boolean {
  return (
    !selectSettings(state).isStoragePersistent &&
    ['off', 'paused'].includes(selectSyncSummary(state)) &&
    selectMapSummaries(state).length > 0
  );
}

/** A backup or a dismissal hides the reminder for a week. */
export function selectIsReminderDue(state: RootState, time: number): boolean {
  const { lastBackupTime, storageRiskDismissTime } = selectSettings(state);
  return (
    selectAreMapsAtRisk(state) &&
    time - Math.max(lastBackupTime ?? 0, storageRiskDismissTime ?? 0) >=
      REMINDER_INTERVAL_MS
  );
}
