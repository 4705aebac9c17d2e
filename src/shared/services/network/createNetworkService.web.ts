import type { NetworkService } from './types';

/** NetInfo ignores these two events in browsers that have `navigator.connection`. */
export function createNetworkService(): NetworkService {
  return {
    subscribe(listener) {
      const reportState = () => listener(navigator.onLine);
      window.addEventListener('online', reportState);
      window.addEventListener('offline', reportState);
      reportState();
      return () => {
        window.removeEventListener('online', reportState);
        window.removeEventListener('offline', reportState);
      };
    },
  };
}
