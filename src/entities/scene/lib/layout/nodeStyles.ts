import type { TextStyle } from '../text/types';

export type NodeStyle = TextStyle & {
  /** Horizontal distance from the label to each side of the box. */
  paddingX: number;
  /** Minimum vertical distance between the subtrees of two siblings. */
  siblingGap: number;
  /** Minimum distance from the parent's box, along the growth direction. */
  parentGap: number;
  penWidth: number;
};

const maxWidth = 260;

const DEEP_NODE_STYLE: NodeStyle = {
  fontSize: 17,
  lineHeight: 22,
  maxWidth,
  paddingX: 7,
  siblingGap: 8,
  parentGap: 38,
  penWidth: 1.35,
};

const NODE_STYLES_BY_DEPTH: NodeStyle[] = [
  {
    fontSize: 34,
    lineHeight: 42,
    maxWidth,
    paddingX: 23,
    siblingGap: 0,
    parentGap: 0,
    penWidth: 2.7,
  },
  {
    fontSize: 25,
    lineHeight: 31,
    maxWidth,
    paddingX: 12,
    siblingGap: 40,
    parentGap: 64,
    penWidth: 2,
  },
  {
    fontSize: 19,
    lineHeight: 24,
    maxWidth,
    paddingX: 9,
    siblingGap: 15,
    parentGap: 48,
    penWidth: 1.6,
  },
];

export function getNodeStyle(depth: number): NodeStyle {
  return NODE_STYLES_BY_DEPTH[depth] ?? DEEP_NODE_STYLE;
}
