import { translateRect } from '@entities/scene/lib/geometry/rects';
import type { Rect } from '@entities/scene/lib/geometry/types';
import { getDisplayText } from '@entities/scene/lib/layout/labelContent';
import type { Scene, SceneNode } from '@entities/scene/lib/layout/types';

import type { Slide } from './types';

function getLabel({ treeNode }: SceneNode): string {
  return getDisplayText(treeNode.record).replace(/\s+/g, ' ').trim();
}

/** Returns a slide for each note of `node`. */
export function createNoteSlides(node: SceneNode): Slide[] {
  return node.metrics.decorations.flatMap(({ record, bounds }) =>
    record.kind === 'note'
      ? {
          key: record.id,
          title: getLabel(node),
          texts: [record.text],
          nodeIds: [node.id],
          bounds: translateRect(bounds, node),
        }
      : [],
  );
}

export function createSlide(
  titleNode: SceneNode,
  nodes: SceneNode[],
  bounds: Rect,
): Slide {
  return {
    key: (nodes[0] ?? titleNode).id,
    title: getLabel(titleNode),
    texts: nodes
      .flatMap(node => [
        node === titleNode ? '' : getLabel(node),
        ...createNoteSlides(node).flatMap(({ texts }) => texts),
      ])
      .filter(Boolean),
    nodeIds: nodes.map(({ id }) => id),
    bounds,
  };
}

export function createOverviewSlide(scene: Scene, key: string): Slide {
  const { root, bounds } = scene;
  return {
    ...createSlide(root, [root, ...root.children], bounds),
    key,
    isOverview: true,
    nodeIds: [],
  };
}
