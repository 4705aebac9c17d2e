import { useEffect, useState } from 'react';

/** Runs the memoized `load`. The previous value stays until the next one resolves. */
export function useAsyncResult<Value>(load: () => Promise<Value>) {
  const [result, setResult] = useState<{ value?: Value; hasFailed?: boolean }>(
    {},
  );

  useEffect(() => {
    let isCurrent = true;
    load().then(
      value => isCurrent && setResult({ value }),
      () => isCurrent && setResult({ hasFailed: true }),
    );
    return () => {
      isCurrent = false;
    };
  }, [load]);

  return result;
}
