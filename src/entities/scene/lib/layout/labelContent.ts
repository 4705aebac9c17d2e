import {
  formatLinkHost,
  getLinkUrl,
  isUrlLabel,
} from '@abstract/records/links';
import type { NodeRecord } from '@abstract/records/types';

import { ORIGIN } from '../geometry/points';
import { translateRect, unionRects } from '../geometry/rects';
import type { Point, Rect, Size } from '../geometry/types';
import type { TextStyle } from '../text/types';
import type { LabelPart } from './labelParts';
import { measureNodeBox } from './measureNodeBox';
import type { NodeStyle } from './styles/types';
import type { NodeBox } from './types';

/** In em. */
const MIN_BOLD_WIDTH = 0.057;
const BOLD_WIDTH_INCREMENT = 0.036;

/** Returns the text that is drawn: the host, for a label that is only a URL. */
export function getDisplayText(record: NodeRecord): string {
  return isUrlLabel(record)
    ? formatLinkHost(getLinkUrl(record) ?? '')
    : record.text;
}

export function getBoldWidth(
  { textStyles }: NodeRecord,
  { boldWidth = 0 }: TextStyle,
): number {
  return textStyles?.includes('bold')
    ? Math.max(MIN_BOLD_WIDTH, boldWidth + BOLD_WIDTH_INCREMENT)
    : boldWidth;
}

/** Returns the distance from a label to the box or chip that encloses it. */
export function getLabelPadding(record: NodeRecord): Point {
  if (isUrlLabel(record)) {
    return { x: 9, y: 2 };
  }
  return record.textStyles?.includes('box') ? { x: 6, y: 3 } : ORIGIN;
}

export function padRect(rect: Rect, { x, y }: Point, factor = 1): Rect {
  return {
    x: rect.x - x * factor,
    y: rect.y - y * factor,
    width: rect.width + 2 * x * factor,
    height: rect.height + 2 * y * factor,
  };
}

/** Like `measureNodeBox`. The link part of a URL label also covers that label. */
export function measurePaddedBox(
  record: NodeRecord,
  label: Size,
  parts: LabelPart[],
  style: NodeStyle,
): NodeBox {
  const padding = getLabelPadding(record);
  if (padding === ORIGIN) {
    return measureNodeBox(label, parts, style);
  }
  const { width, height } = padRect({ ...ORIGIN, ...label }, padding);
  const box = measureNodeBox({ width, height }, parts, style);
  const labelRect = padRect(box.labelRect, padding, -1);
  const lineOffsets = { before: padding.y, after: -padding.y, above: 0 };
  const chipRect = padRect(labelRect, { x: padding.x, y: 0 });
  return {
    ...box,
    labelRect,
    parts: box.parts.map(part => {
      const rect = translateRect(part.rect, {
        x: 0,
        y: lineOffsets[part.slot],
      });
      const isChip = part.kind === 'link' && isUrlLabel(record);
      return { ...part, rect: isChip ? unionRects(rect, chipRect) : rect };
    }),
  };
}
