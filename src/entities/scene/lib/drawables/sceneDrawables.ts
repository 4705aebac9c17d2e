import { isInSubtree } from '@abstract/records/tree';

import type {
  Rect,
  Scene,
  SceneDecoration,
  SceneNode,
  SceneOverlay,
} from '../../model/types';
import { inflateRect, rectsIntersect } from '../geometry/rects';
import { listSubtreesInRect } from '../queries/findNodes';
import type { LabelState } from '../shapes/labelShapes';
import type { Drawable } from '../shapes/types';
import { createDecorationDrawable } from './createDecorationDrawable';
import {
  createNodeDrawable,
  getNodePaintBounds,
  PAINT_MARGIN,
} from './createNodeDrawable';
import { createRelationDrawable } from './createRelationDrawable';

const DRAG_SOURCE_OPACITY = 0.25;

function listPaintedNodes(root: SceneNode, region: Rect): SceneNode[] {
  return listSubtreesInRect(root, inflateRect(region, PAINT_MARGIN)).filter(
    node => rectsIntersect(getNodePaintBounds(node), region),
  );
}

function listPaintedDecorations(scene: Scene, region: Rect): SceneDecoration[] {
  const area = inflateRect(region, 2 * PAINT_MARGIN);
  return scene.decorations.filter(({ bounds }) => rectsIntersect(bounds, area));
}

function getLabelState(
  { id }: SceneNode,
  { editedElement, coveredNodeIds }: SceneOverlay,
): LabelState {
  if (editedElement?.id === id) {
    return 'edited';
  }
  return coveredNodeIds?.has(id) ? 'covered' : 'visible';
}

function isDragged(
  scene: Scene,
  element: SceneNode | SceneDecoration,
  { draggedElement }: SceneOverlay,
): boolean {
  const draggedNode = draggedElement && scene.nodesById.get(draggedElement.id);
  const { treeNode } = 'node' in element ? element.node : element;
  return draggedNode
    ? isInSubtree(treeNode, draggedNode.treeNode)
    : draggedElement?.id === element.id;
}

/** Returns, in drawing order, what the map shows in `region`. */
export function listSceneDrawables(
  scene: Scene,
  region: Rect,
  overlay: SceneOverlay = {},
): Drawable[] {
  const editedId = overlay.editedElement?.id;
  const dimIfDragged = (
    element: SceneNode | SceneDecoration,
    drawable: Drawable,
  ) =>
    isDragged(scene, element, overlay)
      ? {
          ...drawable,
          key: `dimmed ${drawable.key}`,
          opacity: DRAG_SOURCE_OPACITY,
        }
      : drawable;
  return [
    ...listPaintedNodes(scene.root, region).map(node =>
      dimIfDragged(
        node,
        createNodeDrawable(scene, node, getLabelState(node, overlay)),
      ),
    ),
    ...listPaintedDecorations(scene, region).map(decoration =>
      dimIfDragged(
        decoration,
        createDecorationDrawable(scene, decoration, decoration.id === editedId),
      ),
    ),
    ...scene.relations
      .filter(
        ({ maxBounds, getRoute }) =>
          rectsIntersect(maxBounds, region) &&
          rectsIntersect(inflateRect(getRoute().bounds, PAINT_MARGIN), region),
      )
      .map(relation =>
        createRelationDrawable(scene, relation, relation.id === editedId),
      ),
  ];
}

/** Returns the part of the dragged subtree or decoration that lies in `region`. */
export function listDraggedDrawables(
  scene: Scene,
  region: Rect,
  overlay: SceneOverlay,
): Drawable[] {
  if (!overlay.draggedElement) {
    return [];
  }
  const draggedNode = scene.nodesById.get(overlay.draggedElement.id);
  const nodes = draggedNode
    ? listPaintedNodes({ ...draggedNode, parent: null }, region)
    : [];
  return [
    ...nodes.map(node =>
      createNodeDrawable(scene, node, getLabelState(node, overlay)),
    ),
    ...listPaintedDecorations(scene, region)
      .filter(decoration => isDragged(scene, decoration, overlay))
      .map(decoration => createDecorationDrawable(scene, decoration)),
  ];
}
