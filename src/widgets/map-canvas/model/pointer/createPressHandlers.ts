import { editorActions } from '@entities/editor/model/editorSlice';
import { getDistance } from '@entities/scene/lib/geometry/points';
import {
  DOUBLE_TAP_DISTANCE,
  DOUBLE_TAP_TIMEOUT_MS,
} from '@shared/config/doubleTap';

import { selectToolHandler } from '../tools/selectToolHandler';
import { samplePointer } from './samplePointer';
import type { PointerContext, PointerInput } from './types';

/** Passes the pointers that do not drag to the tool: taps, long presses and hovering. */
export function createPressHandlers(context: PointerContext) {
  const { store, setLiveOverlay } = context;
  const getHandler = () => selectToolHandler(store.getState());
  let previousTap: { input: PointerInput; time: number } | null = null;

  const handlePress = (input: PointerInput) => {
    const sample = samplePointer(context, input);
    return Boolean(sample && getHandler().handlePress?.(context, sample));
  };

  return {
    handlePress,
    handleTap(input: PointerInput, time: number) {
      const sample = samplePointer(context, input);
      const { handleTap, handleDoubleTap } = getHandler();
      const isDoubleTap =
        handleDoubleTap &&
        previousTap !== null &&
        time - previousTap.time < DOUBLE_TAP_TIMEOUT_MS &&
        getDistance(input, previousTap.input) < DOUBLE_TAP_DISTANCE;
      previousTap = handleDoubleTap && !isDoubleTap ? { input, time } : null;
      setLiveOverlay({});
      if (sample) {
        (isDoubleTap ? handleDoubleTap : handleTap)(context, sample);
      }
    },
    openContextMenu(input: PointerInput) {
      if (handlePress(input)) {
        store.dispatch(
          editorActions.openDialog({
            kind: 'menu',
            menuId: 'selection',
            anchor: { x: input.x, y: input.y },
          }),
        );
      }
    },
    handleHover(input: PointerInput | null) {
      const sample = input && samplePointer(context, input);
      setLiveOverlay(
        (sample && getHandler().getHoverOverlay?.(store.getState(), sample)) ??
          {},
      );
    },
  };
}
