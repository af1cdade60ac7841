import {
  createReminder,
  deleteReminder,
  updateReminder,
} from "@kithline/domain/reminders/commands";
import type { Reminder } from "@kithline/domain/reminders/reminder";
import type { ReminderPatch } from "@kithline/domain/reminders/routes";
import { showToast } from "shared/components/Toast";
import { formatDayAndMonth, formatTime } from "shared/utils/dates";
import { getServerNow, submitCommand } from "store/sync/thunks";
import { useAppDispatch } from "store/use-store";

interface ReminderWrites {
  /** With a `message`, it shows a toast that offers Undo. */
  closeReminder: (status: "done" | "cancelled", message?: string) => Promise<void>;
  /** Makes it open again, with the snooze that `reminder` has. */
  reopenReminder: () => Promise<unknown>;
  snoozeReminder: (snoozedUntil: string) => Promise<void>;
  removeReminder: () => Promise<void>;
}

export function useReminderWrites(reminder: Reminder): ReminderWrites {
  const dispatch = useAppDispatch();
  const { id, goalId } = reminder;

  function submitPatch(patch: ReminderPatch): Promise<unknown> {
    return dispatch(submitCommand(updateReminder, { id, goalId, ...patch }));
  }

  function reopenReminder(): Promise<unknown> {
    return submitPatch({ status: "pending", snoozedUntil: reminder.snoozedUntil });
  }

  return {
    reopenReminder,
    async closeReminder(status, message) {
      await submitPatch({ status, closedAt: dispatch(getServerNow()) });
      if (message) showToast(message, { label: "Undo", onPress: reopenReminder });
    },
    async snoozeReminder(snoozedUntil) {
      await submitPatch({ snoozedUntil });
      const message = `Snoozed until ${formatDayAndMonth(snoozedUntil)}, ${formatTime(snoozedUntil)}.`;
      showToast(message, { label: "Undo", onPress: reopenReminder });
    },
    async removeReminder() {
      await dispatch(submitCommand(deleteReminder, { id }));
      showToast("Reminder deleted.", {
        label: "Undo",
        onPress: () => dispatch(submitCommand(createReminder, reminder)),
      });
    },
  };
}
