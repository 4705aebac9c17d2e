import { getFieldTable } from '@abstract/records/fields/fieldTables';
import { omitDefaultValues } from '@abstract/records/fields/fieldValues';
import type { TreeNode } from '@abstract/records/tree';
import type {
  CollectionName,
  OmitFromUnion,
  RecordByCollection,
  RecordChange,
  WritePriority,
} from '@abstract/records/types';

import { getTree } from '../../lib/buildTree';
import { findRecord } from '../../lib/mapDocument';
import { listChangedFields } from '../../lib/recordContent';
import { CommandError, type CommandContext, type WriteContext } from './types';

type InsertFields<Name extends CollectionName> = OmitFromUnion<
  RecordByCollection[Name],
  'mapId' | 'updatedAt' | 'updatedBy' | 'deletedAt'
>;

let lastFormattedTime = { time: 0, timestamp: new Date(0).toISOString() };

/** Memoizes the last value: a bulk command formats one time per record. */
export function formatTimestamp(time: number): string {
  if (time !== lastFormattedTime.time) {
    lastFormattedTime = { time, timestamp: new Date(time).toISOString() };
  }
  return lastFormattedTime.timestamp;
}

export function createInsert<Name extends Exclude<CollectionName, 'maps'>>(
  context: CommandContext,
  collection: Name,
  fields: InsertFields<Name>,
): RecordChange {
  const after = omitDefaultValues({
    ...fields,
    mapId: context.document.map.id,
    updatedAt: formatTimestamp(context.time),
    updatedBy: context.deviceId,
    deletedAt: null,
  });
  return { collection, before: null, after } as RecordChange;
}

/**
 * Returns the change that applies `patch` to `before`, or no change when every
 * field already has its value. `undefined` removes an optional field.
 * `updatedAt` always advances, so a wrong clock cannot freeze a record; a
 * low-priority write advances it by only 1 ms.
 */
export function createUpdate<Name extends CollectionName>(
  context: WriteContext,
  collection: Name,
  before: RecordByCollection[Name],
  patch: Partial<RecordByCollection[Name]>,
  priority?: WritePriority,
): RecordChange[] {
  const patchedRecord = { ...before, ...patch };
  const changedFields = listChangedFields(
    before,
    patchedRecord,
    Object.keys(patch),
  );
  if (changedFields.length === 0) {
    return [];
  }
  const table = getFieldTable(before);
  const isLowPriority = changedFields.every(
    name => (priority ?? table[name]?.priority) === 'low',
  );
  const after = omitDefaultValues({
    ...patchedRecord,
    ...('rev' in before && { rev: before.rev + 1 }),
    updatedAt: formatTimestamp(
      Math.max(
        isLowPriority ? 0 : context.time,
        Date.parse(before.updatedAt) + 1,
      ),
    ),
    updatedBy: context.deviceId,
  });
  const change = { collection, before, after } as RecordChange;
  return [isLowPriority ? { ...change, priority: 'low' } : change];
}

/** A low-priority write of any field, for a side effect such as renumbering. */
export function createIncidentalUpdate<Name extends CollectionName>(
  context: WriteContext,
  collection: Name,
  before: RecordByCollection[Name],
  patch: Partial<RecordByCollection[Name]>,
): RecordChange[] {
  return createUpdate(context, collection, before, patch, 'low');
}

export function createDeletion<Name extends CollectionName>(
  context: WriteContext,
  collection: Name,
  before: RecordByCollection[Name],
): RecordChange[] {
  return createUpdate<CollectionName>(context, collection, before, {
    deletedAt: formatTimestamp(context.time),
  });
}

export function getLiveNode(
  { document }: CommandContext,
  nodeId: string,
): TreeNode {
  const node = getTree(document).nodesById.get(nodeId);
  if (!node) {
    throw new CommandError(
      'recordNotFound',
      `nodeId ${nodeId} is not a live node`,
    );
  }
  return node;
}

export function getLiveRecord<Name extends CollectionName>(
  { document }: CommandContext,
  collection: Name,
  id: string,
): RecordByCollection[Name] {
  const record = findRecord(document, collection, id);
  if (!record || record.deletedAt !== null) {
    throw new CommandError(
      'recordNotFound',
      `id ${id} is not a live record in ${collection}`,
    );
  }
  return record;
}

/** Returns the parent of `node`, and rejects the root node. */
export function getParentNode(node: TreeNode): TreeNode {
  if (!node.parent) {
    throw new CommandError('rootNode', `nodeId ${node.id} is the root node`);
  }
  return node.parent;
}

/** Reduces sequential `changes` to one change per record. */
export function coalesceChanges(changes: RecordChange[]): RecordChange[] {
  const changesByKey = new Map<string, RecordChange>();
  for (const change of changes) {
    const key = `${change.collection}/${change.after.id}`;
    const firstChange = changesByKey.get(key);
    changesByKey.set(
      key,
      firstChange
        ? ({
            ...change,
            before: firstChange.before,
            priority: firstChange.priority && change.priority,
          } as RecordChange)
        : change,
    );
  }
  return [...changesByKey.values()];
}
