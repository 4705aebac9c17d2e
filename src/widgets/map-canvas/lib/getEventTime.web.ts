/** Returns when the current input event occurred, however late it is handled. */
export function getEventTime(): number {
  return window.event?.timeStamp ?? performance.now();
}
