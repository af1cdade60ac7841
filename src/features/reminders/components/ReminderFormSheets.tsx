import { createId } from "@kithline/domain/ids";
import { pickChangedFields } from "@kithline/domain/objects";
import { createReminder, updateReminder } from "@kithline/domain/reminders/commands";
import type { Reminder } from "@kithline/domain/reminders/reminder";
import type { ReminderPatch } from "@kithline/domain/reminders/routes";
import type { ReactNode } from "react";
import { Sheet } from "shared/components/Sheet";
import { showToast } from "shared/components/Toast";
import { useNow } from "shared/hooks/use-now";
import { formatCount } from "shared/utils/format";
import { getMorningInstant } from "store/reminders/due-times";
import { buildCommandCall } from "store/sync/command-call";
import { submitCommand, submitCommands } from "store/sync/thunks";
import { useAppDispatch } from "store/use-store";
import { formatDayAndTime } from "../reminder-text";
import { ReminderForm, type ReminderFormValues } from "./ReminderForm";

interface NewReminderSheetProps {
  /** Says what the reminder is about. */
  description?: string;
  /** Each gets a reminder. When it is omitted, the form offers to choose one contact. */
  contactIds?: readonly string[];
  defaults?: ReminderPatch;
}

export function NewReminderSheet({
  description,
  contactIds,
  defaults = {},
}: NewReminderSheetProps): ReactNode {
  const dispatch = useAppDispatch();
  const now = useNow();
  const { title = "", dueAt = getMorningInstant(now.toMillis(), 1) } = defaults;

  async function createReminders(values: ReminderFormValues): Promise<void> {
    const calls = (contactIds ?? [values.contactId]).map((contactId) =>
      buildCommandCall(createReminder, { ...defaults, ...values, id: createId(), contactId }),
    );
    await dispatch(submitCommands(calls));
    const subject = calls.length === 1 ? "Reminder" : formatCount(calls.length, "reminder");
    showToast(`${subject} set: ${formatDayAndTime(values.dueAt, now)}.`);
  }

  return (
    <Sheet title="New reminder" description={description}>
      <ReminderForm
        initialValues={{ title, dueAt, contactId: null }}
        canChooseContact={!contactIds}
        onSave={createReminders}
      />
    </Sheet>
  );
}

export function EditReminderSheet({ reminder }: { reminder: Reminder }): ReactNode {
  const dispatch = useAppDispatch();
  const { id, title, contactId } = reminder;
  const initialValues = { title, contactId, dueAt: reminder.snoozedUntil ?? reminder.dueAt };

  function saveChanges(values: ReminderFormValues): Promise<unknown> {
    const patch = pickChangedFields(initialValues, values);
    return dispatch(submitCommand(updateReminder, { id, ...patch }));
  }

  return (
    <Sheet title="Edit reminder" description={reminder.eventTitle ?? undefined}>
      <ReminderForm
        initialValues={initialValues}
        canChooseContact={!reminder.interactionId}
        onSave={saveChanges}
      />
    </Sheet>
  );
}
