import { configureStore } from '@reduxjs/toolkit';
import { act, renderHook } from '@testing-library/react-native';
import { Provider } from 'react-redux';

import { useSelectorAfterPaint } from './useSelectorAfterPaint';

jest.useFakeTimers();

const selectValue = count => ({ count });

function renderSelector() {
  const store = configureStore({
    reducer: (count = 0, action) => action.count ?? count,
  });
  const { result } = renderHook(() => useSelectorAfterPaint(selectValue), {
    wrapper: ({ children }) => <Provider store={store}>{children}</Provider>,
  });
  const setCount = count => act(() => store.dispatch({ type: 'set', count }));
  return { result, setCount };
}

const advanceFrame = () => act(() => jest.advanceTimersByTime(20));

describe('useSelectorAfterPaint', () => {
  it('renders the latest value after the next frame', () => {
    const { result, setCount } = renderSelector();
    setCount(1);
    setCount(2);
    expect(result.current).toEqual({ count: 0 });

    advanceFrame();

    expect(result.current).toEqual({ count: 2 });
  });

  it('ignores a change that is reverted within the frame', () => {
    const { result, setCount } = renderSelector();
    const initialValue = result.current;
    setCount(1);
    setCount(0);
    advanceFrame();
    expect(result.current).toBe(initialValue);
  });
});
