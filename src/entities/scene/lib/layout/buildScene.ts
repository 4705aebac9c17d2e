import { createNodeIndex } from '@abstract/records/createNodeIndex';
import type { MapTree } from '@abstract/records/tree';

import { containsRect, extendRect, inflateRect } from '../geometry/rects';
import type { Rect } from '../geometry/types';
import type { TextEngine } from '../text/types';
import { computeLayout } from './computeLayout';
import { listDecorations } from './queries/findElements';
import { listSceneNodes } from './queries/findNodes';
import { layoutRelations } from './relations/layoutRelations';
import { getLayoutStyle } from './styles/layoutStyles';
import type { Scene, SceneDecoration, SceneNode, SceneRelation } from './types';

/** Line widths, wobble, tape and shadows extend this far beyond layout boxes. */
const BOUNDS_MARGIN = 12;

function computeBounds(root: SceneNode, relations: SceneRelation[]): Rect {
  const bounds = { ...root.subtreeBounds };
  for (const { maxBounds, getRoute } of relations) {
    if (!containsRect(bounds, maxBounds)) {
      extendRect(bounds, getRoute().bounds);
    }
  }
  return inflateRect(bounds, BOUNDS_MARGIN);
}

/** Lays out `tree`. Shapes are created later, for the elements that are drawn. */
export function buildScene(
  tree: MapTree,
  textEngine: TextEngine,
  isProvisional = false,
): Scene {
  const context = { textEngine, layoutStyle: getLayoutStyle(tree.map) };
  const root = computeLayout(tree, context);
  const nodesById = createNodeIndex(root, nodeId => {
    const treeNode = tree.nodesById.get(nodeId);
    return treeNode && treeNode.visibleIndex >= 0 ? treeNode.parent?.id : null;
  });
  const relations = layoutRelations({ ...context, tree, root, nodesById });
  let nodes: SceneNode[] | undefined;
  let decorations: SceneDecoration[] | undefined;
  let bounds: Rect | undefined;
  return {
    textEngine,
    layoutStyle: context.layoutStyle,
    root,
    get nodes() {
      return (nodes ??= listSceneNodes(root));
    },
    nodesById,
    tree,
    get decorations() {
      return (decorations ??= listDecorations({ tree, nodesById }));
    },
    relations,
    isProvisional,
    get bounds() {
      return (bounds ??= computeBounds(root, relations));
    },
  };
}
