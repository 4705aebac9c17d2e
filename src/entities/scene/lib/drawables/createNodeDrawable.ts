import type { Rect, Scene, SceneNode } from '../../model/types';
import { getRecordSeed } from '../geometry/noise';
import { ORIGIN } from '../geometry/points';
import { extendRect, inflateRect, unionRects } from '../geometry/rects';
import { createWobble } from '../geometry/wobble';
import { getConnector, getConnectorBounds } from '../layout/connectorRoutes';
import {
  getCollapseBadgeRect,
  getHiddenNodeCount,
} from '../layout/nodeGeometry';
import { createBranchShapes } from '../shapes/branchShapes';
import { createLabelShapes, type LabelState } from '../shapes/labelShapes';
import {
  createCollapseBadgeShapes,
  createRootLoopShapes,
} from '../shapes/loopShapes';
import type { Drawable } from '../shapes/types';

/** No shape extends farther than this beyond its layout box. */
export const PAINT_MARGIN = 20;

export function getNodePaintBounds(node: SceneNode): Rect {
  const bounds = unionRects(node, getCollapseBadgeRect(node) ?? node);
  if (node.parent) {
    extendRect(bounds, getConnectorBounds(node.parent, node));
  }
  return inflateRect(bounds, PAINT_MARGIN);
}

/** A node's drawable includes the connector from its parent. */
export function createNodeDrawable(
  { tree, textEngine }: Scene,
  node: SceneNode,
  labelState: LabelState,
): Drawable {
  const { record, depth, markerColor, children } = node.treeNode;
  const connector = node.parent && getConnector(node.parent, node);
  const connectorKey =
    connector &&
    `${connector.start.x} ${connector.start.y} ${connector.trunkOffset}`;
  return {
    key: `${node.id} ${textEngine.key} ${tree.map.wobble} ${depth} ${node.direction} ${connectorKey} ${markerColor} ${children.length > 0} ${getHiddenNodeCount(node)} ${labelState} ${record.text}`,
    position: { x: node.x, y: node.y },
    bounds: getNodePaintBounds(node),
    text: record.text,
    textEngine,
    createShapes() {
      const localNode = { ...node, ...ORIGIN };
      const wobble = createWobble(getRecordSeed(record), tree.map.wobble);
      const { swipes, label } = createLabelShapes(
        localNode,
        labelState,
        textEngine,
        wobble,
      );
      const foreground = [
        ...label,
        ...createCollapseBadgeShapes(localNode, textEngine, wobble),
      ];
      if (depth === 0) {
        return {
          foreground: [
            ...createRootLoopShapes(localNode, wobble),
            ...foreground,
          ],
        };
      }
      const { marker, ink } = createBranchShapes(localNode, connector, wobble);
      return { marker: [...marker, ...swipes], ink, foreground };
    },
  };
}
