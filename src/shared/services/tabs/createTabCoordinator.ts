import { AppState } from 'react-native';

import { createLockManager } from './createLockManager';
import type { TabCoordinator } from './types';

/** The only instance is the leader, and its channels have no other end. */
export function createTabCoordinator(): TabCoordinator {
  const isHidden = () => AppState.currentState !== 'active';
  return {
    ...createLockManager(),
    waitForLeadership: () => Promise.resolve(),
    openChannel: () => ({ postMessage: () => {}, subscribe: () => () => {} }),
    subscribeToHide(listener) {
      const subscription = AppState.addEventListener('change', state => {
        if (state !== 'active') {
          listener();
        }
      });
      return () => subscription.remove();
    },
    isHidden,
  };
}
