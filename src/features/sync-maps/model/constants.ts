export const MAX_RETRY_DELAY_MS = 60_000;
