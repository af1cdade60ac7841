import * as Notifications from "expo-notifications";
import { Platform } from "react-native";
import type { Notifier, PermissionState, ReminderNotification } from "core/services/notifier";

const CHANNEL_ID = "reminders";

// Without a handler, a notification that fires while the app is open is discarded.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

async function ensureChannel(): Promise<void> {
  if (Platform.OS !== "android") return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: "Reminders",
    importance: Notifications.AndroidImportance.HIGH,
  });
}

function convertPermission(status: Notifications.NotificationPermissionsStatus): PermissionState {
  if (status.granted) return "granted";
  return status.canAskAgain ? "undetermined" : "denied";
}

async function schedule({ id, title, body, date }: ReminderNotification): Promise<void> {
  await ensureChannel();
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    // iOS reports a date trigger back as an interval, so the time is also kept in `data`.
    content: { title, body, sound: true, data: { time: date.getTime() } },
    trigger: { type: Notifications.SchedulableTriggerInputTypes.DATE, date, channelId: CHANNEL_ID },
  });
}

async function listScheduled(): Promise<ReminderNotification[]> {
  const requests = await Notifications.getAllScheduledNotificationsAsync();
  return requests.map(({ identifier, content }) => ({
    id: identifier,
    title: content.title ?? "",
    body: content.body ?? "",
    date: new Date(Number(content.data?.time)),
  }));
}

export const notifier: Notifier = {
  schedule,
  listScheduled,
  cancel: (id) => Notifications.cancelScheduledNotificationAsync(id),
  async reschedule(id, date) {
    const notification = (await listScheduled()).find((scheduled) => scheduled.id === id);
    if (notification) await schedule({ ...notification, date });
  },
  async clearAll() {
    await Notifications.cancelAllScheduledNotificationsAsync();
    await Notifications.dismissAllNotificationsAsync();
  },
  permissionState: async () => convertPermission(await Notifications.getPermissionsAsync()),
  async requestPermission() {
    // Android 13 shows no prompt until a channel exists.
    await ensureChannel();
    await Notifications.requestPermissionsAsync();
  },
  subscribeToTaps(listener) {
    function reportTap(response: Notifications.NotificationResponse): void {
      Notifications.clearLastNotificationResponse();
      listener(response.notification.request.identifier);
    }
    const launchResponse = Notifications.getLastNotificationResponse();
    if (launchResponse) reportTap(launchResponse);
    const subscription = Notifications.addNotificationResponseReceivedListener(reportTap);
    return () => subscription.remove();
  },
};
