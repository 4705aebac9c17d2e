import {
  MAX_NODE_TEXT_LENGTH,
  MAX_NOTE_TEXT_LENGTH,
  MAX_RELATION_LABEL_LENGTH,
} from '@abstract/records/limits';
import type { ElementReference } from '@abstract/records/tree';
import type { MapDocument } from '@abstract/records/types';

import { updateNote } from './commands/decorationCommands';
import { setNodeText } from './commands/nodeCommands';
import { setRelationLabel } from './commands/relationCommands';

export const TEXT_FIELDS = {
  node: { maxLength: MAX_NODE_TEXT_LENGTH, createCommand: setNodeText },
  decoration: {
    maxLength: MAX_NOTE_TEXT_LENGTH,
    createCommand: (id: string, text: string) => updateNote(id, { text }),
  },
  relation: {
    maxLength: MAX_RELATION_LABEL_LENGTH,
    createCommand: setRelationLabel,
  },
};

/** Returns `null` for an element that has no text: a sticker or a stroke. */
export function getEditableText(
  document: MapDocument | null,
  { kind, id }: ElementReference,
): string | null {
  if (kind === 'node') {
    return document?.nodes.get(id)?.text ?? null;
  }
  if (kind === 'relation') {
    return document?.relations.get(id)?.label ?? '';
  }
  const decoration = document?.decorations.get(id);
  return decoration?.kind === 'note' ? decoration.text : null;
}
