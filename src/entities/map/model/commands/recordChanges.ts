import type { TreeNode } from '@abstract/records/tree';
import type {
  CollectionName,
  RecordByCollection,
  RecordChange,
} from '@abstract/records/types';

import { getTree } from '../../lib/buildTree';
import { findRecord } from '../../lib/mapDocument';
import { CommandError, type CommandContext, type WriteContext } from './types';

type OmitFromUnion<Type, Key extends PropertyKey> = Type extends unknown
  ? Omit<Type, Key>
  : never;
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

export function areFieldValuesEqual(first: unknown, second: unknown): boolean {
  return Array.isArray(first) && Array.isArray(second)
    ? first.length === second.length &&
        first.every((value, index) => value === second[index])
    : first === second;
}

export function createInsert<Name extends Exclude<CollectionName, 'maps'>>(
  context: CommandContext,
  collection: Name,
  fields: InsertFields<Name>,
): RecordChange {
  const after = {
    ...fields,
    mapId: context.document.map.id,
    updatedAt: formatTimestamp(context.time),
    updatedBy: context.deviceId,
    deletedAt: null,
  };
  return { collection, before: null, after } as unknown as RecordChange;
}

/**
 * Returns the change that applies `patch` to `before`, or no change when every
 * field already has its value. `updatedAt` always advances, so a wrong clock
 * cannot freeze a record.
 */
export function createUpdate<Name extends CollectionName>(
  context: WriteContext,
  collection: Name,
  before: RecordByCollection[Name],
  patch: Partial<RecordByCollection[Name]>,
): RecordChange[] {
  const fields = Object.keys(patch) as (keyof typeof patch)[];
  if (fields.every(field => areFieldValuesEqual(before[field], patch[field]))) {
    return [];
  }
  const after = {
    ...before,
    ...patch,
    ...('rev' in before && { rev: before.rev + 1 }),
    updatedAt: formatTimestamp(
      Math.max(context.time, Date.parse(before.updatedAt) + 1),
    ),
    updatedBy: context.deviceId,
  };
  return [{ collection, before, after } as RecordChange];
}

/** Advances `updatedAt` by only 1 ms, so it never outranks an edit made elsewhere. */
export function createIncidentalUpdate<Name extends CollectionName>(
  context: WriteContext,
  collection: Name,
  before: RecordByCollection[Name],
  patch: Partial<RecordByCollection[Name]>,
): RecordChange[] {
  return createUpdate({ ...context, time: 0 }, collection, before, patch);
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
        ? ({ ...change, before: firstChange.before } as RecordChange)
        : change,
    );
  }
  return [...changesByKey.values()];
}
