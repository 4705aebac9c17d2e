function preventDefault(event: Event): void {
  if (event.cancelable) {
    event.preventDefault();
  }
}

/**
 * Props for a view that receives gestures. Suppresses the browser's own
 * touch gestures: its click would hit a control that the tap opened, and its
 * fling would discard the next tap.
 */
export const gestureTargetProps: object = {
  ref: (element: HTMLElement | null) =>
    element?.addEventListener('touchstart', preventDefault, { passive: false }),
};
