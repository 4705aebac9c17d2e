export const TOUCH_TARGET_SIZE = 44;
export const WIDE_LAYOUT_MIN_WIDTH = 720;
export const CONTENT_MAX_WIDTH = 680;
export const TRANSITION_DURATION_MS = 180;
