import {
  type DueCalendar,
  updateDueCalendar,
} from '@abstract/records/dueCalendar';
import { getScheduledState } from '@abstract/records/reviewStates';
import type { RecordEntry } from '@abstract/records/types';

import type { StoredMap } from './types';

/** Call before `entry` replaces the stored version of its record. */
export function trackReviewState(
  { nodes, transaction }: StoredMap,
  entry: RecordEntry,
): void {
  if (entry.collection === 'nodes') {
    const before = getScheduledState(nodes.get(entry.record.id));
    const after = getScheduledState(entry.record);
    if (before !== after) {
      (transaction.reviewChanges ??= []).push({ before, after });
    }
  }
}

/** Reads every node only for a new map and after removals, which have no rows. */
export function computeDueCalendar({
  manifest,
  nodes,
  transaction,
}: StoredMap): DueCalendar | undefined {
  if (!manifest || transaction.hasRemovals) {
    return updateDueCalendar(
      undefined,
      [...nodes.values()]
        .filter(record => record.reviewState)
        .map(record => ({ after: getScheduledState(record) })),
    );
  }
  return transaction.reviewChanges
    ? updateDueCalendar(manifest.dueCalendar, transaction.reviewChanges)
    : manifest.dueCalendar;
}
