import { addVector } from '../geometry/points';
import { createCenteredRect, translateRect } from '../geometry/rects';
import type { Point, Rect, Size } from '../geometry/types';
import type { TextAlign } from '../text/types';
import { isRightToLeft } from '../text/unicode';
import type { NodeStyle } from './styles/types';
import type { GrowthDirection, SceneNode } from './types';

const DEFAULT_LOOP_EXPONENT = 2.2;
/** The distance from the top of a box up to its input port, in direction `down`. */
export const TOP_PORT_GAP = 2;
const BADGE_HEIGHT = 22;
const BADGE_DIGIT_WIDTH = 8;

/** False for a focus root, which has no `parent` but is drawn as a branch. */
export function isRoot(node: SceneNode): boolean {
  return node.treeNode.depth === 0;
}

/** Converts between map axes and axes in which x is the growth direction. Self-inverse. */
export function orientVector(
  { x, y }: Point,
  direction: GrowthDirection,
): Point {
  if (direction === 'down') {
    return { x: y, y: x };
  }
  return { x: direction === 'right' ? x : -x, y };
}

export function getLabelRect(node: SceneNode): Rect {
  return translateRect(node.metrics.box.labelRect, node);
}

export function getLabelAlign(node: SceneNode): TextAlign {
  if (isRoot(node) || node.direction === 'down') {
    return 'center';
  }
  return isRightToLeft(node.treeNode.record.text) ? 'right' : 'left';
}

/** Returns the input port relative to the corner of `box`. */
export function getInputPortOffset(
  box: Size,
  style: NodeStyle,
  direction: GrowthDirection,
): Point {
  if (direction === 'down') {
    return { x: box.width / 2, y: -TOP_PORT_GAP };
  }
  return {
    x: direction === 'right' ? 0 : box.width,
    y: box.height - style.underlineInset,
  };
}

/** Returns the point at which the connector from the parent ends. */
export function getInputPort(node: SceneNode): Point {
  return addVector(node, getInputPortOffset(node, node.style, node.direction));
}

/** Returns the output port relative to the corner of `box`. */
export function getOutputPortOffset(
  box: Size,
  style: NodeStyle,
  direction: GrowthDirection,
  isRootBox: boolean,
): Point {
  const underlineOffset = box.height - style.underlineInset;
  if (direction === 'down') {
    return { x: box.width / 2, y: underlineOffset };
  }
  return {
    x: direction === 'right' ? box.width : 0,
    y: isRootBox ? box.height / 2 : underlineOffset,
  };
}

/** Returns the point at which connectors to children in `direction` start. */
export function getOutputPort(
  node: SceneNode,
  direction = node.direction,
): Point {
  return addVector(
    node,
    getOutputPortOffset(node, node.style, direction, isRoot(node)),
  );
}

/** Returns the point at `angle` on the superellipse inscribed in `box`. */
export function getLoopPoint(
  box: Rect,
  angle: number,
  exponent = DEFAULT_LOOP_EXPONENT,
): Point {
  const getRatio = (value: number) =>
    (1 + Math.sign(value) * Math.abs(value) ** (2 / exponent)) / 2;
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
