import { eraseStrokes } from '@features/decorate-node/model/strokeThunks';
import { createId } from '@shared/lib/createId';

import type { PointerContext, PointerSample } from '../../pointer/types';
import type { DragOperation, ToolHandler } from '../types';

function createEraserDrag(
  { store }: PointerContext,
  { point: initialPoint }: PointerSample,
): DragOperation {
  const historyKey = createId();
  let start = initialPoint;
  const eraseToPoint = ({ scene, point, tolerance }: PointerSample) => {
    store.dispatch(
      eraseStrokes(scene, { start, end: point, radius: tolerance }, historyKey),
    );
    start = point;
  };

  return {
    hasAutoPan: false,
    updateDrag: eraseToPoint,
    commitDrag: eraseToPoint,
  };
}

export const eraserTool: ToolHandler = {
  cursor: 'crosshair',
  dragThreshold: 2,
  hasPalmRejection: true,
  startDrag: createEraserDrag,
  handleTap: (context, sample) =>
    createEraserDrag(context, sample).commitDrag(sample),
};
