/** Gesture Handler reports no timestamp, so this is the time of handling. */
export function getEventTime(): number {
  return Date.now();
}
