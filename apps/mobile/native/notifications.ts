import type {
  NotificationPermission,
  NotificationsService,
} from "@neerbhoomi/app/src/services/platform/notifications";
import * as Notifications from "expo-notifications";

// Without a handler, a notification that arrives while the app is open is dropped.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

// `granted` is not used: on Android 13 it can be true while notifications are switched off.
function convertPermission({
  status,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): NotificationPermission {
  if (status === "granted") return "granted";
  return canAskAgain ? "requestable" : "blocked";
}

export const notifications: NotificationsService = {
  getPermission: async () => convertPermission(await Notifications.getPermissionsAsync()),
  requestPermission: async () => convertPermission(await Notifications.requestPermissionsAsync()),

  async saveChannels(names) {
    await Notifications.setNotificationChannelAsync("weather", {
      name: names.weather,
      importance: Notifications.AndroidImportance.HIGH,
    });
    await Notifications.setNotificationChannelAsync("watering", {
      name: names.watering,
      importance: Notifications.AndroidImportance.DEFAULT,
    });
    await Notifications.setNotificationChannelAsync("pump", {
      name: names.pump,
      importance: Notifications.AndroidImportance.HIGH,
    });
  },

  async scheduleAlarm(identifier, { delayMs, ...content }) {
    await Notifications.scheduleNotificationAsync({
      identifier,
      content: { ...content, sound: true },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        date: Date.now() + delayMs,
        channelId: "pump",
      },
    });
  },
  cancelAlarm: (identifier) => Notifications.cancelScheduledNotificationAsync(identifier),
  cancelAllAlarms: () => Notifications.cancelAllScheduledNotificationsAsync(),

  fetchPushToken: async () => (await Notifications.getExpoPushTokenAsync()).data,

  subscribeToTaps(listener) {
    function reportTap({ notification }: Notifications.NotificationResponse) {
      Notifications.clearLastNotificationResponse();
      listener(notification.request.content.data ?? {});
    }

    const subscription = Notifications.addNotificationResponseReceivedListener(reportTap);
    const launchResponse = Notifications.getLastNotificationResponse();
    if (launchResponse) reportTap(launchResponse);
    return () => subscription.remove();
  },
};
