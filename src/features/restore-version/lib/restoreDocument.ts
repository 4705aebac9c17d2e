import type {
  CollectionName,
  MapDocument,
  RecordEntry,
} from '@abstract/records/types';
import { getTree } from '@entities/map/lib/buildTree';
import { findRecord, listContentEntries } from '@entities/map/lib/mapDocument';
import {
  createDeletion,
  createUpdate,
} from '@entities/map/model/commands/recordChanges';
import type { MapCommand } from '@entities/map/model/commands/types';

import { computeVersionPatch } from './buildVersionDocument';

/** Returns the records that `document` shows, linked as it shows them. */
function listDisplayedEntries(document: MapDocument): RecordEntry[] {
  const { map, nodes, decorations, relations } = getTree(document);
  return [
    { collection: 'maps', record: map },
    ...nodes.map<RecordEntry>(({ record, parent }) => ({
      collection: 'nodes',
      record: { ...record, parentId: parent?.id ?? null },
    })),
    ...decorations.map<RecordEntry>(({ record, nodeId }) => ({
      collection: 'decorations',
      record: { ...record, nodeId },
    })),
    ...relations.map<RecordEntry>(record => ({
      collection: 'relations',
      record,
    })),
  ];
}

/** Gives the map the content of `versionDocument`, under the same record ids. */
export function restoreDocument(versionDocument: MapDocument): MapCommand {
  return context => {
    const { document } = context;
    const entries = listDisplayedEntries(versionDocument);
    const restoredIds = new Set(entries.map(({ record }) => record.id));
    const updates = entries.flatMap(({ collection, record }) => {
      // A purged record is no insert: other devices may have its tombstone.
      const current = findRecord(document, collection, record.id) ?? {
        ...record,
        deletedAt: record.updatedAt,
      };
      const patch = computeVersionPatch(current, record);
      return createUpdate<CollectionName>(context, collection, current, patch);
    });
    const deletions = listContentEntries(document)
      .filter(({ record }) => !record.deletedAt && !restoredIds.has(record.id))
      .flatMap(({ collection, record }) =>
        createDeletion(context, collection, record),
      );
    return updates.concat(deletions);
  };
}
