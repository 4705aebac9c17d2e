import type { DecorationContent } from '@abstract/records/types';

import type {
  Point,
  Rect,
  Scene,
  SceneDecoration,
  Size,
} from '../../model/types';
import { getRandomValue } from '../geometry/noise';
import { unpackPoints } from '../geometry/points';
import { createCenteredRect, getBoundingRect } from '../geometry/rects';
import { STROKE_STYLES } from '../shapes/strokeStyles';
import type { TextEngine, TextStyle } from '../text/types';

type MeasureText = TextEngine['measureText'];

export const NOTE_TEXT_STYLE: TextStyle = {
  fontSize: 18,
  lineHeight: 24,
  maxWidth: 150,
};
export const STICKER_SIZE = 56;

const NOTE_MIN_SIZE: Size = { width: 116, height: 88 };
const NOTE_PADDING: Point = { x: 18, y: 22 };

const strokeBoundsCache = new WeakMap<number[], Rect>();

export function getNoteSize(text: string, measureText: MeasureText): Size {
  const { width, height } = measureText(text, NOTE_TEXT_STYLE);
  return {
    width: Math.max(NOTE_MIN_SIZE.width, width + 2 * NOTE_PADDING.x),
    height: Math.max(NOTE_MIN_SIZE.height, height + 2 * NOTE_PADDING.y),
  };
}

/** Returns a rotation of 1.4 to 3.2 degrees in either direction, in radians. */
export function getNoteRotation(seed: number): number {
  const value = getRandomValue(seed, 0);
  return Math.sign(value) * 0.025 + value * 0.03;
}

export function getDecorationBounds(
  content: DecorationContent,
  position: Point,
  measureText: MeasureText,
): Rect {
  if (content.kind === 'note') {
    return createCenteredRect(position, getNoteSize(content.text, measureText));
  }
  if (content.kind === 'sticker') {
    return createCenteredRect(position, {
      width: STICKER_SIZE,
      height: STICKER_SIZE,
    });
  }
  let bounds = strokeBoundsCache.get(content.points);
  if (!bounds) {
    bounds = getBoundingRect(unpackPoints(content.points));
    strokeBoundsCache.set(content.points, bounds);
  }
  const strokeWidth = STROKE_STYLES[content.strokeTool].width;
  return {
    x: bounds.x + position.x - strokeWidth / 2,
    y: bounds.y + position.y - strokeWidth / 2,
    width: bounds.width + strokeWidth,
    height: bounds.height + strokeWidth,
  };
}

/** Returns the decorations of visible nodes, with the most recently changed one on top. */
export function layoutDecorations(
  { tree, nodesById }: Pick<Scene, 'tree' | 'nodesById'>,
  measureText: MeasureText,
): SceneDecoration[] {
  const decorations: SceneDecoration[] = [];
  tree.decorations.forEach(({ record, nodeId }) => {
    const node = nodesById.get(nodeId);
    if (node) {
      const position = {
        x: node.x + node.width / 2 + record.dx,
        y: node.y + node.height / 2 + record.dy,
      };
      const bounds = getDecorationBounds(record, position, measureText);
      decorations.push({ id: record.id, record, node, position, bounds });
    }
  });
  return decorations;
}
