export const DOUBLE_TAP_TIMEOUT_MS = 450;
/** The maximum distance between the two taps, in points. */
export const DOUBLE_TAP_DISTANCE = 24;
