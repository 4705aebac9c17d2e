import { extendRect, inflateRect, unionRects } from '../../geometry/rects';
import type { Rect } from '../../geometry/types';
import { getConnector, getConnectorBounds } from '../../layout/connectors';
import {
  getCollapseBadgeRect,
  getHiddenNodeCount,
} from '../../layout/nodeGeometry';
import type { Scene, SceneNode } from '../../layout/types';
import { fadeLabel } from '../fadeLabel';
import { createLabelShapes, type LabelState } from '../labelShapes';
import { createCollapseBadgeShapes } from '../loopShapes';
import { getRecordWobble, getShapeStyle } from '../shapeStyles';
import type { Drawable } from '../types';
import { createDrawableKey } from './drawableKeys';

/** No shape extends farther than this beyond its layout box. */
export const PAINT_MARGIN = 20;
/** Replaces `PAINT_MARGIN` for the root and the major branches. */
export const TRUNK_PAINT_MARGIN = 38;

export function getNodePaintBounds(node: SceneNode): Rect {
  const bounds = unionRects(node, getCollapseBadgeRect(node) ?? node);
  if (node.parent) {
    extendRect(bounds, getConnectorBounds(node.parent, node));
  }
  return inflateRect(
    bounds,
    node.treeNode.depth > 1 ? PAINT_MARGIN : TRUNK_PAINT_MARGIN,
  );
}

/** A node's drawable includes the connector from its parent. */
export function createNodeDrawable(
  scene: Scene,
  node: SceneNode,
  labelState: LabelState,
  labelFade = 0,
): Drawable {
  const { tree, textEngine } = scene;
  const { record, depth, markerColor, children } = node.treeNode;
  const connector = node.parent && getConnector(node.parent, node);
  return {
    key: createDrawableKey(scene, record, [
      depth,
      node.direction,
      connector,
      markerColor,
      children.length > 0,
      getHiddenNodeCount(node),
      node.metrics.box.parts,
      labelState,
      labelFade,
    ]),
    position: { x: node.x, y: node.y },
    bounds: getNodePaintBounds(node),
    text: record.text,
    textEngine,
    createShapes() {
      const localNode = { ...node, x: 0, y: 0 };
      const wobble = getRecordWobble(scene, record);
      const { createRootShapes, createBranchShapes } = getShapeStyle(scene);
      const { swipes, label } = createLabelShapes(
        localNode,
        labelState,
        scene,
        wobble,
      );
      const foreground = createCollapseBadgeShapes(
        localNode,
        textEngine,
        wobble,
      );
      if (depth === 0) {
        return {
          foreground: [
            ...createRootShapes(localNode, node.style, wobble),
            ...foreground,
          ],
          label,
        };
      }
      const branch = createBranchShapes(
        localNode,
        connector,
        wobble,
        tree.map.paperColor,
      );
      const marker = [...(branch.marker ?? []), ...swipes];
      return {
        ...branch,
        marker,
        foreground,
        label: fadeLabel(label, labelFade, tree.map.paperColor),
      };
    },
  };
}
