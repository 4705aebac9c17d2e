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
  let leadership: Promise<void> | undefined;
  return {
    runExclusive: async (lockName, task) =>
      await navigator.locks.request(`inksprig/${lockName}`, task),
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
    requestPersistentStorage: () => navigator.storage.persist(),
  };
}
