import type { NodeRecord } from '@abstract/records/types';
import type { ReviewItem } from '@entities/review/model/types';

const MAX_NEW_COUNT = 20;
export const MAX_DUE_COUNT = 100;

const createItem = ({ mapId, id }: NodeRecord): ReviewItem => ({
  mapId,
  nodeId: id,
});
const getDueDay = (record: NodeRecord) => record.reviewState?.dueDay ?? 0;

/** A question shows its siblings, so the next one is taken from another parent. */
function interleaveSiblings(records: NodeRecord[]): NodeRecord[] {
  const countsByParentId = new Map<string | null, number>();
  return records
    .map(record => {
      const rank = countsByParentId.get(record.parentId) ?? 0;
      countsByParentId.set(record.parentId, rank + 1);
      return { record, rank };
    })
    .sort((first, second) => first.rank - second.rank)
    .map(({ record }) => record);
}

/** Takes the `maxCount` most overdue of one map's `records`. */
export function planDueItems(
  records: readonly NodeRecord[],
  maxCount = MAX_DUE_COUNT,
): ReviewItem[] {
  return interleaveSiblings(
    [...records]
      .sort((first, second) => getDueDay(first) - getDueDay(second))
      .slice(0, maxCount),
  ).map(createItem);
}

export function planNewItems(records: readonly NodeRecord[]): ReviewItem[] {
  return records.slice(0, MAX_NEW_COUNT).map(createItem);
}
