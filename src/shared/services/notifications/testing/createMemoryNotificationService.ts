export function createMemoryNotificationService({
  isPermitted = true,
  deliversAfterExit = true,
} = {}) {
  const shownNotifications = [];
  const scheduledTimesById = new Map();
  return {
    shownNotifications,
    scheduledTimesById,
    deliversAfterExit,
    hasPermission: async () => isPermitted,
    requestPermission: async () => isPermitted,
    async showNotification(notification) {
      shownNotifications.push(notification);
    },
    async scheduleNotification({ id }, time) {
      scheduledTimesById.set(id, time);
    },
    async cancelNotification(id) {
      scheduledTimesById.delete(id);
    },
  };
}
