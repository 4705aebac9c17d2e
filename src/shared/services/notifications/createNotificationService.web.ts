import type { LocalNotification, NotificationService } from './types';

export function createNotificationService(): NotificationService {
  // Safari on iOS defines Notification only in an installed web app.
  const isSupported = 'Notification' in window;
  const cancelCallbacksById = new Map<string, () => void>();

  function displayNotification({ id, title, body }: LocalNotification) {
    const notification = new Notification(title, { body, tag: id });
    cancelCallbacksById.set(id, () => notification.close());
  }

  function cancelNotification(id: string) {
    cancelCallbacksById.get(id)?.();
    cancelCallbacksById.delete(id);
    return Promise.resolve();
  }

  return {
    deliversAfterExit: false,
    hasPermission: () =>
      Promise.resolve(isSupported && Notification.permission === 'granted'),
    requestPermission: async () =>
      isSupported && (await Notification.requestPermission()) === 'granted',
    async showNotification(notification) {
      await cancelNotification(notification.id);
      displayNotification(notification);
    },
    async scheduleNotification(notification, time) {
      await cancelNotification(notification.id);
      const timeoutId = setTimeout(
        () => displayNotification(notification),
        time - Date.now(),
      );
      cancelCallbacksById.set(notification.id, () => clearTimeout(timeoutId));
    },
    cancelNotification,
  };
}
