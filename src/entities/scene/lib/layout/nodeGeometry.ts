import type {
  GrowthDirection,
  Point,
  Rect,
  SceneNode,
  Size,
} from '../../model/types';
import { createCenteredRect, getRectCenter } from '../geometry/rects';
import type { TextAlign } from '../text/types';
import { isRightToLeft } from '../text/unicode';
import { getNodeStyle } from './nodeStyles';

/** The root's loop must enclose the corners of its label. */
const ROOT_BOX_SCALE = 1.28;
const ROOT_PADDING_Y = 20;
const LOOP_EXPONENT = 2 / 2.2;
const LABEL_PADDING_BOTTOM = 6;
const UNDERLINE_INSET = 3;
/** The distance from the top of a box up to its input port, in direction `down`. */
export const TOP_PORT_GAP = 2;
const BADGE_HEIGHT = 22;
const BADGE_DIGIT_WIDTH = 8;

function isRoot(node: SceneNode): boolean {
  return node.treeNode.depth === 0;
}

/** Even sizes put the centre of a box on a whole pixel. */
function roundUpToEven(value: number): number {
  return 2 * Math.ceil(value / 2);
}

export function getBoxWidth(labelSize: Size, depth: number): number {
  return (
    roundUpToEven(labelSize.width * (depth === 0 ? ROOT_BOX_SCALE : 1)) +
    2 * getNodeStyle(depth).paddingX
  );
}

export function getBoxHeight(labelSize: Size, depth: number): number {
  return depth === 0
    ? roundUpToEven(labelSize.height * ROOT_BOX_SCALE) + 2 * ROOT_PADDING_Y
    : labelSize.height + LABEL_PADDING_BOTTOM;
}

export function getLabelRect(node: SceneNode): Rect {
  const rect = createCenteredRect(getRectCenter(node), node.labelSize);
  return isRoot(node) ? rect : { ...rect, y: node.y };
}

export function getLabelAlign(node: SceneNode): TextAlign {
  if (isRoot(node) || node.direction === 'down') {
    return 'center';
  }
  return isRightToLeft(node.treeNode.record.text) ? 'right' : 'left';
}

/** Returns the distance from the top of a box to its underline. */
export function getUnderlineOffset(box: Size): number {
  return box.height - UNDERLINE_INSET;
}

/** Returns the point at which the connector from the parent ends. */
export function getInputPort(node: SceneNode): Point {
  if (node.direction === 'down') {
    return { x: node.x + node.width / 2, y: node.y - TOP_PORT_GAP };
  }
  return {
    x: node.direction === 'right' ? node.x : node.x + node.width,
    y: node.y + getUnderlineOffset(node),
  };
}

/** Returns the output port relative to the corner of `box`. */
export function getOutputPortOffset(
  box: Size,
  direction: GrowthDirection,
  isRootBox: boolean,
): Point {
  if (direction === 'down') {
    return { x: box.width / 2, y: getUnderlineOffset(box) };
  }
  return {
    x: direction === 'right' ? box.width : 0,
    y: isRootBox ? box.height / 2 : getUnderlineOffset(box),
  };
}

/** Returns the point at which connectors to children in `direction` start. */
export function getOutputPort(
  node: SceneNode,
  direction = node.direction,
): Point {
  const port = getOutputPortOffset(node, direction, isRoot(node));
  port.x += node.x;
  port.y += node.y;
  return port;
}

/** Returns the point at `angle` on the superellipse inscribed in `box`. */
export function getLoopPoint(box: Rect, angle: number): Point {
  const getRatio = (value: number) =>
    (1 + Math.sign(value) * Math.abs(value) ** LOOP_EXPONENT) / 2;
  return {
    x: box.x + box.width * getRatio(Math.cos(angle)),
    y: box.y + box.height * getRatio(Math.sin(angle)),
  };
}

export function getHiddenNodeCount({ treeNode }: SceneNode): number {
  return treeNode.record.collapsed ? treeNode.descendantCount : 0;
}

/** Returns the box of a badge that shows `hiddenNodeCount` at an output port. */
export function getBadgeRect(
  { x, y }: Point,
  direction: GrowthDirection,
  hiddenNodeCount: number,
): Rect {
  const width = Math.max(
    BADGE_HEIGHT,
    String(hiddenNodeCount).length * BADGE_DIGIT_WIDTH + 10,
  );
  const centers = {
    right: { x: x + width / 2, y },
    left: { x: x - width / 2, y },
    down: { x, y: y + BADGE_HEIGHT / 2 + 2 },
  };
  return createCenteredRect(centers[direction], {
    width,
    height: BADGE_HEIGHT,
  });
}

/** Returns the box of the hidden node count, or `null` when no node is hidden. */
export function getCollapseBadgeRect(node: SceneNode): Rect | null {
  const hiddenNodeCount = getHiddenNodeCount(node);
  return hiddenNodeCount > 0
    ? getBadgeRect(getOutputPort(node), node.direction, hiddenNodeCount)
    : null;
}
