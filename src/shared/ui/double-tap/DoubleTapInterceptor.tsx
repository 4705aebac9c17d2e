import { useEffect, useRef, useSyncExternalStore } from 'react';
import { Pressable, type ViewStyle } from 'react-native';

import {
  DOUBLE_TAP_DISTANCE,
  DOUBLE_TAP_TIMEOUT_MS,
} from '@shared/config/doubleTap';

import { getLastPress, setLastPress, subscribeToLastPress } from './lastPress';
import type { TouchSource } from './types';

const preventFocusProps = {
  onMouseDown: (event: { preventDefault: () => void }) =>
    event.preventDefault(),
};

/** The interceptor ends at `bounds`, so that it covers no adjacent control. */
function computeInterceptorStyle({ x, y, bounds }: TouchSource): ViewStyle {
  const left = Math.max(x - DOUBLE_TAP_DISTANCE, bounds?.left ?? -Infinity);
  const top = Math.max(y - DOUBLE_TAP_DISTANCE, bounds?.top ?? -Infinity);
  return {
    position: 'absolute',
    left,
    top,
    width: Math.min(x + DOUBLE_TAP_DISTANCE, bounds?.right ?? Infinity) - left,
    height: Math.min(y + DOUBLE_TAP_DISTANCE, bounds?.bottom ?? Infinity) - top,
  };
}

/**
 * Covers the position of the last tap on a control while a second tap can
 * follow, whatever is displayed there by then. It outlasts the timeout while it
 * is touched, because unmounting the responder would cancel that tap.
 */
export function DoubleTapInterceptor() {
  const press = useSyncExternalStore(subscribeToLastPress, getLastPress);
  const phase = useRef<'idle' | 'touched' | 'expired'>('idle');

  useEffect(() => {
    if (press?.source.kind === 'touch') {
      phase.current = 'idle';
      const timeout = setTimeout(() => {
        if (phase.current === 'idle') {
          setLastPress(null);
        }
        phase.current = 'expired';
      }, DOUBLE_TAP_TIMEOUT_MS);
      return () => clearTimeout(timeout);
    }
  }, [press]);

  const handleTouchEnd = () => {
    if (phase.current === 'expired' && getLastPress() === press) {
      setLastPress(null);
    }
    phase.current = 'idle';
  };

  return (
    press?.source.kind === 'touch' && (
      <Pressable
        aria-hidden
        tabIndex={-1}
        testID="double-tap-interceptor"
        style={computeInterceptorStyle(press.source)}
        onPress={press.handleSecondTap}
        onTouchStart={() => (phase.current = 'touched')}
        onTouchEnd={handleTouchEnd}
        onTouchCancel={handleTouchEnd}
        {...preventFocusProps}
      />
    )
  );
}
