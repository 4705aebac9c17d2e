import { findViewAtPoint, measureView } from '../views/viewGeometry';
import { listAncestors } from '../views/viewKinds';

// The enumerations of Gesture Handler.
const EVENT_TYPES = { Start: 1, Move: 2, End: 3 };
const STATES = { undetermined: 0, began: 2, active: 4, end: 5 };

/** Sends an event to the thread that each handler of `detector` is configured for. */
function emitGestureEvent(device, detector, suffix, payload) {
  const { viewTree, emitWorkletEvent } = device.appProcess;
  for (const handlerTag of detector?.props.handlerTags ?? []) {
    const event = { handlerTag, ...payload };
    if (device.gestureConfigs.get(handlerTag)?.dispatchesReanimatedEvents) {
      const eventName = `onGestureHandlerReanimated${suffix}`;
      emitWorkletEvent(eventName, event, detector.tag);
    } else {
      viewTree.emitEvent(detector, `topGestureHandler${suffix}`, event);
    }
  }
}

/**
 * Puts a finger down at `startPoint`, for React's responders and a pan gesture.
 * It is a stylus if `startPoint` has `pressure`, and joins the touches that are down.
 */
export function startTouch(device, startPoint) {
  const { viewTree, touchSequence: sequence } = device.appProcess;
  const view = findViewAtPoint(viewTree.getRootView(), startPoint);
  const detector = listAncestors(view).find(({ props }) => props.handlerTags);
  const id = Math.max(-1, ...sequence.touchesById.keys()) + 1;
  let point = startPoint;

  const emitTouch = phase => {
    const { x, y } = point;
    const origin = measureView(view);
    const touch = {
      identifier: id,
      target: view.tag,
      timestamp: performance.now(),
      pageX: x,
      pageY: y,
      locationX: x - origin.x,
      locationY: y - origin.y,
    };
    sequence.touchesById.set(id, touch);
    if (phase === 'End') {
      sequence.touchesById.delete(id);
    }
    const touches = [...sequence.touchesById.values()];
    viewTree.emitEvent(view, `topTouch${phase}`, {
      ...touch,
      touches,
      changedTouches: [touch],
    });
    const rect = measureView(detector?.children[0] ?? view);
    const convertTouch = ({ identifier, pageX, pageY }) => ({
      id: identifier,
      x: pageX - rect.x,
      y: pageY - rect.y,
      absoluteX: pageX,
      absoluteY: pageY,
    });
    emitGestureEvent(device, detector, 'TouchEvent', {
      eventType: EVENT_TYPES[phase],
      pointerType: 0,
      numberOfTouches: touches.length,
      allTouches: touches.map(convertTouch),
      changedTouches: [convertTouch(touch)],
    });
  };
  const getHandlerData = (velocity = { x: 0, y: 0 }) => ({
    velocityX: velocity.x,
    velocityY: velocity.y,
    stylusData: point.pressure && { pressure: point.pressure },
  });
  const changeState = (state, velocity) => {
    emitGestureEvent(device, detector, 'StateChange', {
      oldState: sequence.state,
      state,
      handlerData: getHandlerData(velocity),
    });
    sequence.state = state;
  };

  emitTouch('Start');
  if (sequence.touchesById.size === 1) {
    sequence.state = STATES.undetermined;
    changeState(STATES.began);
  }
  return {
    moveTouch(nextPoint) {
      point = nextPoint;
      emitTouch('Move');
      if (sequence.state === STATES.began) {
        changeState(STATES.active);
      }
      emitGestureEvent(device, detector, 'Event', {
        state: STATES.active,
        handlerData: getHandlerData(),
      });
    },
    /** `velocity` is in pixels per second. */
    endTouch(velocity) {
      emitTouch('End');
      if (sequence.touchesById.size === 0) {
        changeState(STATES.end, velocity);
      }
    },
  };
}
