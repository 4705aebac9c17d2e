import type { OutlineDecoration } from '@abstract/records/outline';
import type { DecorationRecord, RecordChange } from '@abstract/records/types';

import { compareRecency } from '../../lib/tree/recordOrder';
import { createDecorationInsert } from './decorationCommands';
import { createUpdate, getLiveRecord } from './recordChanges';
import type { CommandContext, MapCommand } from './types';

/** Decorations are drawn in order of `updatedAt`, so a batch spaces its writes by 1 ms. */
function getItemContext(
  context: CommandContext,
  index: number,
  itemCount: number,
): CommandContext {
  return { ...context, time: context.time - (itemCount - 1 - index) };
}

/** Patches several decorations, and keeps their drawing order. */
export function updateDecorations(
  decorationIds: readonly string[],
  getPatch: (record: DecorationRecord) => Partial<DecorationRecord>,
): MapCommand {
  return context =>
    decorationIds
      .map(id => getLiveRecord(context, 'decorations', id))
      .sort(compareRecency)
      .flatMap((record, index) =>
        createUpdate(
          getItemContext(context, index, decorationIds.length),
          'decorations',
          record,
          getPatch(record),
        ),
      );
}

/** Inserts `decorations` in drawing order. Each copied drawing gets a new `groupId`. */
export function createDecorationCopies(
  context: CommandContext,
  nodeId: string,
  decorations: readonly OutlineDecoration[] = [],
): RecordChange[] {
  const newGroupIds = new Map<string, string>();
  return decorations.map((decoration, index) => {
    const copy = { ...decoration, id: context.createId(), nodeId };
    if (copy.kind === 'stroke' && copy.groupId) {
      const groupId = newGroupIds.get(copy.groupId) ?? copy.id;
      newGroupIds.set(copy.groupId, groupId);
      copy.groupId = groupId;
    }
    return createDecorationInsert(
      getItemContext(context, index, decorations.length),
      copy,
    );
  });
}
