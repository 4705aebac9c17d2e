import { INK_COLOR, MARKER_COLOR_VALUES } from '@shared/config/mapColors';

import type { Point, Rect, SceneNode } from '../../model/types';
import { getRandomValue } from '../geometry/noise';
import { createSmoothPath } from '../geometry/paths';
import { getRectCenter } from '../geometry/rects';
import { deriveWobble, type Wobble } from '../geometry/wobble';
import { getLabelAlign, getLabelRect } from '../layout/nodeGeometry';
import { getNodeStyle } from '../layout/nodeStyles';
import type { TextEngine } from '../text/types';
import { createMarkerSwipe } from './lineShapes';
import { createTextShapes } from './textShapes';
import type { Shape } from './types';

export type LabelState = 'visible' | 'edited' | 'covered';

type LineExtent = Point & { width: number };

const SWIPE_OVERHANG = 6;

function createPlaceholder(rect: Rect, fontSize: number): Shape {
  const { x, y } = getRectCenter(rect);
  return {
    path: [-1, 0, 1].flatMap(index =>
      createSmoothPath([
        { x: x + index * fontSize * 0.42, y: y + fontSize * 0.12 },
      ]),
    ),
    stroke: INK_COLOR,
    strokeWidth: fontSize * 0.16,
    opacity: 0.3,
  };
}

/** Two overlapping passes per line, the second of which is narrower and shorter. */
function createSwipes(
  node: SceneNode,
  lines: LineExtent[],
  isCover: boolean,
  wobble: Wobble,
): Shape[] {
  const { fontSize } = getNodeStyle(node.treeNode.depth);
  const color = MARKER_COLOR_VALUES[node.treeNode.markerColor ?? 'gray'];
  return lines
    .filter(line => line.width > 0)
    .flatMap((line, index) => {
      const lineWobble = deriveWobble(wobble, 10 + index);
      const overhang = isCover ? 2 : SWIPE_OVERHANG;
      const rect = {
        x: line.x - overhang,
        y: line.y - fontSize * 0.78,
        width: line.width + 2 * overhang,
        height: fontSize * 0.9,
      };
      const inset = 3 + 2 * getRandomValue(lineWobble.seed, 1);
      const secondRect = {
        x: rect.x - 2,
        y: rect.y + rect.height * 0.58,
        width: rect.width - inset,
        height: rect.height * 0.46,
      };
      return [
        createMarkerSwipe(rect, color, isCover ? 0.85 : 0.36, lineWobble),
        createMarkerSwipe(
          secondRect,
          color,
          isCover ? 0.6 : 0.17,
          deriveWobble(lineWobble, 2),
        ),
      ];
    });
}

export function createLabelShapes(
  node: SceneNode,
  state: LabelState,
  textEngine: TextEngine,
  wobble: Wobble,
): { swipes: Shape[]; label: Shape[] } {
  const { depth, record, markerColor } = node.treeNode;
  const style = getNodeStyle(depth);
  const rect = getLabelRect(node);
  const textShapes = record.text
    ? createTextShapes(record.text, textEngine, {
        rect,
        style,
        color: INK_COLOR,
        align: getLabelAlign(node),
      })
    : null;
  const lines = textShapes ?? [{ ...rect, y: rect.y + style.fontSize }];
  if (state === 'covered') {
    return { swipes: [], label: createSwipes(node, lines, true, wobble) };
  }
  return {
    swipes:
      depth === 1 && markerColor
        ? createSwipes(node, lines, false, wobble)
        : [],
    label:
      state === 'edited'
        ? []
        : (textShapes ?? [createPlaceholder(rect, style.fontSize)]),
  };
}
