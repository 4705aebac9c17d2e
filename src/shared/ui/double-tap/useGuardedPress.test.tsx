import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { Pressable } from 'react-native';

import { DOUBLE_TAP_TIMEOUT_MS } from '@shared/config/doubleTap';

import { DoubleTapInterceptor } from './DoubleTapInterceptor';
import * as pressSources from './getPressSource';
import { useGuardedPress } from './useGuardedPress';

/** A tap 6 points from the right edge of its control. */
const TOUCH_EVENT = {
  nativeEvent: { pageX: 100, pageY: 700 },
  currentTarget: { measure: callback => callback(0, 0, 44, 64, 62, 668) },
};

const queryInterceptor = () =>
  screen.queryByTestId('double-tap-interceptor', {
    includeHiddenElements: true,
  });

function Control(options) {
  return <Pressable role="button" onPress={useGuardedPress(options)} />;
}

function Screen({ onPress, isRepeatable, propsAfterPress }) {
  const [{ key, ...props }, setProps] = useState({});
  const handlePress = () => {
    onPress();
    setProps(propsAfterPress);
  };
  return (
    <>
      <Control
        key={key}
        {...props}
        isRepeatable={isRepeatable}
        onPress={handlePress}
      />
      <DoubleTapInterceptor />
    </>
  );
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it.each([
  ['stays', {}, undefined, 2],
  ['is replaced', { key: 'next' }, undefined, 1],
  ['is relabelled', { label: 'Cancel' }, undefined, 1],
  ['is disabled', { isDisabled: true }, undefined, 1],
  ['is replaced but repeatable', { key: 'next' }, true, 2],
  ['stays but is not repeatable', {}, false, 1],
])(
  'handles a double tap on a control that %s',
  async (_description, propsAfterPress, isRepeatable, expectedCount) => {
    const onPress = jest.fn();
    await render(<Screen {...{ onPress, isRepeatable, propsAfterPress }} />);

    await fireEvent.press(screen.getByRole('button'), TOUCH_EVENT);
    expect(queryInterceptor()).toHaveStyle({
      left: 76,
      top: 676,
      width: 30,
      height: 48,
    });
    await fireEvent.press(queryInterceptor(), TOUCH_EVENT);
    expect(onPress).toHaveBeenCalledTimes(expectedCount);

    await act(() => jest.advanceTimersByTime(DOUBLE_TAP_TIMEOUT_MS));
    expect(queryInterceptor()).toBeNull();
  },
);

it.each(['touchEnd', 'touchCancel'])(
  'keeps a touched interceptor past the timeout, until %s',
  async eventName => {
    await render(<Screen onPress={jest.fn()} propsAfterPress={{}} />);
    await fireEvent.press(screen.getByRole('button'), TOUCH_EVENT);

    await fireEvent(queryInterceptor(), 'touchStart');
    await act(() => jest.advanceTimersByTime(DOUBLE_TAP_TIMEOUT_MS));
    expect(queryInterceptor()).not.toBeNull();

    await fireEvent(queryInterceptor(), eventName);
    expect(queryInterceptor()).toBeNull();
  },
);

it('ignores only the second of a run of clicks on a control that is not repeatable', async () => {
  const onPress = jest.fn();
  const getPressSource = jest.spyOn(pressSources, 'getPressSource');
  await render(<Control isRepeatable={false} onPress={onPress} />);

  for (const clickCount of [1, 2, 3, 4]) {
    getPressSource.mockReturnValueOnce({ kind: 'mouse', clickCount });
    await fireEvent.press(screen.getByRole('button'));
  }

  expect(onPress).toHaveBeenCalledTimes(3);
});
