import type { MapCommand } from '@entities/map/model/commands/types';
import { executeCommand } from '@entities/map/model/executeCommand';
import { previewCommand } from '@entities/map/model/previewCommand';
import {
  convertToDegrees,
  getDistance,
  subtractPoints,
} from '@entities/scene/lib/geometry/points';
import type { Point } from '@entities/scene/lib/geometry/types';
import {
  rotateSticker,
  scaleSticker,
} from '@features/decorate-node/lib/transformSticker';
import { translateImageCorner } from '@features/edit-image/lib/imageCommands';
import { translateBend } from '@features/link-nodes/lib/bendRelation';

import type { PointerContext, PointerSample } from '../../pointer/types';
import type { DragOperation } from '../types';
import { createRelationEndDrag } from './createRelationEndDrag';
import { findHandleAt } from './findHandleAt';

/** Shows the result of the command during the drag, and executes it once at the end. */
function createCommandDrag(
  { store, setPreviewTree }: PointerContext,
  createCommand: (point: Point) => MapCommand,
): DragOperation {
  return {
    hasAutoPan: false,
    updateDrag: ({ point }) =>
      setPreviewTree(store.dispatch(previewCommand(createCommand(point)))),
    commitDrag: ({ point }) =>
      void store.dispatch(executeCommand(createCommand(point))),
  };
}

function getAngleDegrees(center: Point, { x, y }: Point): number {
  return convertToDegrees(Math.atan2(y - center.y, x - center.x));
}

/** Returns `null` unless the pointer is on a handle of the selected element. */
export function startHandleDrag(
  context: PointerContext,
  sample: PointerSample,
): DragOperation | null {
  const { scene, point: start } = sample;
  const handle = findHandleAt(context, sample);
  switch (handle?.kind) {
    case undefined:
      return null;
    case 'resize': {
      const { record, position, bounds } = handle.sticker;
      const cornerDistance = getDistance(position, bounds);
      return createCommandDrag(context, point => {
        const growth =
          getDistance(position, point) - getDistance(position, start);
        return scaleSticker(record, 1 + growth / cornerDistance);
      });
    }
    case 'resizeImage':
      return createCommandDrag(context, point =>
        translateImageCorner(handle, subtractPoints(point, start)),
      );
    case 'rotate': {
      const { record, position } = handle.sticker;
      return createCommandDrag(context, point =>
        rotateSticker(
          record,
          getAngleDegrees(position, point) - getAngleDegrees(position, start),
        ),
      );
    }
    case 'bend':
      return createCommandDrag(context, point =>
        translateBend(scene, handle.relation, subtractPoints(point, start)),
      );
    case 'from':
    case 'to':
      return createRelationEndDrag(
        context,
        handle.relation.record,
        handle.kind,
      );
  }
}
