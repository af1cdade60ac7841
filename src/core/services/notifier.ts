/** "undetermined" means that the app may still ask. Some browsers have no notifications at all. */
export type PermissionState = "granted" | "undetermined" | "denied" | "unavailable";

export interface ReminderNotification {
  /** The reminder's id. */
  id: string;
  title: string;
  body: string;
  date: Date;
}

/** The device's local notifications. */
export interface Notifier {
  /** Replaces any scheduled notification with the same id. */
  schedule(reminder: ReminderNotification): Promise<void>;
  cancel(id: string): Promise<void>;
  reschedule(id: string, date: Date): Promise<void>;
  listScheduled(): Promise<ReminderNotification[]>;
  /** Cancels every scheduled notification and dismisses the delivered ones. */
  clearAll(): Promise<void>;
  permissionState(): Promise<PermissionState>;
  /** Resolves once the member has answered. */
  requestPermission(): Promise<void>;
  /** Reports each tapped notification, also one that launched the app. Returns `unsubscribe`. */
  subscribeToTaps(listener: (id: string) => void): () => void;
}
