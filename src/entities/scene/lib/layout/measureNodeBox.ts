import type { Rect, Size } from '../geometry/types';
import type { LabelPart } from './labelParts';
import type { NodeStyle } from './styles/types';
import type { NodeBox } from './types';

const PART_GAP = 5;
const NO_PARTS: NodeBox['parts'] = [];

/** Even sizes put the centre of a box on a whole pixel. */
function roundUpToEven(value: number): number {
  return 2 * Math.ceil(value / 2);
}

export function createBox(content: Size, style: NodeStyle): NodeBox {
  const { boxScale, paddingX, paddingTop, paddingBottom, minWidth = 0 } = style;
  const width = Math.max(
    minWidth,
    roundUpToEven(content.width * boxScale) + 2 * paddingX,
  );
  const innerHeight =
    boxScale === 1 ? content.height : roundUpToEven(content.height * boxScale);
  const contentRect = {
    x: (width - content.width) / 2,
    y: paddingTop + (innerHeight - content.height) / 2,
    width: content.width,
    height: content.height,
  };
  return {
    width,
    height: paddingTop + innerHeight + paddingBottom,
    labelRect: contentRect,
    contentRect,
    parts: NO_PARTS,
  };
}

function sumLengths(parts: LabelPart[], axis: keyof Size): number {
  return parts.reduce((sum, { size }) => sum + size[axis] + PART_GAP, 0);
}

/** Parts before the label are centred on its first line, and those after it on its last. */
function createBoxWithParts(
  label: Size,
  parts: LabelPart[],
  style: NodeStyle,
): NodeBox {
  const before = parts.filter(({ slot }) => slot === 'before');
  const after = parts.filter(({ slot }) => slot === 'after');
  const above = parts.filter(({ slot }) => slot === 'above');
  const overhang = Math.max(
    0,
    ...[...before, ...after].map(({ size }) =>
      Math.ceil((size.height - style.lineHeight) / 2),
    ),
  );
  const rowWidth = sumLengths([...before, ...after], 'width') + label.width;
  const labelTop = sumLengths(above, 'height') + overhang;
  const box = createBox(
    {
      width: Math.max(rowWidth, ...above.map(({ size }) => size.width)),
      height: labelTop + label.height,
    },
    style,
  );
  const rowLeft = (box.width - rowWidth) / 2;
  const labelRect: Rect = {
    x: rowLeft + sumLengths(before, 'width'),
    y: box.contentRect.y + labelTop,
    ...label,
  };
  /** The leading edge of the next part of each slot. */
  const offsets = {
    before: rowLeft,
    after: labelRect.x + label.width + PART_GAP,
    above: box.contentRect.y,
  };
  const allocateRect = ({ slot, size: { width, height } }: LabelPart): Rect => {
    const offset = offsets[slot];
    offsets[slot] += (slot === 'above' ? height : width) + PART_GAP;
    if (slot === 'above') {
      return { x: (box.width - width) / 2, y: offset, width, height };
    }
    const lineTop = slot === 'after' ? label.height - style.lineHeight : 0;
    const y = labelRect.y + lineTop + (style.lineHeight - height) / 2;
    return { x: offset, y, width, height };
  };
  return {
    ...box,
    labelRect,
    parts: parts.map(part => ({ rect: allocateRect(part), ...part })),
  };
}

export function measureNodeBox(
  label: Size,
  parts: LabelPart[],
  style: NodeStyle,
): NodeBox {
  return parts.length > 0
    ? createBoxWithParts(label, parts, style)
    : createBox(label, style);
}
