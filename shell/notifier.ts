import * as Notifications from "expo-notifications";
import { Platform } from "react-native";
import type { Notifier, PermissionState, ReminderNotification } from "core/services/notifier";
import { subscribeToForeground } from "./app-state";

const CHANNEL_ID = "reminders";
// iOS rounds a trigger down to whole seconds, and rejects one that is then not in the future.
const MIN_TRIGGER_DELAY_MS = 2_000;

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
    trigger: {
      type: Notifications.SchedulableTriggerInputTypes.DATE,
      date: new Date(Math.max(date.getTime(), Date.now() + MIN_TRIGGER_DELAY_MS)),
      channelId: CHANNEL_ID,
    },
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

// Android drops an app's alarms when it is force-stopped or loses the exact alarm permission, but
// expo-notifications still lists them. An alarm set before that permission also stays inexact.
let areAlarmsStale = Platform.OS === "android";
subscribeToForeground(() => {
  areAlarmsStale = Platform.OS === "android";
});

async function restoreAlarms(notifications: ReminderNotification[]): Promise<void> {
  areAlarmsStale = false;
  const futureNotifications = notifications.filter(({ date }) => date.getTime() > Date.now());
  await Promise.allSettled(futureNotifications.map(schedule));
}

export const notifier: Notifier = {
  schedule,
  // Restoring before the caller sees the list cannot undo a cancellation that follows from it.
  async listScheduled() {
    const notifications = await listScheduled();
    if (areAlarmsStale) await restoreAlarms(notifications);
    return notifications;
  },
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
