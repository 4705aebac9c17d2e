import NetInfo from '@react-native-community/netinfo';

import type { NetworkService } from './types';

export function createNetworkService(): NetworkService {
  // The default reachability check polls a third-party host.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    subscribe: listener =>
      NetInfo.addEventListener(state => listener(state.isConnected !== false)),
  };
}
