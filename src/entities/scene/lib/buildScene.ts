import { createNodeIndex } from '@abstract/records/createNodeIndex';
import type { MapTree } from '@abstract/records/tree';

import type { Rect, Scene, SceneNode } from '../model/types';
import { extendRect, inflateRect } from './geometry/rects';
import { computeLayout } from './layout/computeLayout';
import { layoutDecorations } from './layout/layoutDecorations';
import { layoutRelations } from './layout/layoutRelations';
import { listSceneNodes } from './queries/findNodes';
import type { TextEngine } from './text/types';

/** Line widths, wobble, tape and shadows extend this far beyond layout boxes. */
const BOUNDS_MARGIN = 12;

/** Lays out `tree`. Shapes are created later, for the elements that are drawn. */
export function buildScene(
  tree: MapTree,
  textEngine: TextEngine,
  isProvisional = false,
): Scene {
  const { measureText } = textEngine;
  const root = computeLayout(tree, measureText);
  const nodesById = createNodeIndex(root, nodeId => {
    const treeNode = tree.nodesById.get(nodeId);
    return treeNode && treeNode.visibleIndex >= 0 ? treeNode.parent?.id : null;
  });
  const decorations = layoutDecorations({ tree, nodesById }, measureText);
  const relations = layoutRelations(
    tree,
    { root, nodesById, decorations },
    measureText,
  );
  let nodes: SceneNode[] | undefined;
  let bounds: Rect | undefined;
  return {
    root,
    get nodes() {
      return (nodes ??= listSceneNodes(root));
    },
    nodesById,
    tree,
    decorations,
    relations,
    textEngine,
    isProvisional,
    get bounds() {
      bounds ??= inflateRect(
        [
          ...decorations,
          ...relations.map(relation => relation.getRoute()),
        ].reduce((union, element) => extendRect(union, element.bounds), {
          ...root.subtreeBounds,
        }),
        BOUNDS_MARGIN,
      );
      return bounds;
    },
  };
}
