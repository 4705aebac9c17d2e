import type { Subtree } from '@abstract/records/subtree';

import type { Point, Rect } from '../geometry/types';
import { getDisplayText, measurePaddedBox } from './labelContent';
import { listLabelParts } from './labelParts';
import { getInputPortOffset } from './nodeGeometry';
import type { Block } from './packing/types';
import type { NodeStyle } from './styles/types';
import type {
  GrowthDirection,
  MeasureContext,
  NodeBox,
  SubtreeMetrics,
} from './types';

/** The geometry of a node without its badge, decorations and children. */
type LabelBlock = Pick<
  Block,
  'inputPort' | 'contourBefore' | 'contourAfter' | 'bounds' | 'bodies'
> & { box: NodeBox };

export type LabelOptions = Pick<
  SubtreeMetrics,
  'style' | 'ordinal' | 'extraWidth'
> & { isRoot: boolean };

const EMPTY_LABEL_WIDTH_IN_EM = 2;
/** The length that a node's contour continues past its box or badge. */
const CONTOUR_END_MARGIN = 12;

const DIRECTION_INDEXES = { right: 0, left: 1, down: 2 };
/** Exceeds the width of any label. */
const WIDTH_RANGE = 2 ** 16;

/** Plain labels of one size share their geometry, which keeps a large map small in memory. */
const plainBlockCaches = new WeakMap<NodeStyle, Map<number, LabelBlock>>();

function getPlainBlocks(style: NodeStyle): Map<number, LabelBlock> {
  let blocks = plainBlockCaches.get(style);
  if (!blocks) {
    plainBlockCaches.set(style, (blocks = new Map<number, LabelBlock>()));
  }
  return blocks;
}

export function getRectContours(
  { x, y, width, height }: Rect,
  port: Point,
  direction: GrowthDirection,
) {
  if (direction === 'down') {
    const end = y + height - port.y + CONTOUR_END_MARGIN;
    return { before: [end, port.x - x], after: [end, x + width - port.x] };
  }
  const end =
    (direction === 'right' ? x + width - port.x : port.x - x) +
    CONTOUR_END_MARGIN;
  return { before: [end, port.y - y], after: [end, y + height - port.y] };
}

function createLabelBlock(
  box: NodeBox,
  style: NodeStyle,
  direction: GrowthDirection,
  isRoot: boolean,
  isExclusive: boolean,
): LabelBlock {
  const { width, height, contentRect } = box;
  const rect = { x: 0, y: 0, width, height };
  const inputPort = getInputPortOffset(box, style, direction);
  const { before, after } = getRectContours(rect, inputPort, direction);
  const top = isRoot ? 0 : Math.min(0, inputPort.y);
  const cover =
    isRoot || isExclusive
      ? rect
      : { x: contentRect.x, y: 0, width: contentRect.width, height };
  return {
    box,
    inputPort,
    contourBefore: before,
    contourAfter: after,
    bounds: { x: 0, y: top, width, height: height - top },
    bodies: [{ cover, text: isExclusive ? rect : contentRect, isExclusive }],
  };
}

export function measureLabelBlock(
  subtree: Subtree,
  { style, ordinal, extraWidth, isRoot }: LabelOptions,
  direction: GrowthDirection,
  context: MeasureContext,
): LabelBlock {
  const { record } = subtree;
  const text = getDisplayText(record);
  const label = text
    ? context.textEngine.measureText(text, style)
    : {
        width: style.fontSize * EMPTY_LABEL_WIDTH_IN_EM,
        height: style.lineHeight,
      };
  const parts = listLabelParts(subtree, style, context, ordinal);
  const cache =
    parts.length === 0 && !record.textStyles ? getPlainBlocks(style) : null;
  const key =
    (3 * label.height + DIRECTION_INDEXES[direction]) * WIDTH_RANGE +
    label.width;
  let block = cache?.get(key);
  if (!block) {
    const box = measurePaddedBox(record, label, parts, style);
    box.width += extraWidth;
    block = createLabelBlock(
      box,
      style,
      direction,
      isRoot,
      !context.layoutStyle.allowsMarginOverlap,
    );
    cache?.set(key, block);
  }
  return block;
}
