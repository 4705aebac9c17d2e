import { findViewAtPoint, measureView } from '../views/viewGeometry';
import { listAncestors } from '../views/viewKinds';

const GESTURE_EVENT_TYPES = { Start: 1, Move: 2, End: 3 };

/** Puts a finger down at `startPoint`, for React's responders and Gesture Handler. */
export function startTouch({ getRootView, emitEvent }, startPoint) {
  const view = findViewAtPoint(getRootView(), startPoint);
  const detector = listAncestors(view).find(({ props }) => props.handlerTags);
  let point = startPoint;

  const emitTouch = phase => {
    const { x, y } = point;
    const origin = measureView(view);
    const touch = {
      identifier: 0,
      target: view.tag,
      timestamp: performance.now(),
      pageX: x,
      pageY: y,
      locationX: x - origin.x,
      locationY: y - origin.y,
    };
    const touches = phase === 'End' ? [] : [touch];
    emitEvent(view, `topTouch${phase}`, {
      ...touch,
      touches,
      changedTouches: [touch],
    });
    for (const handlerTag of detector?.props.handlerTags ?? []) {
      const rect = measureView(detector.children[0]);
      const pointer = { x: x - rect.x, y: y - rect.y };
      const changedTouches = [
        { id: 0, ...pointer, absoluteX: x, absoluteY: y },
      ];
      emitEvent(detector, 'topGestureHandlerTouchEvent', {
        handlerTag,
        eventType: GESTURE_EVENT_TYPES[phase],
        pointerType: 0,
        numberOfTouches: touches.length,
        allTouches: changedTouches,
        changedTouches,
      });
    }
  };

  emitTouch('Start');
  return {
    moveTouch(nextPoint) {
      point = nextPoint;
      emitTouch('Move');
    },
    endTouch: () => emitTouch('End'),
  };
}
