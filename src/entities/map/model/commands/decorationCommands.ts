import { MAX_NOTE_TEXT_LENGTH } from '@abstract/records/limits';
import type {
  DecorationAnchor,
  DecorationContent,
  NoteColor,
  RecordChange,
} from '@abstract/records/types';

import { assertCoordinateCount, validateText } from './limitChecks';
import {
  createDeletion,
  createInsert,
  createUpdate,
  getLiveNode,
  getLiveRecord,
} from './recordChanges';
import { CommandError, type CommandContext, type MapCommand } from './types';

type NewDecoration = { id: string } & DecorationAnchor & DecorationContent;

export function createDecorationInsert(
  context: CommandContext,
  decoration: NewDecoration,
): RecordChange {
  if (decoration.kind === 'stroke') {
    assertCoordinateCount(decoration.points.length);
  }
  return createInsert(
    context,
    'decorations',
    decoration.kind === 'note'
      ? {
          ...decoration,
          text: validateText(decoration.text, MAX_NOTE_TEXT_LENGTH),
        }
      : decoration,
  );
}

export function addDecoration(decoration: NewDecoration): MapCommand {
  return context => {
    getLiveNode(context, decoration.nodeId);
    return [createDecorationInsert(context, decoration)];
  };
}

export function moveDecoration(
  decorationId: string,
  { nodeId, dx, dy }: DecorationAnchor,
): MapCommand {
  return context => {
    getLiveNode(context, nodeId);
    return createUpdate(
      context,
      'decorations',
      getLiveRecord(context, 'decorations', decorationId),
      { nodeId, dx, dy, isInline: undefined },
    );
  };
}

/** Attaches every decoration of one node to another, at the same offset. */
export function transferDecorations(
  fromNodeId: string,
  nodeId: string,
): MapCommand {
  return context =>
    getLiveNode(context, fromNodeId).decorations.flatMap(record =>
      createUpdate(context, 'decorations', record, { nodeId }),
    );
}

export function updateNote(
  decorationId: string,
  { text, color }: { text?: string; color?: NoteColor },
): MapCommand {
  return context => {
    const record = getLiveRecord(context, 'decorations', decorationId);
    if (record.kind !== 'note') {
      throw new CommandError(
        'recordNotFound',
        `decorationId ${decorationId} has kind ${record.kind}, expected note`,
      );
    }
    return createUpdate(context, 'decorations', record, {
      text: validateText(text ?? record.text, MAX_NOTE_TEXT_LENGTH),
      color: color ?? record.color,
    });
  };
}

export function deleteDecorations(decorationIds: string[]): MapCommand {
  return context =>
    [...new Set(decorationIds)].flatMap(id =>
      createDeletion(
        context,
        'decorations',
        getLiveRecord(context, 'decorations', id),
      ),
    );
}
