import type { Notifier, PermissionState, ReminderNotification } from "core/services/notifier";

// A browser cannot schedule a notification, so timers show them while the page is open.

// A long timer overflows, and stops counting while the computer sleeps.
const MAX_DELAY_MS = 60_000;

const notificationsById = new Map<string, ReminderNotification>();
const tapListeners = new Set<(id: string) => void>();
let timer: ReturnType<typeof setTimeout> | undefined;

function showNotification({ id, title, body }: ReminderNotification): void {
  // With one tag, several open tabs show one notification.
  const notification = new Notification(title, { body, tag: id });
  notification.addEventListener("click", () => {
    window.focus();
    notification.close();
    for (const listener of tapListeners) listener(id);
  });
}

function showDueNotifications(): void {
  const dueNotifications = [...notificationsById.values()].filter(({ date }) => date <= new Date());
  for (const { id } of dueNotifications) notificationsById.delete(id);
  restartTimer();
  dueNotifications.forEach(showNotification);
}

function restartTimer(): void {
  clearTimeout(timer);
  if (notificationsById.size === 0) return;
  const delays = [...notificationsById.values()].map(({ date }) => date.getTime() - Date.now());
  timer = setTimeout(showDueNotifications, Math.min(MAX_DELAY_MS, ...delays));
}

async function schedule(notification: ReminderNotification): Promise<void> {
  notificationsById.set(notification.id, notification);
  restartTimer();
}

function convertPermission(permission: NotificationPermission): PermissionState {
  return permission === "default" ? "undetermined" : permission;
}

export const notifier: Notifier = {
  schedule,
  listScheduled: async () => [...notificationsById.values()],
  cancel: async (id) => void notificationsById.delete(id),
  async reschedule(id, date) {
    const notification = notificationsById.get(id);
    if (notification) await schedule({ ...notification, date });
  },
  clearAll: async () => notificationsById.clear(),
  permissionState: async () =>
    "Notification" in window ? convertPermission(Notification.permission) : "unavailable",
  requestPermission: async () => void (await Notification.requestPermission()),
  subscribeToTaps(listener) {
    tapListeners.add(listener);
    return () => void tapListeners.delete(listener);
  },
};
