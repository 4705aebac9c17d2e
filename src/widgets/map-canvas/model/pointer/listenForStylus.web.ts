import type { GestureTracker } from './createGestureTracker';

const getPosition = ({ clientX, clientY, pressure }: PointerEvent) => ({
  x: clientX,
  y: clientY,
  pressure,
});

/**
 * Passes a stylus to `tracker`, and hides it from Gesture Handler, which cancels
 * every pointer when the browser cancels a palm.
 */
export function listenForStylus(
  surface: HTMLElement,
  tracker: GestureTracker,
  signal: AbortSignal,
): void {
  let activePointerId: number | null = null;
  const options = { signal, capture: true };
  const addListener = (
    type: 'pointermove' | 'pointerup' | 'pointercancel' | 'lostpointercapture',
    listener: (event: PointerEvent) => void,
  ) =>
    surface.addEventListener(
      type,
      event => {
        if (event.pointerId === activePointerId) {
          event.stopPropagation();
          listener(event);
        }
      },
      options,
    );

  surface.addEventListener(
    'pointerdown',
    event => {
      if (event.pointerType === 'pen' && event.button === 0) {
        event.stopPropagation();
        activePointerId = event.pointerId;
        surface.setPointerCapture(event.pointerId);
        tracker.pressStylus(getPosition(event));
      }
    },
    options,
  );
  addListener('pointermove', event => {
    // A stylus reports several samples per frame. Safari has them from version 18.2.
    const samples = (event as Partial<PointerEvent>).getCoalescedEvents?.();
    for (const sample of samples?.length ? samples : [event]) {
      tracker.moveStylus(getPosition(sample));
    }
  });
  addListener('pointerup', event => {
    activePointerId = null;
    tracker.releaseStylus(getPosition(event));
  });
  const cancelStylus = () => {
    activePointerId = null;
    tracker.cancelGesture();
  };
  addListener('pointercancel', cancelStylus);
  addListener('lostpointercapture', cancelStylus);
}
