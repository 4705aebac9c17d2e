import { ORIGIN, subtractPoints } from '@entities/scene/lib/geometry/points';
import type { Point } from '@entities/scene/lib/geometry/types';

import {
  appendSample,
  estimateVelocity,
  type TimedPoint,
} from '../../lib/estimateVelocity';
import type { GestureTracker } from './createGestureTracker';

/**
 * Passes the pointers of `surface` to `tracker`. Gesture Handler is not used,
 * because it cancels a stylus with the palm, and drops coalesced samples.
 */
export function listenForPointers(
  surface: HTMLElement,
  tracker: GestureTracker,
  signal: AbortSignal,
): void {
  /** The recent positions of each pointer that is down. */
  const samplesById = new Map<number, TimedPoint[]>();
  let origin: Point = ORIGIN;
  const options = { signal, capture: true };

  const measureOrigin = () => {
    origin = surface.getBoundingClientRect();
  };
  const getPoint = ({ clientX, clientY }: MouseEvent) =>
    subtractPoints({ x: clientX, y: clientY }, origin);
  const getPointer = (event: PointerEvent) => ({
    ...getPoint(event),
    id: event.pointerId,
  });
  const getStylusPosition = (event: PointerEvent) => ({
    ...getPoint(event),
    pressure: event.pressure,
  });
  const isStylus = (event: PointerEvent) => event.pointerType === 'pen';

  const handleDown = (event: PointerEvent) => {
    if (event.button !== 0) {
      return;
    }
    measureOrigin();
    samplesById.set(event.pointerId, []);
    (event.target as Element).setPointerCapture(event.pointerId);
    tracker.setModifierKeys({
      hasShift: event.shiftKey,
      hasMod: event.ctrlKey || event.metaKey,
    });
    if (isStylus(event)) {
      tracker.pressStylus(getStylusPosition(event));
      return;
    }
    if (event.isPrimary) {
      tracker.cancelPointers();
    }
    tracker.pressPointer(getPointer(event), event.pointerType !== 'mouse');
  };
  const handleMove = (event: PointerEvent, samples: TimedPoint[]) => {
    // An event can stand for several samples. Safari has them from version 18.2.
    const coalesced = (event as Partial<PointerEvent>).getCoalescedEvents?.();
    const moves = coalesced?.length ? coalesced : [event];
    if (isStylus(event)) {
      moves.forEach(move => tracker.moveStylus(getStylusPosition(move)));
      return;
    }
    samplesById.set(
      event.pointerId,
      moves
        .map(move => ({ ...getPoint(move), time: move.timeStamp }))
        .reduce(appendSample, samples),
    );
    tracker.movePointer(getPointer(event));
  };
  const handleUp = (event: PointerEvent, samples: TimedPoint[]) => {
    samplesById.delete(event.pointerId);
    if (isStylus(event)) {
      tracker.releaseStylus(getPoint(event));
    } else {
      tracker.releasePointer(getPointer(event));
      tracker.continuePan(estimateVelocity(samples, event.timeStamp));
    }
  };
  const handleCancel = (event: PointerEvent) => {
    samplesById.delete(event.pointerId);
    if (isStylus(event)) {
      tracker.cancelGesture();
    } else {
      tracker.cancelPointers();
    }
  };

  // The window still receives a pointer whose capturing element was unmounted.
  for (const [type, handleEvent] of [
    ['pointermove', handleMove],
    ['pointerup', handleUp],
    ['pointercancel', handleCancel],
  ] as const) {
    window.addEventListener(
      type,
      event => {
        const samples = samplesById.get(event.pointerId);
        if (samples) {
          handleEvent(event, samples);
        }
      },
      options,
    );
  }
  surface.addEventListener('pointerdown', handleDown, options);
  surface.addEventListener(
    'lostpointercapture',
    event => samplesById.has(event.pointerId) && handleCancel(event),
    options,
  );
  surface.addEventListener('pointerenter', measureOrigin, { signal });
  surface.addEventListener(
    'pointermove',
    event => event.buttons === 0 && tracker.hoverPointer(getPoint(event)),
    options,
  );
  surface.addEventListener('pointerleave', () => tracker.hoverPointer(null), {
    signal,
  });
  surface.addEventListener(
    'contextmenu',
    event => {
      event.preventDefault();
      measureOrigin();
      tracker.openContextMenu(getPoint(event));
    },
    options,
  );
}
