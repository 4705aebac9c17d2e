import { configureStore } from '@reduxjs/toolkit';

import { watchSelector } from './watchSelector';

function watchValue(onValue = () => {}) {
  const store = configureStore({
    reducer: (state = 0, action) => action.value ?? state,
  });
  const setValue = value => store.dispatch({ type: 'setValue', value });
  const calls = [];
  const stopWatching = watchSelector(
    store,
    state => state,
    value => {
      calls.push(`start ${value}`);
      onValue(value, setValue);
      return () => calls.push(`stop ${value}`);
    },
  );
  return { calls, setValue, stopWatching };
}

it('runs the effect once per value, and cleans up before the next', () => {
  const { calls, setValue, stopWatching } = watchValue();
  setValue(1);
  setValue(1);
  stopWatching();
  setValue(2);

  expect(calls).toEqual(['start 0', 'stop 0', 'start 1', 'stop 1']);
});

it('cleans up an effect that changes the value itself', () => {
  const { calls } = watchValue(
    (value, setValue) => value < 2 && setValue(value + 1),
  );

  expect(calls).toEqual(['start 0', 'stop 0', 'start 1', 'stop 1', 'start 2']);
});
