import type { VersionChange, VersionTrigger } from '../../lib/versions/types';
import {
  getChangeKey,
  removesSeveralNodes,
} from '../../lib/versions/versionChanges';
import { VERSION_INTERVAL_MS } from '../../lib/versions/versionLimits';
import type { StoredMap } from '../store/types';
import type { VersionLog } from './versionLog';

/** A synced removal arrives in several writes, which share a version up to this gap. */
const MAX_REMOVAL_GAP_MS = 10_000;

/** Returns why a version is due before `changes`, or `null` when none is. */
export function findVersionTrigger(
  { transaction, versionedRecords }: StoredMap,
  { intervalStartTime, lastRemovalTime = -Infinity }: VersionLog,
  changes: VersionChange[],
  time: number,
): VersionTrigger | null {
  if (changes.length === 0) {
    return null;
  }
  if (transaction.isLocalEdit && transaction.requestedTrigger) {
    return transaction.requestedTrigger;
  }
  // A clock that was set back also ends the interval.
  if (Math.abs(time - intervalStartTime) >= VERSION_INTERVAL_MS) {
    return 'edit';
  }
  const removals = changes.filter(({ after }) => !after);
  const sharesVersion =
    Math.abs(time - lastRemovalTime) < MAX_REMOVAL_GAP_MS &&
    !(transaction.isLocalEdit && removesSeveralNodes(removals)) &&
    !removals.some(change => versionedRecords?.keys.has(getChangeKey(change)));
  return removals.length > 0 && !sharesVersion ? 'removal' : null;
}
