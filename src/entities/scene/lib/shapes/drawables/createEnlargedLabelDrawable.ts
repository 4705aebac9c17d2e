import { PAPER_COLOR_VALUES } from '@shared/config/mapColors';

import { ORIGIN } from '../../geometry/points';
import {
  createCenteredRect,
  getRectCenter,
  inflateRect,
  scaleRect,
} from '../../geometry/rects';
import type { EnlargedLabel } from '../../layout/queries/listEnlargedLabels';
import type { Scene, SceneNode } from '../../layout/types';
import { fadeLabel } from '../fadeLabel';
import { createLabelShapes } from '../labelShapes';
import { getRecordWobble, getShapeStyle } from '../shapeStyles';
import type { Drawable, Shape } from '../types';
import { TRUNK_PAINT_MARGIN } from './createNodeDrawable';
import { createDrawableKey } from './drawableKeys';

/** In em. */
const HALO_WIDTH = 0.36;

/** Returns a paper-coloured outline of the text, which hides the lines behind it. */
function createHalo(label: Shape[], color: string): Shape[] {
  return label
    .filter(shape => 'runs' in shape)
    .map(({ x, y, runs }) => ({
      x,
      y,
      color,
      runs: runs.map(run => ({ ...run, outlineWidth: HALO_WIDTH })),
    }));
}

function createShapes(
  scene: Scene,
  { node, text, style, scale, textSize, rect }: EnlargedLabel,
  fade: number,
): Shape[] {
  const box = scaleRect({ ...rect, ...ORIGIN }, 1 / scale);
  const labelRect = createCenteredRect(getRectCenter(box), textSize);
  const localNode: SceneNode = {
    ...node,
    ...box,
    style,
    metrics: {
      ...node.metrics,
      box: { ...box, labelRect, contentRect: labelRect, parts: [] },
    },
  };
  const wobble = getRecordWobble(scene, node.treeNode.record);
  const { swipes, label } = createLabelShapes(
    localNode,
    'visible',
    scene,
    wobble,
    text,
  );
  const background =
    node.treeNode.depth > 0
      ? createHalo(label, PAPER_COLOR_VALUES[scene.tree.map.paperColor])
      : getShapeStyle(scene).createRootShapes(box, style, wobble);
  return [
    ...background,
    ...swipes,
    ...fadeLabel(label, fade, scene.tree.map.paperColor),
  ];
}

export function createEnlargedLabelDrawable(
  scene: Scene,
  label: EnlargedLabel,
  fade = 0,
): Drawable {
  const { node, scale, rect } = label;
  const { record, markerColor } = node.treeNode;
  return {
    key: createDrawableKey(scene, record, [
      scale,
      rect.width,
      rect.height,
      markerColor,
      fade,
    ]),
    position: { x: rect.x, y: rect.y },
    bounds: inflateRect(rect, TRUNK_PAINT_MARGIN * scale),
    createShapes: () => ({
      label: [{ ...ORIGIN, scale, children: createShapes(scene, label, fade) }],
    }),
  };
}
