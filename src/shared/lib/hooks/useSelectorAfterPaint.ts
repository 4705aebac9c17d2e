import { startTransition, useEffect, useState } from 'react';
import { shallowEqual } from 'react-redux';

import { useAppStore } from '@shared/lib/store/hooks';
import type { RootState } from '@shared/lib/store/types';

/**
 * Like `useAppSelector` with `shallowEqual`, but renders after the next frame,
 * which it therefore never delays. `selectValue` must keep its identity.
 */
export function useSelectorAfterPaint<Value>(
  selectValue: (state: RootState) => Value,
): Value {
  const store = useAppStore();
  const [value, setValue] = useState(() => selectValue(store.getState()));

  useEffect(() => {
    let frameId: number | undefined;
    const isStale = () => !shallowEqual(value, selectValue(store.getState()));
    const updateValue = () => {
      frameId = undefined;
      if (isStale()) {
        startTransition(() => setValue(selectValue(store.getState())));
      }
    };
    const scheduleUpdate = () => {
      if (isStale()) {
        frameId ??= requestAnimationFrame(updateValue);
      }
    };
    scheduleUpdate();
    const unsubscribe = store.subscribe(scheduleUpdate);
    return () => {
      unsubscribe();
      cancelAnimationFrame(frameId ?? 0);
    };
  }, [store, selectValue, value]);

  return value;
}
