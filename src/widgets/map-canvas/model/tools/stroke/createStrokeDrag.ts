import { getDistance, ORIGIN } from '@entities/scene/lib/geometry/points';
import { planStroke } from '@features/decorate-node/lib/planStroke';
import {
  encodeStrokePoints,
  type StrokePoint,
} from '@features/decorate-node/lib/strokePoints';
import {
  addStroke,
  type StrokeStyle,
} from '@features/decorate-node/model/strokeThunks';
import type { AppThunk } from '@shared/lib/store/types';

import type { PointerContext, PointerSample } from '../../pointer/types';
import type { DragOperation } from '../types';

/** In screen pixels. Closer samples add noise and no detail. */
const MIN_SAMPLE_DISTANCE = 1.2;
/** The number of points between two searches for the stroke's node. */
const TARGET_UPDATE_INTERVAL = 8;

const readClockTime: AppThunk<number> = (_dispatch, _getState, { services }) =>
  services.clock.getTime();

function getStrokePoint({ point, input }: PointerSample): StrokePoint {
  return { ...point, pressure: input.pressure };
}

export function createStrokeDrag(
  { store, controller, setLiveOverlay, setLiveStroke }: PointerContext,
  style: StrokeStyle,
  startSample: PointerSample,
): DragOperation {
  const { strokeTool } = style;
  const startTime = store.dispatch(readClockTime);
  const start = getStrokePoint(startSample);
  const points = [start];

  return {
    hasAutoPan: false,
    updateDrag(sample) {
      const distance = getDistance(sample.point, points.at(-1) ?? start);
      if (distance * controller.getViewport().zoom < MIN_SAMPLE_DISTANCE) {
        return;
      }
      points.push(getStrokePoint(sample));
      setLiveStroke({
        ...style,
        ...encodeStrokePoints(points, ORIGIN, strokeTool),
      });
      if (points.length % TARGET_UPDATE_INTERVAL === 2) {
        const { node } = planStroke(
          sample.scene,
          { strokeTool, points },
          startTime,
        );
        setLiveOverlay({ targetNodeId: node.id });
      }
    },
    commitDrag({ scene }) {
      // A dot has the nominal width: a stylus reports almost no pressure on contact.
      const dot = [startSample.point, startSample.point];
      store.dispatch(
        addStroke(scene, points.length > 1 ? points : dot, style, startTime),
      );
    },
  };
}
