import type { AppStore, RootState } from './types';

type CleanUp = () => void;

/**
 * Runs `effect` with the selected value, now and after each change of it. As
 * with `useEffect`, the function that it returns runs before the next call.
 * `effect` may dispatch: a change that it causes is handled after it returns.
 */
export function watchSelector<Value>(
  store: AppStore,
  selectValue: (state: RootState) => Value,
  effect: (value: Value) => CleanUp | void,
): CleanUp {
  let value = selectValue(store.getState());
  let cleanUp = effect(value);
  let isRunning = false;

  function handleChange() {
    while (!isRunning && selectValue(store.getState()) !== value) {
      isRunning = true;
      try {
        cleanUp?.();
        value = selectValue(store.getState());
        cleanUp = effect(value);
      } finally {
        isRunning = false;
      }
    }
  }

  const unsubscribe = store.subscribe(handleChange);
  handleChange();

  return () => {
    unsubscribe();
    cleanUp?.();
  };
}
