import { isUrlLabel } from '@abstract/records/links';
import { LINK_COLOR, MARKER_COLOR_VALUES } from '@shared/config/mapColors';

import { getRandomValue } from '../geometry/noise';
import { createSmoothPath } from '../geometry/paths';
import { getRectCenter } from '../geometry/rects';
import type { Point, Rect } from '../geometry/types';
import { deriveWobble, type Wobble } from '../geometry/wobble';
import { getLabelColor } from '../layout/labelColors';
import { getBoldWidth, getDisplayText } from '../layout/labelContent';
import { getLabelAlign, getLabelRect } from '../layout/nodeGeometry';
import type { Scene, SceneNode } from '../layout/types';
import { createEmphasisShapes } from './content/createEmphasisShapes';
import { createPartShapes } from './content/createPartShapes';
import { createCoverShapes, createQuestionMark } from './coverShapes';
import { createMarkerSwipe } from './lineShapes';
import { getShapeStyle } from './shapeStyles';
import { createTextShapes } from './textShapes';
import type { Shape } from './types';

export type LabelState = 'visible' | 'hidden' | 'covered' | 'blank' | 'asked';

type LineExtent = Point & { width: number };

const SWIPE_OVERHANG = 6;

function createPlaceholder(rect: Rect, fontSize: number, color: string): Shape {
  const { x, y } = getRectCenter(rect);
  return {
    path: [-1, 0, 1].flatMap(index =>
      createSmoothPath([
        { x: x + index * fontSize * 0.42, y: y + fontSize * 0.12 },
      ]),
    ),
    stroke: color,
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
  const { fontSize } = node.style;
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

function rotateShapes(shapes: Shape[], rect: Rect, rotation = 0): Shape[] {
  if (rotation === 0) {
    return shapes;
  }
  const { x, y } = getRectCenter(rect);
  return [{ x, y, rotation, children: [{ x: -x, y: -y, children: shapes }] }];
}

/** `swipes` lie under the branches' ink, and `label` above everything. */
export function createLabelShapes(
  node: SceneNode,
  state: LabelState,
  scene: Scene,
  wobble: Wobble,
  text = getDisplayText(node.treeNode.record),
): { swipes: Shape[]; label: Shape[] } {
  const { depth, markerColor, record } = node.treeNode;
  const { style } = node;
  const rect = getLabelRect(node);
  const isChip = isUrlLabel(record);
  const color = isChip
    ? LINK_COLOR
    : getLabelColor(node, scene.tree.map.paperColor);
  const textShapes = text
    ? createTextShapes(text, scene.textEngine, {
        rect,
        style,
        color,
        align: getLabelAlign(node),
        boldWidth: getBoldWidth(record, style),
      })
    : null;
  const lines = textShapes ?? [{ ...rect, y: rect.y + style.fontSize }];
  // A link would reveal a covered or blank label.
  const omitsLink = state === 'hidden' ? isChip : state !== 'visible';
  const parts = createPartShapes(node, scene, wobble, omitsLink);
  if (state === 'blank') {
    return { swipes: [], label: rotateShapes(parts, rect, style.rotation) };
  }
  if (state === 'asked') {
    const cover = createCoverShapes(
      rect,
      MARKER_COLOR_VALUES[markerColor ?? 'yellow'],
      wobble,
    );
    return {
      swipes: [],
      label: [...parts, ...cover, createQuestionMark(rect, style.fontSize)],
    };
  }
  if (state === 'covered') {
    const cover = [...parts, ...createSwipes(node, lines, true, wobble)];
    return { swipes: [], label: rotateShapes(cover, rect, style.rotation) };
  }
  const glyphs = textShapes ?? [createPlaceholder(rect, style.fontSize, color)];
  const label = [
    ...parts,
    ...(state === 'hidden' ? [] : glyphs),
    ...createEmphasisShapes(node, textShapes ?? [], color, wobble),
  ];
  return {
    swipes:
      depth === 1 && markerColor && getShapeStyle(scene).hasMajorSwipes
        ? createSwipes(node, lines, false, wobble)
        : [],
    label: rotateShapes(label, rect, style.rotation),
  };
}
