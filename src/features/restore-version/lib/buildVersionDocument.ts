import {
  type Fields,
  omitDefaultValues,
} from '@abstract/records/fields/fieldValues';
import type {
  AnyRecord,
  MapDocument,
  RecordEntry,
} from '@abstract/records/types';
import { applyRecordEntries, findRecord } from '@entities/map/lib/mapDocument';
import type { VersionChange } from '@entities/map/lib/versions/types';
import {
  getChangeKey,
  listVersionedChanges,
} from '@entities/map/lib/versions/versionChanges';

import type { VersionList } from '../model/types';

/** Returns the patch that makes `current` a live record with the versioned fields of `earlier`. */
export function computeVersionPatch(
  current: AnyRecord,
  earlier: AnyRecord & Fields,
): Fields {
  return {
    ...Object.fromEntries(
      listVersionedChanges(current, earlier).map(name => [name, earlier[name]]),
    ),
    deletedAt: null,
  };
}

function revertRecord(
  document: MapDocument,
  { collection, id, before }: VersionChange,
): AnyRecord | null {
  const current = findRecord(document, collection, id);
  if (!current) {
    return before;
  }
  return before
    ? omitDefaultValues({ ...current, ...computeVersionPatch(current, before) })
    : { ...current, deletedAt: current.updatedAt };
}

/** Returns the map as it was in version `versionId`, with the present low-priority fields. */
export function buildVersionDocument(
  { document, versions }: VersionList,
  versionId: string,
): MapDocument {
  const endIndex = versions.findIndex(({ id }) => id === versionId) + 1;
  const earliestChanges = new Map(
    versions
      .slice(0, endIndex)
      .flatMap(({ changes }) => changes)
      .map(change => [getChangeKey(change), change]),
  );
  return applyRecordEntries(
    document,
    [...earliestChanges.values()].flatMap(change => {
      const { collection } = change;
      const record = revertRecord(document, change);
      return record ? ({ collection, record } as RecordEntry) : [];
    }),
  );
}
