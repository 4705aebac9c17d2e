import { useEffect, useState } from 'react';

/** Runs the memoized `load`. The previous value stays until the next one resolves. */
export function useAsyncResult<Value>(
  load: (signal: AbortSignal) => Promise<Value>,
) {
  const [result, setResult] = useState<{ value?: Value; hasFailed?: boolean }>(
    {},
  );

  useEffect(() => {
    const controller = new AbortController();
    const { signal } = controller;
    load(signal).then(
      value => signal.aborted || setResult({ value }),
      () => signal.aborted || setResult({ hasFailed: true }),
    );
    return () => controller.abort();
  }, [load]);

  return result;
}
