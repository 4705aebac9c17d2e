import { splitGraphemes } from 'unicode-segmenter/grapheme';

import { createCenteredRect, getRectCenter } from '../../geometry/rects';
import type { Rect, Size } from '../../geometry/types';
import { createBox } from '../measureNodeBox';
import { estimateLength, getNodeStyle } from '../styles/layoutStyles';
import type { NodeStyle } from '../styles/types';
import type { Scene, SceneNode } from '../types';
import { findEnlargedRect, getCrossOffset } from './findEnlargedRect';

/** A label that the zoomed-out canvas draws at `scale` times its size. */
export type EnlargedLabel = {
  node: SceneNode;
  text: string;
  style: NodeStyle;
  scale: number;
  /** Before scaling. */
  textSize: Size;
  /** The root's loop, or the text of a major branch, in map space. */
  rect: Rect;
};

/** Nothing is enlarged from this zoom up. */
const MAX_ZOOM_LEVEL = 0.5;
/** Font sizes are in screen pixels. */
const MIN_ROOT_FONT_SIZE = 16;
const MIN_MAJOR_FONT_SIZE = 12.5;
const MIN_SCALE = 1.15;
/** In em. */
const MAX_TEXT_LENGTH = 16;
/** Labels are positioned outwards from the root, so only the latest ones are in the way. */
const NEIGHBOR_COUNT = 16;

const labelCache = new WeakMap<
  Scene,
  { zoomLevel: number; labels: EnlargedLabel[] }
>();

/** Rounds `zoom` down to half an octave. The canvas's content is constant within a level. */
export function getZoomLevel(zoom: number): number {
  'worklet';
  return Math.min(MAX_ZOOM_LEVEL, 2 ** (Math.floor(2 * Math.log2(zoom)) / 2));
}

function abbreviateLabel({ treeNode }: SceneNode): string {
  const text = treeNode.record.text.replace(/\s+/g, ' ').trim();
  let prefix = '';
  let length = 0;
  for (const grapheme of splitGraphemes(text)) {
    length += estimateLength(grapheme.charAt(0));
    if (length > MAX_TEXT_LENGTH) {
      return `${prefix.trimEnd()}…`;
    }
    prefix += grapheme;
  }
  return text;
}

function enlargeRoot(scene: Scene, zoomLevel: number): EnlargedLabel[] {
  const node = scene.root;
  const text = abbreviateLabel(node);
  const fontSize = MIN_ROOT_FONT_SIZE / zoomLevel;
  if (!text || fontSize < node.style.fontSize * MIN_SCALE) {
    return [];
  }
  const style = getNodeStyle(scene, node.treeNode.depth, text);
  const scale = Math.max(1, fontSize / style.fontSize);
  const textSize = scene.textEngine.measureText(text, style);
  const { width, height } = createBox(textSize, style);
  const rect = createCenteredRect(getRectCenter(node), {
    width: Math.max(node.width, width * scale),
    height: Math.max(node.height, height * scale),
  });
  return [{ node, text, style, scale, textSize, rect }];
}

function enlargeLabels(scene: Scene, zoomLevel: number): EnlargedLabel[] {
  const { root, textEngine } = scene;
  const labels = enlargeRoot(scene, zoomLevel);
  const rootRect = labels[0]?.rect ?? root;
  const getDistance = (node: SceneNode) => Math.abs(getCrossOffset(node, root));
  const nodes = [...root.children].sort(
    (first, second) => getDistance(first) - getDistance(second),
  );
  for (const node of nodes) {
    const { style } = node;
    const scale = MIN_MAJOR_FONT_SIZE / zoomLevel / style.fontSize;
    const text = scale < MIN_SCALE ? '' : abbreviateLabel(node);
    if (text) {
      const textSize = textEngine.measureText(text, style);
      const rect = findEnlargedRect(
        node,
        { width: textSize.width * scale, height: textSize.height * scale },
        rootRect,
        labels.slice(-NEIGHBOR_COUNT).map(label => label.rect),
      );
      if (rect) {
        labels.push({ node, text, style, scale, textSize, rect });
      }
    }
  }
  return labels;
}

/**
 * Returns the root and major labels that would be too small to read at `zoom`.
 * They do not overlap: one without a free position keeps its size and is omitted.
 */
export function listEnlargedLabels(
  scene: Scene,
  zoom: number,
): EnlargedLabel[] {
  const zoomLevel = getZoomLevel(zoom);
  if (zoomLevel === MAX_ZOOM_LEVEL) {
    return [];
  }
  let cached = labelCache.get(scene);
  if (cached?.zoomLevel !== zoomLevel) {
    cached = { zoomLevel, labels: enlargeLabels(scene, zoomLevel) };
    labelCache.set(scene, cached);
  }
  return cached.labels;
}
