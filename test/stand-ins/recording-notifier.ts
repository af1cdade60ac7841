import type { Notifier, PermissionState, ReminderNotification } from "core/services/notifier";

/** Keeps a schedule as a phone does: a notification is delivered when `getTime` reaches its date. */
export function createRecordingNotifier(getTime: () => number = Date.now) {
  const scheduledById = new Map<string, ReminderNotification>();
  const delivered: ReminderNotification[] = [];
  const tapListeners = new Set<(id: string) => void>();
  const permission = {
    state: "granted" as PermissionState,
    answer: "granted" as PermissionState,
    requestCount: 0,
  };

  function deliverDueNotifications() {
    for (const notification of scheduledById.values()) {
      if (notification.date.getTime() > getTime()) continue;
      delivered.push(notification);
      scheduledById.delete(notification.id);
    }
  }

  const notifier: Notifier = {
    schedule: async (notification) => void scheduledById.set(notification.id, notification),
    cancel: async (id) => void scheduledById.delete(id),
    async reschedule(id, date) {
      const notification = scheduledById.get(id);
      if (notification) scheduledById.set(id, { ...notification, date });
    },
    async listScheduled() {
      deliverDueNotifications();
      return [...scheduledById.values()].sort((first, second) => +first.date - +second.date);
    },
    clearAll: async () => scheduledById.clear(),
    permissionState: async () => permission.state,
    async requestPermission() {
      permission.requestCount += 1;
      permission.state = permission.answer;
    },
    subscribeToTaps(listener) {
      tapListeners.add(listener);
      return () => void tapListeners.delete(listener);
    },
  };

  return {
    ...notifier,
    permission,
    listDelivered() {
      deliverDueNotifications();
      return delivered;
    },
    emitTap: (id: string) => tapListeners.forEach((listener) => listener(id)),
  };
}
