import { notificationAsync, NotificationFeedbackType } from "expo-haptics";
import type { HapticKind } from "core/services/app-services";

const FEEDBACK_TYPES: Record<HapticKind, NotificationFeedbackType> = {
  success: NotificationFeedbackType.Success,
  warning: NotificationFeedbackType.Warning,
  error: NotificationFeedbackType.Error,
};

export function playHaptic(kind: HapticKind): void {
  // A device without a vibrator rejects, and the screen shows the same result anyway.
  notificationAsync(FEEDBACK_TYPES[kind]).catch(() => undefined);
}
