import type { MapTree } from '@abstract/records/tree';

import type { Rect, Scene } from '../model/types';
import { extendRect, inflateRect } from './geometry/rects';
import { computeLayout } from './layout/computeLayout';
import { layoutDecorations } from './layout/layoutDecorations';
import { layoutRelations } from './layout/layoutRelations';
import type { TextEngine } from './text/types';

/** Line widths, wobble, tape and shadows extend this far beyond layout boxes. */
const BOUNDS_MARGIN = 12;

/** Lays out `tree`. Shapes are created later, for the elements that are drawn. */
export function buildScene(
  tree: MapTree,
  textEngine: TextEngine,
  isProvisional = false,
): Scene {
  const layout = computeLayout(tree, textEngine.measureText);
  const decorations = layoutDecorations(layout.nodes, textEngine.measureText);
  const relations = layoutRelations(
    tree,
    { ...layout, decorations },
    textEngine.measureText,
  );
  let bounds: Rect | undefined;
  return {
    ...layout,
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
          ...layout.root.subtreeBounds,
        }),
        BOUNDS_MARGIN,
      );
      return bounds;
    },
  };
}
