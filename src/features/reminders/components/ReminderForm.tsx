import { reminderFieldsSchema } from "@kithline/domain/reminders/routes";
import { DateTime } from "luxon";
import type { ReactNode } from "react";
import type * as z from "zod";
import { DrawerFooter } from "core/drawer/DrawerFooter";
import { useDrawer } from "core/drawer/use-drawer";
import { ContactChoiceLine } from "features/contacts";
import { Button } from "shared/components/Button";
import { ChipSelect, type SelectOption } from "shared/components/ChipSelect";
import { DateTimeField } from "shared/components/DateTimeField";
import { FOLLOW_UP_DAY_OPTIONS } from "shared/components/FollowUpChips";
import { Notice } from "shared/components/Notice";
import { TextField } from "shared/components/TextField";
import { useSheetDiscardGuard } from "shared/hooks/use-discard-guard";
import { useForm } from "shared/hooks/use-form";
import { useNow } from "shared/hooks/use-now";
import { formatInstant } from "shared/utils/dates";
import { getMorningInstant } from "store/reminders/due-times";

const formSchema = reminderFieldsSchema.pick({ title: true, dueAt: true, contactId: true });

export type ReminderFormValues = z.output<typeof formSchema>;

interface ReminderFormProps {
  initialValues: ReminderFormValues;
  canChooseContact: boolean;
  onSave: (values: ReminderFormValues) => Promise<unknown>;
}

function listTimeOptions(now: DateTime): SelectOption<string>[] {
  const lastMinute = now.endOf("day").startOf("minute");
  const laterToday = DateTime.min(now.plus({ hours: 2 }).startOf("hour"), lastMinute);
  return [
    { label: "Today", value: formatInstant(laterToday) },
    ...FOLLOW_UP_DAY_OPTIONS.map(({ label, value: dayCount }) => ({
      label,
      value: getMorningInstant(now.toMillis(), dayCount),
    })),
  ];
}

export function ReminderForm({
  initialValues,
  canChooseContact,
  onSave,
}: ReminderFormProps): ReactNode {
  const { closeDrawer } = useDrawer();
  const now = useNow();
  const form = useForm({
    initialValues,
    schema: formSchema,
    onSubmit: (values) => onSave(values).then(closeDrawer),
  });
  const { dueAt, contactId } = form.values;
  const setDueAt = (instant: string): void => form.setValue("dueAt", instant);
  useSheetDiscardGuard(form.hasUnsavedChanges);

  return (
    <>
      <TextField
        autoFocus={initialValues.title === ""}
        label="Remind me to"
        placeholder="Send the proposal"
        returnKeyType="done"
        {...form.getTextFieldProps("title")}
      />
      <ChipSelect
        fill
        label="When"
        options={listTimeOptions(now)}
        value={dueAt}
        onChange={setDueAt}
      />
      <DateTimeField
        label="Date and time"
        mode="datetime"
        value={dueAt}
        error={form.getError("dueAt")}
        warning={dueAt < formatInstant(now) ? "This time has already passed." : undefined}
        onChange={setDueAt}
      />
      {canChooseContact && (
        <ContactChoiceLine
          question="Who is it about?"
          contactId={contactId}
          onChange={(id) => form.setValue("contactId", id)}
        />
      )}
      <DrawerFooter>
        <Notice message={form.submitError} />
        <Button label="Save" isLoading={form.isSubmitting} onPress={form.submit} />
      </DrawerFooter>
    </>
  );
}
