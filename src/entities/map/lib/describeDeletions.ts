import type { RecordChange } from '@abstract/records/types';
import { i18n } from '@shared/lib/i18n/i18n';

/** The kinds that a message counts, in the order that it lists them. */
export const RECORD_KINDS = [
  'node',
  'note',
  'sticker',
  'stroke',
  'relation',
] as const;

/**
 * Counts by kind the records that `changes` delete, as in "2 branches, 1 arrow",
 * without the nodes `namedNodeIds`, which the rest of the message names.
 */
export function describeDeletions(
  changes: RecordChange[],
  namedNodeIds: readonly string[] = [],
): string {
  const namedIds = new Set(namedNodeIds);
  const kinds = changes
    .filter(({ after }) => after.deletedAt && !namedIds.has(after.id))
    .map(({ collection, after }) =>
      'kind' in after ? after.kind : collection.slice(0, -1),
    );
  return RECORD_KINDS.flatMap(kind => {
    const count = kinds.filter(deletedKind => deletedKind === kind).length;
    const key = kind === 'node' && namedIds.size > 0 ? 'descendant' : kind;
    return count > 0 ? i18n.t(`editing:counts.${key}`, { count }) : [];
  }).join(i18n.t('editing:separator'));
}
