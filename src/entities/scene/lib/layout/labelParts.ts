import type { Subtree } from '@abstract/records/subtree';
import type { DecorationRecord, StickerRecord } from '@abstract/records/types';

import type { Size } from '../geometry/types';
import { type ContentPart, listContentParts } from './contentParts';
import { type ImagePart, listImageParts } from './imagePart';
import type { NodeStyle } from './styles/types';
import type { MeasureContext } from './types';

/** Something that shares a node's box with its label. */
export type LabelPart =
  | ContentPart
  | ImagePart
  | ({
      slot: 'before' | 'after' | 'above';
      size: Size;
    } & { kind: 'sticker'; decorationId: string });

type PartSource = (
  subtree: Subtree,
  style: NodeStyle,
  context: MeasureContext,
  ordinal: number,
) => LabelPart[];

const MIN_INLINE_STICKER_SIZE = 22;
const NO_PARTS: LabelPart[] = [];

function isInlineSticker(record: DecorationRecord): record is StickerRecord {
  return record.kind === 'sticker' && record.isInline === true;
}

const listInlineStickers: PartSource = ({ decorations }, { fontSize }) => {
  if (decorations.length === 0) {
    return NO_PARTS;
  }
  const length = Math.max(MIN_INLINE_STICKER_SIZE, fontSize);
  return decorations.filter(isInlineSticker).map(({ id, scale = 1 }) => ({
    kind: 'sticker',
    slot: 'before',
    size: { width: length * scale, height: length * scale },
    decorationId: id,
  }));
};

/** Within a slot, parts appear in this order. */
const PART_SOURCES: PartSource[] = [
  listContentParts,
  listInlineStickers,
  listImageParts,
];

export const listLabelParts: PartSource = (
  subtree,
  style,
  context,
  ordinal,
) => {
  let parts = NO_PARTS;
  for (const listParts of PART_SOURCES) {
    const newParts = listParts(subtree, style, context, ordinal);
    parts = newParts.length > 0 ? parts.concat(newParts) : parts;
  }
  return parts;
};
