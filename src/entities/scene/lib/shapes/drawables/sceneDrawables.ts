import { listAncestorNodes } from '@abstract/records/tree';

import { inflateRect, rectsIntersect } from '../../geometry/rects';
import type { Rect } from '../../geometry/types';
import {
  listDecorationsInRect,
  listRelationsInRect,
} from '../../layout/queries/findElements';
import { listSubtreesInRect } from '../../layout/queries/findNodes';
import { isConcealed, isCue } from '../../layout/queries/questions';
import type {
  Scene,
  SceneDecoration,
  SceneElement,
  SceneNode,
} from '../../layout/types';
import type { LabelState } from '../labelShapes';
import type { SceneOverlay } from '../overlayTypes';
import type { Drawable } from '../types';
import { createBoundaryDrawable, hasBoundary } from './createBoundaryDrawable';
import { createCoverDrawable } from './createCoverDrawable';
import { createDecorationDrawable } from './createDecorationDrawable';
import { createImageDrawable } from './createImageDrawable';
import {
  createNodeDrawable,
  getNodePaintBounds,
  PAINT_MARGIN,
  TRUNK_PAINT_MARGIN,
} from './createNodeDrawable';
import { fadeDrawable, moveToFirstPass } from './fadeDrawable';
import { computeInkClip, getElementProgress } from './inkProgress';
import { listRelationDrawables } from './relationDrawables';

const DRAG_SOURCE_OPACITY = 0.25;
const BACKGROUND_OPACITY = 0.2;

/** A boundary reaches into regions that its own node does not. */
function listPaintedNodes(root: SceneNode, region: Rect) {
  const candidates = listSubtreesInRect(
    root,
    inflateRect(region, TRUNK_PAINT_MARGIN),
  );
  return {
    boundaryNodes: candidates.filter(hasBoundary),
    nodes: candidates.filter(node =>
      rectsIntersect(getNodePaintBounds(node), region),
    ),
  };
}

function listPaintedDecorations(scene: Scene, region: Rect): SceneDecoration[] {
  return listDecorationsInRect(scene, inflateRect(region, 2 * PAINT_MARGIN));
}

function getLabelState(
  node: SceneNode,
  {
    editedElement,
    enlargedNodeIds,
    blankNodeIds,
    coveredNodeIds,
    question,
  }: SceneOverlay,
): LabelState {
  const { id } = node;
  if (isConcealed(node, question)) {
    return id === question?.node.id ? 'asked' : 'covered';
  }
  if (editedElement?.id === id || enlargedNodeIds?.has(id)) {
    return 'hidden';
  }
  if (blankNodeIds?.has(id)) {
    return 'blank';
  }
  return coveredNodeIds?.has(id) ? 'covered' : 'visible';
}

/** The root stays in place, also when it is selected. */
function isDragged(
  element: SceneNode | SceneDecoration,
  { draggedElement, selectedIds }: SceneOverlay,
): boolean {
  if (!draggedElement || !selectedIds) {
    return false;
  }
  const { treeNode } = 'node' in element ? element.node : element;
  return (
    (element.kind === 'decoration' && selectedIds.has(element.id)) ||
    [treeNode, ...listAncestorNodes(treeNode)].some(
      ({ id, parent }) => parent && selectedIds.has(id),
    )
  );
}

/** True for what is not the cue of a question, or not yet drawn on a slide. */
function isBackground(element: SceneElement, overlay: SceneOverlay): boolean {
  return overlay.question
    ? !isCue(element, overlay.question)
    : getElementProgress(element, overlay) < 1;
}

/** Dims the source of a drag, and the background. */
export function applyDimming(
  scene: Scene,
  overlay: SceneOverlay,
  element: SceneElement,
  drawable: Drawable,
): Drawable {
  if (isBackground(element, overlay)) {
    return fadeDrawable(
      element.kind === 'relation' ? moveToFirstPass(drawable) : drawable,
      scene.tree.map.paperColor,
      BACKGROUND_OPACITY,
    );
  }
  return element.kind !== 'relation' && isDragged(element, overlay)
    ? {
        ...drawable,
        key: `dimmed ${drawable.key}`,
        opacity: DRAG_SOURCE_OPACITY,
      }
    : drawable;
}

/** Returns, in drawing order, what the map shows in `region`. */
export function listSceneDrawables(
  scene: Scene,
  region: Rect,
  overlay: SceneOverlay = {},
): Drawable[] {
  const { editedElement, question, getLabelFade } = overlay;
  const omitsText = (element: SceneElement) =>
    element.id === editedElement?.id || isConcealed(element, question);
  // Dimmed paths are opaque, so they lie under the cue.
  const backgroundDrawables: Drawable[] = [];
  const drawables: Drawable[] = [];
  const addDrawables = <Element extends SceneElement>(
    elements: Element[],
    createDrawables: (element: Element) => Drawable[] | Drawable | null,
  ) => {
    for (const element of elements) {
      const result = createDrawables(element) ?? [];
      for (const drawable of Array.isArray(result) ? result : [result]) {
        (isBackground(element, overlay) ? backgroundDrawables : drawables).push(
          applyDimming(scene, overlay, element, drawable),
        );
        const progress = getElementProgress(element, overlay);
        if (progress > 0 && progress < 1) {
          const clip = computeInkClip(element, drawable.bounds, progress);
          drawables.push({ ...drawable, clip });
        }
      }
    }
  };
  const { boundaryNodes, nodes } = listPaintedNodes(scene.root, region);
  const decorations = listPaintedDecorations(scene, region);
  const relations = listRelationsInRect(
    scene,
    inflateRect(region, PAINT_MARGIN),
  );

  addDrawables(boundaryNodes, node => createBoundaryDrawable(scene, node));
  addDrawables(nodes, node =>
    createNodeDrawable(
      scene,
      node,
      getLabelState(node, overlay),
      getLabelFade?.(node.treeNode.record),
    ),
  );
  addDrawables(nodes, createImageDrawable);
  addDrawables(decorations, decoration =>
    createDecorationDrawable(scene, decoration, omitsText(decoration)),
  );
  addDrawables(relations, relation =>
    listRelationDrawables(scene, relation, region, omitsText(relation)),
  );
  addDrawables([...decorations, ...relations], element =>
    isConcealed(element, question) ? createCoverDrawable(scene, element) : null,
  );
  return backgroundDrawables.concat(drawables);
}

/** Returns the part of the dragged subtrees and decorations that lies in `region`. */
export function listDraggedDrawables(
  scene: Scene,
  region: Rect,
  overlay: SceneOverlay,
): Drawable[] {
  if (!overlay.draggedElement) {
    return [];
  }
  const painted = listPaintedNodes(scene.root, region);
  const nodes = painted.nodes
    .filter(node => isDragged(node, overlay))
    .map(node =>
      node.parent && isDragged(node.parent, overlay)
        ? node
        : { ...node, parent: null },
    );
  return [
    ...painted.boundaryNodes
      .filter(node => isDragged(node, overlay))
      .map(node => createBoundaryDrawable(scene, node)),
    ...nodes.map(node =>
      createNodeDrawable(scene, node, getLabelState(node, overlay)),
    ),
    ...nodes.flatMap(node => createImageDrawable(node) ?? []),
    ...listPaintedDecorations(scene, region)
      .filter(decoration => isDragged(decoration, overlay))
      .map(decoration => createDecorationDrawable(scene, decoration)),
  ];
}
