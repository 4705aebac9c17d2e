import type { MapRecord, NodeRecord } from '@abstract/records/types';

import type { NodePair } from './pairEqualNodes';

export type RecordPatch =
  | { collection: 'maps'; record: MapRecord; fields: Partial<MapRecord> }
  | { collection: 'nodes'; record: NodeRecord; fields: Partial<NodeRecord> };

const getReviewTime = (node: NodeRecord) => node.reviewState?.reviewTime ?? -1;

/**
 * Returns the notebook, pin and review progress that a backup adds to a map of
 * equal content. No patch clears a field or replaces a later review.
 */
export function listMissingFields(
  localMap: MapRecord,
  { notebookName, notebookColor, isPinned }: MapRecord,
  nodePairs: NodePair[],
): RecordPatch[] {
  const patches: RecordPatch[] = [
    {
      collection: 'maps',
      record: localMap,
      fields: {
        ...(notebookName &&
          !localMap.notebookName && { notebookName, notebookColor }),
        ...(isPinned && !localMap.isPinned && { isPinned }),
      },
    },
    ...nodePairs.map<RecordPatch>(([record, backup]) => ({
      collection: 'nodes',
      record,
      fields: {
        ...(getReviewTime(backup) > getReviewTime(record) && {
          reviewState: backup.reviewState,
        }),
        ...(backup.isReviewExcluded &&
          !record.isReviewExcluded && { isReviewExcluded: true }),
      },
    })),
  ];
  return patches.filter(({ fields }) => Object.keys(fields).length > 0);
}
