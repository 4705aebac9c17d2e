export type LocalNotification = {
  /** A notification replaces an earlier one with the same `id`. */
  id: string;
  title: string;
  body: string;
  /** Notifications with one `channelId` share a category on Android. Defaults to `id`. */
  channelId?: string;
  /** The category's name in Android's notification settings. */
  channelName: string;
};

export type NotificationService = {
  /** True when a scheduled notification is delivered after the app exits. */
  deliversAfterExit: boolean;
  hasPermission: () => Promise<boolean>;
  requestPermission: () => Promise<boolean>;
  showNotification: (notification: LocalNotification) => Promise<void>;
  /** `time` is in epoch milliseconds and must be in the future. */
  scheduleNotification: (
    notification: LocalNotification,
    time: number,
  ) => Promise<void>;
  /** Removes the notification, whether it is scheduled or displayed. */
  cancelNotification: (id: string) => Promise<void>;
};
