import { rectsIntersect } from '@entities/scene/lib/geometry/rects';
import { listNodesInRect } from '@entities/scene/lib/queries/findNodes';
import type { Rect, Scene } from '@entities/scene/model/types';

/** Up to this count a list is exposed whole; above it, only what is in view. */
const MAX_COMPLETE_COUNT = 120;
const MAX_VISIBLE_COUNT = 200;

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
      listNodesInRect(scene, visibleRect),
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
