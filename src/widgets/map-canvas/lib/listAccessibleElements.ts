import { rectsIntersect } from '@entities/scene/lib/geometry/rects';
import { listNodesInRect } from '@entities/scene/lib/queries/findNodes';
import type { Rect, Scene, SceneNode } from '@entities/scene/model/types';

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
  return scene.nodes.filter(node => nodes.has(node));
}

function limitElements<Element extends { id: string }>(
  elements: Element[],
  selectedId: string | undefined,
  listVisible: () => Element[],
): Element[] {
  if (elements.length <= MAX_COMPLETE_COUNT) {
    return elements;
  }
  const visible = listVisible().slice(0, MAX_VISIBLE_COUNT);
  const selected = elements.find(({ id }) => id === selectedId);
  return selected && !visible.includes(selected)
    ? [...visible, selected]
    : visible;
}

/** Returns the elements to expose to screen readers, the selected one included. */
export function listAccessibleElements(
  scene: Scene,
  visibleRect: Rect,
  selectedId: string | undefined,
) {
  const { nodes, decorations, relations } = scene;
  return {
    nodes: limitElements(nodes, selectedId, () =>
      listNodesWithContext(scene, visibleRect),
    ),
    decorations: limitElements(decorations, selectedId, () =>
      decorations.filter(({ bounds }) => rectsIntersect(bounds, visibleRect)),
    ),
    relations: limitElements(relations, selectedId, () =>
      relations.filter(({ maxBounds }) =>
        rectsIntersect(maxBounds, visibleRect),
      ),
    ),
  };
}
