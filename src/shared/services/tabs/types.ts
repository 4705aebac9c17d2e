/** Delivers a message to every tab except the sender. */
export type TabChannel<Message> = {
  postMessage: (message: Message) => void;
  subscribe: (listener: (message: Message) => void) => () => void;
};

/** Coordinates the app instances that share one storage. A phone has one. */
export type TabCoordinator = {
  /** Runs `task` while no other task, in any tab, holds `lockName`. Not reentrant. */
  runExclusive: <Result>(
    lockName: string,
    task: () => Promise<Result>,
  ) => Promise<Result>;
  isLockHeld: (lockName: string) => Promise<boolean>;
  /** Resolves in one tab, which stays the leader until it closes. */
  waitForLeadership: () => Promise<void>;
  openChannel: <Message>(channelName: string) => TabChannel<Message>;
  /** `listener` may be the last code that runs before the instance ends. */
  subscribeToHide: (listener: () => void) => () => void;
  isHidden: () => boolean;
  /** The browser asks before leaving the page if `shouldConfirm`. Absent on phones. */
  addUnloadGuard?: (shouldConfirm: () => boolean) => void;
  /** Asks the platform not to evict the shared storage. Absent where it never does. */
  requestPersistentStorage?: () => Promise<boolean>;
  /** Whether that request has been granted. Never prompts the user. */
  isStoragePersistent?: () => Promise<boolean>;
};
