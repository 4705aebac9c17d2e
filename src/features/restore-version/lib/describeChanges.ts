import { RECORD_KINDS } from '@entities/map/lib/describeDeletions';
import type { VersionChange } from '@entities/map/lib/versions/types';
import { listVersionedChanges } from '@entities/map/lib/versions/versionChanges';
import { i18n } from '@shared/lib/i18n/i18n';

const CHANGE_TYPES = ['removed', 'added', 'edited', 'moved'] as const;
const POSITION_FIELDS = [
  'parentId',
  'order',
  'side',
  'offsetX',
  'offsetY',
  'nodeId',
  'dx',
  'dy',
];
const MAX_PHRASE_COUNT = 3;

function getRecordKind({ collection, before, after }: VersionChange) {
  const record = before ?? after;
  return record && 'kind' in record ? record.kind : collection.slice(0, -1);
}

export function getChangeType({
  before,
  after,
}: Pick<VersionChange, 'before' | 'after'>) {
  if (!before || !after) {
    return before ? 'removed' : 'added';
  }
  return listVersionedChanges(before, after).every(name =>
    POSITION_FIELDS.includes(name),
  )
    ? 'moved'
    : 'edited';
}

function describeMapChange({ before, after }: VersionChange): string[] {
  const names = before && after ? listVersionedChanges(before, after) : [];
  return [
    ...new Set(
      names.map(name =>
        i18n.t(`versions:changes.${name === 'title' ? 'title' : 'style'}`),
      ),
    ),
  ];
}

/** Returns the most important phrases, such as "13 branches removed". */
export function describeChanges(changes: VersionChange[]): string[] {
  const counts = new Map<string, number>();
  for (const change of changes) {
    const key = `${getChangeType(change)} ${getRecordKind(change)}`;
    counts.set(key, (counts.get(key) ?? 0) + 1);
  }
  return CHANGE_TYPES.flatMap(type =>
    RECORD_KINDS.flatMap<string>(kind => {
      const count = counts.get(`${type} ${kind}`);
      return count
        ? i18n.t(`versions:changes.${type}`, {
            content: i18n.t(`editing:counts.${kind}`, { count }),
          })
        : [];
    }),
  )
    .concat(
      changes
        .filter(({ collection }) => collection === 'maps')
        .flatMap(describeMapChange),
    )
    .slice(0, MAX_PHRASE_COUNT);
}
