/** Gesture Handler reports no timestamp, so this is when the UI thread handles the event. */
export function getEventTime(): number {
  'worklet';
  return Date.now();
}
