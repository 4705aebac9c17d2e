import { MAX_NOTE_TEXT_LENGTH } from '@abstract/records/limits';
import type { OutlineDecoration } from '@abstract/records/outline';

import { normalizeText } from '../../text/normalizeText';
import { splitText } from '../../text/truncateText';
import type { SourceNode } from '../types';
import { findStickerId } from './findStickerId';

/** The layout moves the notes of one node apart. */
const NOTE_OFFSET = { dx: 0, dy: 64 };

export function convertDecorations({
  icons,
  stickyNotes = [],
}: SourceNode): OutlineDecoration[] | undefined {
  const decorations = [
    ...icons
      .flatMap(icon => findStickerId(icon) ?? [])
      .map((stickerId): OutlineDecoration => ({
        kind: 'sticker',
        stickerId,
        color: 'ink',
        isInline: true,
        dx: 0,
        dy: 0,
      })),
    ...stickyNotes
      .flatMap(text => splitText(normalizeText(text), MAX_NOTE_TEXT_LENGTH))
      .map((text): OutlineDecoration => ({
        kind: 'note',
        text,
        color: 'yellow',
        ...NOTE_OFFSET,
      })),
  ];
  return decorations.length > 0 ? decorations : undefined;
}
