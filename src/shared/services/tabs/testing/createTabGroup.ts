import { createEmitter } from '@shared/lib/createEmitter';

import { createLockManager } from '../createLockManager';
import type { TabCoordinator } from '../types';

export type TestTab = TabCoordinator & {
  hideTab: () => void;
  /** Stops message delivery and passes the leadership on. */
  closeTab: () => void;
};

type Envelope = { sender: TestTab; channelName: string; message: unknown };

/** The tabs of one browser profile, within one process. */
export function createTabGroup() {
  const { runExclusive, isLockHeld } = createLockManager();
  const messageEmitter = createEmitter<Envelope>();

  function openTab(): TestTab {
    const hideEmitter = createEmitter();
    const closeEmitter = createEmitter();
    let isHidden = false;
    let leadership: Promise<void> | undefined;
    const tab: TestTab = {
      runExclusive,
      isLockHeld,
      waitForLeadership: () =>
        (leadership ??= new Promise(resolve => {
          runExclusive('leader', () => {
            resolve();
            return new Promise(release => closeEmitter.subscribe(release));
          });
        })),
      openChannel: <Message>(channelName: string) => ({
        postMessage(message: Message) {
          Promise.resolve({ sender: tab, channelName, message }).then(
            messageEmitter.emit,
          );
        },
        subscribe(listener: (message: Message) => void) {
          const unsubscribe = messageEmitter.subscribe(envelope => {
            if (
              envelope.sender !== tab &&
              envelope.channelName === channelName
            ) {
              listener(envelope.message as Message);
            }
          });
          closeEmitter.subscribe(unsubscribe);
          return unsubscribe;
        },
      }),
      subscribeToHide: hideEmitter.subscribe,
      isHidden: () => isHidden,
      hideTab() {
        isHidden = true;
        hideEmitter.emit();
      },
      closeTab: () => closeEmitter.emit(),
    };
    return tab;
  }

  return { openTab };
}
