import { useCallback } from 'react';
import {
  type SharedValue,
  useAnimatedReaction,
  useSharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { drawShapes } from '../lib/renderers/skia/drawShapes';
import { EMPTY_PICTURE } from '../lib/renderers/skia/emptyPicture';
import { recordPicture } from '../lib/renderers/skia/recordPicture';
import { createLiveStrokeDrawable } from '../lib/shapes/drawables/createLiveStrokeDrawable';
import type { LiveStroke } from '../lib/shapes/overlayTypes';

/** Bypasses the painter, whose cache would fill with the stroke's prefixes. */
function recordStroke(stroke: LiveStroke) {
  const { bounds, createShapes } = createLiveStrokeDrawable(stroke);
  return recordPicture(bounds, canvas =>
    drawShapes(canvas, Object.values(createShapes()).flat()),
  );
}

/** Records the stroke being drawn, with the shapes that it has once stored. */
export function useLiveStrokePicture(
  liveStroke: SharedValue<LiveStroke | null>,
) {
  const picture = useSharedValue(EMPTY_PICTURE);
  const updatePicture = useCallback(
    (stroke: LiveStroke | null) =>
      picture.set(stroke?.points.length ? recordStroke(stroke) : EMPTY_PICTURE),
    [picture],
  );

  useAnimatedReaction(
    () => liveStroke.get(),
    stroke => scheduleOnRN(updatePicture, stroke),
  );
  return picture;
}
