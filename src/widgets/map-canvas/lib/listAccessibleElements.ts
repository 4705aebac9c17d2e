import type { Rect } from '@entities/scene/lib/geometry/types';
import {
  findDecoration,
  listDecorationsInRect,
  listRelationsInRect,
} from '@entities/scene/lib/layout/queries/findElements';
import {
  listNodesInRect,
  listSceneNodes,
} from '@entities/scene/lib/layout/queries/findNodes';
import type { Scene, SceneNode } from '@entities/scene/lib/layout/types';

/** Up to this count a list is exposed whole; above it, only what is in view. */
const MAX_COMPLETE_COUNT = 120;
const MAX_VISIBLE_COUNT = 200;
const MAX_ROOT_CHILD_COUNT = 20;

/** Returns the nodes in `rect`, their ancestors and the first root children. */
function listNodesWithContext(scene: Scene, rect: Rect): SceneNode[] {
  const nodes = new Set([
    ...scene.root.children.slice(0, MAX_ROOT_CHILD_COUNT),
    ...listNodesInRect(scene, rect),
  ]);
  // Iteration also visits the ancestors that it adds.
  nodes.forEach(({ parent }) => parent && nodes.add(parent));
  return listSceneNodes(scene.root, node => nodes.has(node));
}

/** Stops past `MAX_COMPLETE_COUNT`, so that the rest of a large map is not positioned. */
function listLeadingNodes({ root }: Scene): SceneNode[] {
  let nodeCount = 0;
  return listSceneNodes(root, () => nodeCount++ <= MAX_COMPLETE_COUNT);
}

function limitElements<Element extends { id: string }>(
  completeList: Element[] | null,
  selected: Element | undefined,
  listVisible: () => Element[],
): Element[] {
  if (completeList && completeList.length <= MAX_COMPLETE_COUNT) {
    return completeList;
  }
  const visible = listVisible().slice(0, MAX_VISIBLE_COUNT);
  return selected && !visible.some(({ id }) => id === selected.id)
    ? [...visible, selected]
    : visible;
}

/** Returns the elements to expose to screen readers, the selected one included. */
export function listAccessibleElements(
  scene: Scene,
  visibleRect: Rect,
  selectedId: string | undefined,
) {
  const { nodesById, tree, relations } = scene;
  const isSelected = ({ id }: { id: string }) => id === selectedId;
  return {
    nodes: limitElements(
      listLeadingNodes(scene),
      nodesById.get(selectedId ?? ''),
      () => listNodesWithContext(scene, visibleRect),
    ),
    decorations: limitElements(
      tree.decorations.length <= MAX_COMPLETE_COUNT ? scene.decorations : null,
      findDecoration(scene, selectedId ?? ''),
      () => listDecorationsInRect(scene, visibleRect),
    ),
    relations: limitElements(relations, relations.find(isSelected), () =>
      listRelationsInRect(scene, visibleRect),
    ),
  };
}
