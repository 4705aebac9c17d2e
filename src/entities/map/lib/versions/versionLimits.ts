export const VERSION_INTERVAL_MS = 10 * 60_000;
export const VERSION_RETENTION_DAYS = 90;

// In stored characters, with the photos that only versions need.
export const MAP_VERSION_BUDGET = 30_000_000;
export const DEVICE_VERSION_BUDGET = 200_000_000;
