import notifee, {
  AuthorizationStatus,
  type Notification,
  type NotificationSettings,
  TriggerType,
} from '@notifee/react-native';

import type { LocalNotification, NotificationService } from './types';

function isAuthorized({ authorizationStatus }: NotificationSettings): boolean {
  return authorizationStatus >= AuthorizationStatus.AUTHORIZED;
}

async function createNotification({
  id,
  title,
  body,
  channelId = id,
  channelName,
}: LocalNotification): Promise<Notification> {
  await notifee.createChannel({ id: channelId, name: channelName });
  return {
    id,
    title,
    body,
    android: {
      channelId,
      smallIcon: 'ic_notification',
      // Without a press action, a tap does not open the app.
      pressAction: { id: 'default' },
    },
  };
}

export function createNotificationService(): NotificationService {
  return {
    deliversAfterExit: true,
    hasPermission: () => notifee.getNotificationSettings().then(isAuthorized),
    requestPermission: () =>
      notifee.requestPermission().then(isAuthorized, () => false),
    async showNotification(notification) {
      await notifee.displayNotification(await createNotification(notification));
    },
    async scheduleNotification(notification, time) {
      await notifee.createTriggerNotification(
        await createNotification(notification),
        { type: TriggerType.TIMESTAMP, timestamp: time },
      );
    },
    cancelNotification: id => notifee.cancelNotification(id),
  };
}
