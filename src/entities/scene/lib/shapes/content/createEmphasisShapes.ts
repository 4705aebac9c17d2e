import { getRandomValue } from '../../geometry/noise';
import { sampleLine } from '../../geometry/polylines';
import type { Point } from '../../geometry/types';
import { deriveWobble, type Wobble } from '../../geometry/wobble';
import { getLabelPadding, padRect } from '../../layout/labelContent';
import { getLabelRect } from '../../layout/nodeGeometry';
import type { SceneNode } from '../../layout/types';
import { createPenLine } from '../lineShapes';
import type { Shape } from '../types';

type Segment = [x1: number, y1: number, x2: number, y2: number];

const OVERSHOOT = 2;
/** Keeps the lower side of a box clear of the branch. */
const BOX_LIFT = 1.5;
/** In em above the baseline. */
const STRIKE_HEIGHT = 0.27;

function listBoxSegments(node: SceneNode): Segment[] {
  const { x, y, width, height } = padRect(
    getLabelRect(node),
    getLabelPadding(node.treeNode.record),
  );
  const [right, bottom] = [x + width, y + height - BOX_LIFT];
  const top = y + BOX_LIFT;
  return [
    [x - OVERSHOOT, top, right + OVERSHOOT, top],
    [right, top - OVERSHOOT, right, bottom + 1],
    [right + OVERSHOOT, bottom, x - 1, bottom],
    [x, bottom + 1, x, top - 1],
  ];
}

/** Returns the box and the strike lines. Each of `lines` starts on its baseline. */
export function createEmphasisShapes(
  node: SceneNode,
  lines: (Point & { width: number })[],
  color: string,
  wobble: Wobble,
): Shape[] {
  const { textStyles = [] } = node.treeNode.record;
  const { fontSize } = node.style;
  const segments = textStyles.includes('box') ? listBoxSegments(node) : [];
  if (textStyles.includes('strikethrough')) {
    for (const { x, y: baseline, width } of lines) {
      const y = baseline - STRIKE_HEIGHT * fontSize;
      segments.push([x - OVERSHOOT, y, x + width + OVERSHOOT, y]);
    }
  }
  return segments.map(([x1, y1, x2, y2], index) => {
    const lineWobble = deriveWobble(wobble, 40 + index);
    const skew =
      Math.sqrt(wobble.strength) * getRandomValue(lineWobble.seed, 0);
    return createPenLine(
      sampleLine(
        { x: x1 + skew, y: y1 + skew },
        { x: x2 - skew, y: y2 - skew },
      ),
      { width: 0.8 + 0.036 * fontSize, wobble: lineWobble, color },
    );
  });
}
