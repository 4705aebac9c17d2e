import {
  disableNetwork,
  enableNetwork,
  type Firestore,
} from 'firebase/firestore';

import type { NetworkService } from '../network/types';

/**
 * On phones the SDK has no connectivity monitor, so after a reconnection its
 * listeners would wait for a backoff of about a minute.
 */
export function watchNetworkState(
  firestore: Firestore,
  network: NetworkService,
): void {
  let isEnabled = true;
  network.subscribe(isOnline => {
    // Enabling an enabled client opens a second stream, which crashes the SDK.
    if (isOnline !== isEnabled) {
      isEnabled = isOnline;
      void (isOnline ? enableNetwork : disableNetwork)(firestore);
    }
  });
}
