import { DAY_MS } from '@abstract/entitlement/constants';
import { TOMBSTONE_RETENTION_DAYS } from '@abstract/records/limits';

export function isTombstoneExpired(
  deletedAt: string | null | undefined,
  time: number,
): boolean {
  return (
    !!deletedAt &&
    time - Date.parse(deletedAt) > TOMBSTONE_RETENTION_DAYS * DAY_MS
  );
}
