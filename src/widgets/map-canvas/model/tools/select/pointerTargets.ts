import { normalizeElements } from '@abstract/records/drawings';
import type { ElementReference } from '@abstract/records/tree';
import { selectSelection } from '@entities/editor/model/selectionSelectors';
import { getDistanceToRect } from '@entities/scene/lib/geometry/rects';
import { getElementBounds } from '@entities/scene/lib/layout/queries/getElementBounds';
import {
  findStrokesAt,
  hitTest,
} from '@entities/scene/lib/layout/queries/hitTest';

import type { PointerContext, PointerSample } from '../../pointer/types';

/** Returns the topmost element at the pointer, then the drawings that it outranks. */
export function listElementsAt({
  scene,
  point,
  tolerance,
  zoom,
}: PointerSample): ElementReference[] {
  const element = hitTest(scene, point, tolerance, zoom);
  const strokes = findStrokesAt(scene, point, tolerance / 2)
    .reverse()
    .map(({ kind, id }) => ({ kind, id }));
  return element
    ? normalizeElements(scene.tree.decorations, [element, ...strokes])
    : [];
}

/** A selected drawing is also hit over a label, and on the empty paper in its frame. */
export function findSelectedElementAt(
  { store }: PointerContext,
  sample: PointerSample,
): ElementReference | undefined {
  const { elements, primaryElement } = selectSelection(store.getState());
  const hitElements = listElementsAt(sample);
  if (hitElements.length > 0 || primaryElement?.kind !== 'decoration') {
    return hitElements.find(hit => elements.some(({ id }) => id === hit.id));
  }
  const bounds = getElementBounds(sample.scene, primaryElement);
  return bounds && getDistanceToRect(sample.point, bounds) === 0
    ? primaryElement
    : undefined;
}
