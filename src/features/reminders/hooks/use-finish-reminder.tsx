import type { Reminder } from "@kithline/domain/reminders/reminder";
import { useDrawer } from "core/drawer/use-drawer";
import { useServices } from "core/services/use-services";
import { showErrorToast } from "shared/components/Toast";
import { GoalOutcomeSheet, ReminderOutcomeSheet } from "../components/OutcomeSheets";
import { useReminderWrites } from "./use-reminder-writes";

/** Returns what Done does. A goal's reminder stays open until its sheet is answered. */
export function useFinishReminder(reminder: Reminder): () => void {
  const { openDrawer } = useDrawer();
  const { playHaptic } = useServices();
  const { closeReminder } = useReminderWrites(reminder);

  async function finishReminder(): Promise<void> {
    if (reminder.goalId) return openDrawer(<GoalOutcomeSheet reminder={reminder} />);
    if (reminder.contactId) {
      await closeReminder("done");
      openDrawer(<ReminderOutcomeSheet reminder={reminder} />);
    } else {
      await closeReminder("done", "Marked as done.");
    }
    playHaptic("success");
  }

  return () => void finishReminder().catch(showErrorToast);
}
