import type { TabChannel, TabCoordinator } from './types';

function openChannel<Message>(channelName: string): TabChannel<Message> {
  const channel = new BroadcastChannel(`inksprig/${channelName}`);
  return {
    postMessage: message => channel.postMessage(message),
    subscribe(listener) {
      const handleMessage = (event: MessageEvent<Message>) =>
        listener(event.data);
      channel.addEventListener('message', handleMessage);
      return () => channel.removeEventListener('message', handleMessage);
    },
  };
}

const isHidden = () => document.visibilityState === 'hidden';

/** Web Locks require a secure context: HTTPS or localhost. */
export function createTabCoordinator(): TabCoordinator {
  // Absent in WebKitGTK, and in Safari before 15.2.
  const storageManager = navigator.storage as StorageManager | undefined;
  let leadership: Promise<void> | undefined;
  return {
    runExclusive: async (lockName, task) =>
      await navigator.locks.request(`inksprig/${lockName}`, task),
    async isLockHeld(lockName) {
      const { held = [] } = await navigator.locks.query();
      return held.some(({ name }) => name === `inksprig/${lockName}`);
    },
    waitForLeadership: () =>
      (leadership ??= new Promise(resolve => {
        // The callback never settles, so the lock is held until the tab closes.
        void navigator.locks.request(
          'inksprig-leader',
          () => new Promise(() => resolve()),
        );
      })),
    openChannel,
    subscribeToHide(listener) {
      const handleChange = () => {
        if (isHidden()) {
          listener();
        }
      };
      document.addEventListener('visibilitychange', handleChange);
      window.addEventListener('pagehide', listener);
      return () => {
        document.removeEventListener('visibilitychange', handleChange);
        window.removeEventListener('pagehide', listener);
      };
    },
    isHidden,
    addUnloadGuard: shouldConfirm =>
      window.addEventListener('beforeunload', event => {
        if (shouldConfirm()) {
          event.preventDefault();
        }
      }),
    requestPersistentStorage: async () =>
      (await storageManager?.persist()) ?? false,
    isStoragePersistent: async () =>
      (await storageManager?.persisted()) ?? false,
  };
}
