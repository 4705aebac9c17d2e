import { parseLinkUrl } from '@abstract/records/links';
import type { CollectionName, MapDocument } from '@abstract/records/types';
import { getTree } from '@entities/map/lib/buildTree';
import { findRecord } from '@entities/map/lib/mapDocument';
import { listPreservedFields } from '@entities/map/lib/recordContent';
import type { TextConflict } from '@entities/map/lib/textConflicts';
import { combineCommands } from '@entities/map/model/commands/combineCommands';
import { deleteDecorations } from '@entities/map/model/commands/decorationCommands';
import { addChildNode } from '@entities/map/model/commands/insertNodes';
import { setNodeText } from '@entities/map/model/commands/nodeCommands';
import { createUpdate } from '@entities/map/model/commands/recordChanges';
import {
  CommandError,
  type MapCommand,
} from '@entities/map/model/commands/types';

/** Returns the field that lost the text. `record` is absent if it cannot be shown again. */
export function findConflictTarget(
  document: MapDocument,
  { source, notes: [{ nodeId }] }: TextConflict,
) {
  const {
    collection = 'nodes',
    recordId = nodeId,
    field = 'text',
  } = source ?? {};
  const record = findRecord(document, collection, recordId);
  const { nodesById } = getTree(document);
  const isReachable =
    !!record &&
    listPreservedFields(record).includes(field) &&
    (!('toNodeId' in record) ||
      (nodesById.has(record.fromNodeId) && nodesById.has(record.toNodeId)));
  return { collection, field, record: isReachable ? record : undefined };
}

/** The user can have edited the note of a link into any text. */
function parseConflictText({ text, source }: TextConflict): string {
  const value = source?.field === 'linkUrl' ? parseLinkUrl(text) : text;
  if (value === undefined) {
    throw new CommandError(
      'invalidLink',
      `conflict text of recordId ${source?.recordId} is not a valid linkUrl`,
    );
  }
  return value;
}

/** Restores a deleted target. A text without a target becomes a new node. */
function writeConflictText(conflict: TextConflict): MapCommand {
  return context => {
    const text = parseConflictText(conflict);
    const { collection, field, record } = findConflictTarget(
      context.document,
      conflict,
    );
    const { nodesById, root } = getTree(context.document);
    if (!record) {
      const parentId = (nodesById.get(conflict.notes[0].nodeId) ?? root).id;
      const name = listPreservedFields(root.record).includes(field)
        ? field
        : 'text';
      return addChildNode({
        parentId,
        nodeId: context.createId(),
        [name]: text,
      })(context);
    }
    return record.id === root.id && field === 'text'
      ? setNodeText(record.id, text)(context)
      : createUpdate<CollectionName>(context, collection, record, {
          [field]: text,
          deletedAt: null,
        });
  };
}

export const deleteConflict = ({ notes }: TextConflict) =>
  deleteDecorations(notes.map(({ id }) => id));

export const acceptConflict = (conflict: TextConflict) =>
  combineCommands(writeConflictText(conflict), deleteConflict(conflict));
