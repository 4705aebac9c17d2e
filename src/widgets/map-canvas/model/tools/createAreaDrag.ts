import { addToSelection } from '@entities/editor/model/selectionThunks';
import type { Point } from '@entities/scene/lib/geometry/types';

import {
  type AreaTest,
  listElementsInArea,
} from '../../lib/listElementsInArea';
import type { PointerContext } from '../pointer/types';
import type { DragOperation } from './types';

/**
 * Previews the elements in an area, and adds them to the selection on release.
 * `extendOutline` returns the area's polygon for a new pointer position.
 */
export function createAreaDrag(
  { store, setLiveOverlay }: PointerContext,
  extendOutline: (point: Point) => Point[],
  isInArea: AreaTest,
): DragOperation {
  let outline: Point[] = [];

  return {
    hasAutoPan: true,
    updateDrag({ scene, point }) {
      outline = extendOutline(point);
      const elements = listElementsInArea(scene, outline, isInArea);
      setLiveOverlay({ selectionArea: { outline, elements } });
    },
    commitDrag: ({ scene }) =>
      store.dispatch(
        addToSelection(listElementsInArea(scene, outline, isInArea)),
      ),
  };
}
