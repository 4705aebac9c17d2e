import { getNodeImage } from '@abstract/records/images';
import type { Subtree } from '@abstract/records/subtree';
import type { DecorationRecord, StickerRecord } from '@abstract/records/types';

import type { Size } from '../geometry/types';
import { type ContentPart, listContentParts } from './contentParts';
import { createImagePart, type ImagePart } from './imagePart';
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

const MIN_INLINE_STICKER_SIZE = 22;

function isInlineSticker(record: DecorationRecord): record is StickerRecord {
  return record.kind === 'sticker' && record.isInline === true;
}

function listInlineStickers(
  decorations: Subtree['decorations'],
  { fontSize }: NodeStyle,
): LabelPart[] {
  const length = Math.max(MIN_INLINE_STICKER_SIZE, fontSize);
  return decorations.filter(isInlineSticker).map(({ id, scale = 1 }) => ({
    kind: 'sticker',
    slot: 'before',
    size: { width: length * scale, height: length * scale },
    decorationId: id,
  }));
}

/** Within a slot, parts appear in the order of the result. */
export function listLabelParts(
  subtree: Subtree,
  style: NodeStyle,
  context: MeasureContext,
  ordinal: number,
): LabelPart[] {
  const parts: LabelPart[] = listContentParts(subtree, style, context, ordinal);
  if (subtree.decorations.length > 0) {
    parts.push(...listInlineStickers(subtree.decorations, style));
  }
  const image = getNodeImage(subtree.record);
  if (image) {
    parts.push(createImagePart(image));
  }
  return parts;
}
