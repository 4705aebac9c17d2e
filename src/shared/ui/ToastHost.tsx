import { useEffect, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, {
  type ToastConfig,
  type ToastConfigParams,
} from 'react-native-toast-message';

import { EnterTransition } from './EnterTransition';
import { presentActiveToast, type ToastOptions } from './showToast';
import { useToastOffset } from './toastClearance';
import { ToastView } from './ToastView';

/** Clears the top bar of every screen. */
const TOP_OFFSET = 72;
/** Keeps a toast inside a window that its header nearly fills. */
const MAX_OFFSET_RATIO = 0.7;
const ENTER_OFFSET = -8;
/** The library's slide crosses the top bar, where the toast would take a press. */
const NO_ANIMATION = { type: 'timing', duration: 0 } as const;

const config: ToastConfig = {
  app: ({ isVisible, props }: ToastConfigParams<ToastOptions>) =>
    isVisible && (
      <EnterTransition
        offsetY={ENTER_OFFSET}
        style={{ maxWidth: '100%', pointerEvents: 'box-none' }}
      >
        <ToastView {...props} />
      </EnterTransition>
    ),
};

const hostStack: ((isActive: boolean) => void)[] = [];

/**
 * In a browser an overlay traps the focus, so it mounts a host of its own. Only
 * the most recently mounted host renders, and it takes over the visible toast.
 */
export function ToastHost() {
  const { top } = useSafeAreaInsets();
  const topOffset = Math.min(
    useToastOffset(top + TOP_OFFSET),
    useWindowDimensions().height * MAX_OFFSET_RATIO,
  );
  const [isActive, setIsActive] = useState(false);

  useEffect(() => {
    hostStack.at(-1)?.(false);
    hostStack.push(setIsActive);
    setIsActive(true);
    return () => {
      hostStack.splice(hostStack.indexOf(setIsActive), 1);
      hostStack.at(-1)?.(true);
    };
  }, []);

  // The library reads `topOffset` only when it shows a toast.
  useEffect(() => {
    if (isActive) {
      presentActiveToast();
    }
  }, [isActive, topOffset]);

  return (
    isActive && (
      <Toast
        type="app"
        config={config}
        topOffset={topOffset}
        swipeable={false}
        animationConfig={NO_ANIMATION}
      />
    )
  );
}
