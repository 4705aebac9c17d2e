const INITIAL_DELAY_MS = 1000;

export type RetryTimer = {
  /** Schedules the retry unless one is scheduled. Each delay doubles the last. */
  schedule: () => void;
  cancel: () => void;
  /** Cancels the retry and returns to the initial delay. */
  reset: () => void;
  isScheduled: () => boolean;
};

/** Exponential backoff with jitter. */
export function createRetryTimer(
  onRetry: () => void,
  maxDelayMs: number,
): RetryTimer {
  let delayMs = INITIAL_DELAY_MS;
  let timeout: ReturnType<typeof setTimeout> | undefined;

  const cancel = () => {
    clearTimeout(timeout);
    timeout = undefined;
  };
  return {
    schedule() {
      if (timeout === undefined) {
        timeout = setTimeout(
          () => {
            cancel();
            onRetry();
          },
          delayMs * (1 - Math.random() / 4),
        );
        delayMs = Math.min(delayMs * 2, maxDelayMs);
      }
    },
    cancel,
    reset() {
      cancel();
      delayMs = INITIAL_DELAY_MS;
    },
    isScheduled: () => timeout !== undefined,
  };
}
