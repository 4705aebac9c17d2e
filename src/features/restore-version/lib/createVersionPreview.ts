import { listAncestorNodes } from '@abstract/records/tree';
import type { MapDocument } from '@abstract/records/types';
import { getTree } from '@entities/map/lib/buildTree';
import {
  applyRecordEntries,
  findRecord,
  listContentEntries,
} from '@entities/map/lib/mapDocument';
import { getPresentRecord } from '@entities/map/lib/versions/versionChanges';

import { getChangeType } from './describeChanges';

/**
 * Finds what `present` has removed or edited since `versionDocument`, and
 * expands the way to it. `changedNodeIds` name each such subtree, removals first.
 */
export function createVersionPreview(
  versionDocument: MapDocument,
  present: MapDocument,
) {
  const removedIds = new Set<string>();
  const editedIds = new Set<string>();
  for (const { collection, record } of listContentEntries(versionDocument)) {
    const after = getPresentRecord(findRecord(present, collection, record.id));
    if (!record.deletedAt && record !== after) {
      const type = getChangeType({ before: record, after });
      if (type !== 'moved') {
        (type === 'removed' ? removedIds : editedIds).add(record.id);
      }
    }
  }
  const { nodes } = getTree(versionDocument);
  const changedNodes = new Set(
    [removedIds, editedIds].flatMap(ids =>
      nodes.filter(
        ({ id, parent, decorations }) =>
          !removedIds.has(parent?.id ?? '') &&
          (ids.has(id) || decorations.some(record => ids.has(record.id))),
      ),
    ),
  );
  const ancestors = new Set([...changedNodes].flatMap(listAncestorNodes));
  return {
    removedIds,
    editedIds,
    changedNodeIds: Array.from(changedNodes, ({ id }) => id),
    document: applyRecordEntries(
      versionDocument,
      [...ancestors]
        .filter(({ record }) => record.collapsed)
        .map(({ record }) => ({
          collection: 'nodes',
          record: { ...record, collapsed: false },
        })),
    ),
  };
}
