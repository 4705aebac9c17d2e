/** Settles as `startRequest` does, or rejects as soon as `signal` is aborted. */
export function rejectOnAbort<Result>(
  signal: AbortSignal | undefined,
  startRequest: () => Promise<Result>,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const handleAbort = () => reject(new Error('signal was aborted'));
    if (signal?.aborted) {
      return handleAbort();
    }
    signal?.addEventListener('abort', handleAbort);
    startRequest().then(resolve, reject);
  });
}
