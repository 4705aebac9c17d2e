import { NavigationContainerRefContext } from '@react-navigation/native';
import { use, useLayoutEffect, useRef } from 'react';
import type { GestureResponderEvent } from 'react-native';

import { getPressSource } from './getPressSource';
import { getLastPress, setLastPress } from './lastPress';
import { countOverlays } from './overlayCount';
import type { PressSource } from './types';

type Options = {
  onPress?: () => void;
  /** A control whose label changes counts as replaced. */
  label?: string;
  isDisabled?: boolean;
  /** See `TouchableProps`. */
  isRepeatable?: boolean;
};

/**
 * Returns a press handler that gives the second tap of a double tap to the
 * control that received the first, and never to one that has taken its position.
 */
export function useGuardedPress(options: Options) {
  const navigation = use(NavigationContainerRefContext);
  const mountedOptions = useRef<Options>(null);
  useLayoutEffect(() => {
    mountedOptions.current = options;
    return () => void (mountedOptions.current = null);
  });

  const performPress = (source: PressSource) => {
    const overlayCount = countOverlays();
    const routeKey = navigation?.getCurrentRoute()?.key;
    const isStillPressable = () =>
      mountedOptions.current !== null &&
      mountedOptions.current.label === options.label &&
      !mountedOptions.current.isDisabled &&
      navigation?.getCurrentRoute()?.key === routeKey &&
      countOverlays() === overlayCount;
    setLastPress({
      source,
      handleSecondTap() {
        if (options.isRepeatable ?? isStillPressable()) {
          performPress(source);
        }
      },
    });
    (mountedOptions.current ?? options).onPress?.();
  };

  return (event?: GestureResponderEvent) => {
    const source = getPressSource(event);
    // `DoubleTapInterceptor` receives the second tap of a finger. A browser goes on
    // counting a run of clicks, and those after the second are deliberate.
    if (source.kind === 'mouse' && source.clickCount === 2) {
      getLastPress()?.handleSecondTap();
    } else {
      performPress(source);
    }
  };
}
