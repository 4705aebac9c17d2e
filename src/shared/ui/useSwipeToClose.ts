import { useEvent } from '@tamagui/core';
import { useMemo, useState } from 'react';
import { Animated, PanResponder } from 'react-native';

const START_DISTANCE = 6;
const CLOSE_DISTANCE = 72;

/** `translateY` follows a downward drag on the view that has `panHandlers`. */
export function useSwipeToClose(onClose: () => void) {
  const [translateY] = useState(() => new Animated.Value(0));
  const closeSheet = useEvent(onClose);

  const { panHandlers } = useMemo(
    () =>
      PanResponder.create({
        onStartShouldSetPanResponder: () => true,
        onPanResponderMove: (_event, { dy }) =>
          translateY.setValue(Math.max(0, dy - START_DISTANCE)),
        onPanResponderRelease: (_event, { dy }) => {
          if (dy > CLOSE_DISTANCE) {
            closeSheet();
          }
          translateY.setValue(0);
        },
        onPanResponderTerminate: () => translateY.setValue(0),
      }),
    [closeSheet, translateY],
  );

  return { panHandlers, translateY };
}
