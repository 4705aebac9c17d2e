import { DAY_MS } from '@abstract/entitlement/constants';
import { TOMBSTONE_RETENTION_DAYS } from '@abstract/records/limits';

const RETENTION_MS = TOMBSTONE_RETENTION_DAYS * DAY_MS;

/** The first reading of the clock by which the tombstone with `deletedAt` had expired. */
export type TombstoneExpiry = { deletedAt: string; observedTime: number };

/**
 * The more overdue a tombstone was when its expiry was observed, the likelier
 * a wrong clock is, so the purge waits that long again: from 1 to 30 days.
 */
export function getPurgeTime({ deletedAt, observedTime }: TombstoneExpiry) {
  const overdueMs = observedTime - Date.parse(deletedAt) - RETENTION_MS;
  return observedTime + Math.min(Math.max(overdueMs, DAY_MS), RETENTION_MS);
}

export function countRemainingDays(
  deletedAt: string,
  expiry: TombstoneExpiry | undefined,
  time: number,
): number {
  const endTime =
    expiry?.deletedAt === deletedAt
      ? getPurgeTime(expiry)
      : Date.parse(deletedAt) + RETENTION_MS;
  const dayCount = Math.ceil((endTime - time) / DAY_MS);
  return Math.min(Math.max(dayCount, 0), TOMBSTONE_RETENTION_DAYS);
}
