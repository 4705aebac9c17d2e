import type { ElementReference, MapTree } from '@abstract/records/tree';

import { addVector } from '../../geometry/points';
import { rectsIntersect, translateRect } from '../../geometry/rects';
import type { Rect } from '../../geometry/types';
import type {
  DecorationLayout,
  Scene,
  SceneDecoration,
  SceneElement,
  SceneNode,
  SceneRelation,
} from '../types';
import { listSubtreesInRect } from './findNodes';

const indexCache = new WeakMap<MapTree['decorations'], Map<string, number>>();

/** Returns the index in `tree.decorations` by id. An edit of a node keeps that list. */
function getDecorationIndexes({ decorations }: MapTree): Map<string, number> {
  const indexes =
    indexCache.get(decorations) ??
    new Map(decorations.map(({ record }, index) => [record.id, index]));
  indexCache.set(decorations, indexes);
  return indexes;
}

function createDecoration(
  node: SceneNode,
  { record, position, bounds }: DecorationLayout,
): SceneDecoration {
  return {
    kind: 'decoration',
    id: record.id,
    record,
    node,
    position: addVector(node, position),
    bounds: translateRect(bounds, node),
  };
}

function sortByRecency(decorations: SceneDecoration[], tree: MapTree) {
  const indexes = getDecorationIndexes(tree);
  return decorations.sort(
    (first, second) =>
      (indexes.get(first.id) ?? 0) - (indexes.get(second.id) ?? 0),
  );
}

/** Returns the decorations that intersect `rect`, with the most recently changed one last. */
export function listDecorationsInRect(
  { root, tree }: Pick<Scene, 'root' | 'tree'>,
  rect: Rect,
): SceneDecoration[] {
  if (tree.decorations.length === 0) {
    return [];
  }
  const decorations: SceneDecoration[] = [];
  for (const node of listSubtreesInRect(root, rect)) {
    const localRect = translateRect(rect, { x: -node.x, y: -node.y });
    for (const layout of node.metrics.decorations) {
      if (rectsIntersect(layout.bounds, localRect)) {
        decorations.push(createDecoration(node, layout));
      }
    }
  }
  return sortByRecency(decorations, tree);
}

/** Like `listDecorationsInRect` for the whole map, but positions only the decorated nodes. */
export function listDecorations({
  tree,
  nodesById,
}: Pick<Scene, 'tree' | 'nodesById'>): SceneDecoration[] {
  const nodeIds = new Set(tree.decorations.map(({ nodeId }) => nodeId));
  return sortByRecency(
    [...nodeIds].flatMap(nodeId => {
      const node = nodesById.get(nodeId);
      return (
        node?.metrics.decorations.map(layout =>
          createDecoration(node, layout),
        ) ?? []
      );
    }),
    tree,
  );
}

export function findDecoration(
  { tree, nodesById }: Scene,
  decorationId: string,
): SceneDecoration | undefined {
  const entry =
    tree.decorations[getDecorationIndexes(tree).get(decorationId) ?? -1];
  const node = entry && nodesById.get(entry.nodeId);
  const layout = node?.metrics.decorations.find(
    ({ record }) => record.id === decorationId,
  );
  return node && layout && createDecoration(node, layout);
}

/** Routes only the relations that could intersect `rect`. */
export function listRelationsInRect(
  { relations }: Scene,
  rect: Rect,
): SceneRelation[] {
  return relations.filter(
    ({ maxBounds, getRoute }) =>
      rectsIntersect(maxBounds, rect) &&
      rectsIntersect(getRoute().bounds, rect),
  );
}

function findRelation(
  scene: Scene,
  relationId: string,
): SceneRelation | undefined {
  return scene.relations.find(({ id }) => id === relationId);
}

/** Returns `undefined` for an element that is deleted or hidden. */
export function findElement(
  scene: Scene,
  { kind, id }: ElementReference,
): SceneElement | undefined {
  switch (kind) {
    case 'node':
      return scene.nodesById.get(id);
    case 'decoration':
      return findDecoration(scene, id);
    case 'relation':
      return findRelation(scene, id);
  }
}
