export const MAX_RETRY_DELAY_MS = 60_000;
/** A listener keeps each record that its query matches, and slows down with their number. */
export const MAX_LISTENER_RECORD_COUNT = 200;
