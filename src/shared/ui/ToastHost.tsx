import { useEffect, useState } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, {
  type ToastConfig,
  type ToastConfigParams,
} from 'react-native-toast-message';

import { TRANSITION_DURATION_MS } from '@shared/config/theme/metrics';
import { useReducedMotion } from '@shared/lib/hooks/useReducedMotion';

import { presentActiveToast, type ToastOptions } from './showToast';
import { ToastView } from './ToastView';

/** Clears the top bar of every screen. */
const TOP_OFFSET = 72;

const config: ToastConfig = {
  app: ({ isVisible, props }: ToastConfigParams<ToastOptions>) =>
    isVisible && <ToastView {...props} />,
};

const hostStack: ((isActive: boolean) => void)[] = [];

/**
 * In a browser an overlay traps the focus, so it mounts a host of its own. Only
 * the most recently mounted host renders, and it takes over the visible toast.
 */
export function ToastHost() {
  const { top } = useSafeAreaInsets();
  const duration = useReducedMotion() ? 0 : TRANSITION_DURATION_MS;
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

  useEffect(() => {
    if (isActive) {
      presentActiveToast();
    }
  }, [isActive]);

  return (
    isActive && (
      <Toast
        type="app"
        config={config}
        topOffset={top + TOP_OFFSET}
        swipeable={false}
        animationConfig={{ type: 'timing', duration }}
      />
    )
  );
}
