const STALL_DELAY_MS = 8000;
const INITIAL_TIMEOUT_MS = 20_000;

type StallListener = {
  /** The transfer continues, but the user should know that it is not advancing. */
  onStall: () => void;
  onTimeout: (timeoutMs: number) => void;
};

/**
 * Detects a transfer that makes no progress. Each timeout doubles the next one,
 * so that a large request also completes on a slow network.
 */
export function createStallMonitor({ onStall, onTimeout }: StallListener) {
  let timeoutMs = INITIAL_TIMEOUT_MS;
  let timers: ReturnType<typeof setTimeout>[] = [];

  function handleTimeout(): void {
    const elapsedMs = timeoutMs;
    timeoutMs *= 2;
    onTimeout(elapsedMs);
  }

  return {
    reportProgress(isTransferring: boolean): void {
      timers.forEach(timer => clearTimeout(timer));
      timers = isTransferring
        ? [
            setTimeout(onStall, STALL_DELAY_MS),
            setTimeout(handleTimeout, timeoutMs),
          ]
        : [];
    },
    resetTimeout(): void {
      timeoutMs = INITIAL_TIMEOUT_MS;
    },
  };
}
