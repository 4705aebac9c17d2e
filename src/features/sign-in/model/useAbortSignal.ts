import { useEffect, useRef } from 'react';

/** Manages one request's signal at a time, and aborts it on unmount. */
export function useAbortSignal() {
  const controllerRef = useRef<AbortController>(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  return {
    createSignal: () => (controllerRef.current = new AbortController()).signal,
    abortSignal: () => controllerRef.current?.abort(),
  };
}
