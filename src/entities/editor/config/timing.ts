export const DOUBLE_TAP_TIMEOUT_MS = 450;
