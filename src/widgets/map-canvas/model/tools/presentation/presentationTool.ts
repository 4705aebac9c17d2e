import { subtractPoints } from '@entities/scene/lib/geometry/points';
import { moveSlideIndex } from '@features/present-map/model/presentationSlice';

import type { ToolHandler } from '../types';

/** The part of the width, from the left, in which a tap goes back. */
const PREVIOUS_ZONE_RATIO = 0.25;
/** In screen pixels. A shorter movement is a tap. */
const MIN_SWIPE_DISTANCE = 30;

export const presentationTool: ToolHandler = {
  cursor: 'default',
  dragThreshold: MIN_SWIPE_DISTANCE,
  handleTap({ store, controller }, { input }) {
    const { x, width } = controller.getArea();
    const isPrevious = input.x < x + width * PREVIOUS_ZONE_RATIO;
    store.dispatch(moveSlideIndex(isPrevious ? -1 : 1));
  },
  startDrag: ({ store }, start) => ({
    hasAutoPan: false,
    updateDrag() {},
    commitDrag(end) {
      const { x, y } = subtractPoints(start.input, end.input);
      const distance = Math.abs(x) > Math.abs(y) ? x : y;
      const isSwipe = Math.hypot(x, y) >= MIN_SWIPE_DISTANCE;
      store.dispatch(moveSlideIndex(isSwipe ? Math.sign(distance) : 0));
    },
  }),
  activateElement: () => dispatch => void dispatch(moveSlideIndex(1)),
};
