let overlayCount = 0;

export const countOverlays = () => overlayCount;

/** Counts a visible overlay until the returned function is called. */
export function registerOverlay(): () => void {
  overlayCount++;
  return () => void overlayCount--;
}
