import { isOpenStatus, reminderCollection } from "@kithline/domain/reminders/reminder";
import type { ReactNode } from "react";
import { useDrawer } from "core/drawer/use-drawer";
import type { SlotProps } from "core/features/feature";
import { SectionHeading } from "shared/components/SectionHeading";
import { Column } from "shared/components/Stack";
import { Text } from "shared/components/Text";
import { useNow } from "shared/hooks/use-now";
import { useRecordsBy } from "store/records/use-records";
import { getAlertTime } from "store/reminders/due-times";
import { NewReminderSheet } from "./ReminderFormSheets";
import { ReminderRow } from "./ReminderRow";

export function ContactReminders({ contact }: SlotProps["contactDetails"]): ReactNode {
  const { openDrawer } = useDrawer();
  const now = useNow();
  const reminders = useRecordsBy(reminderCollection, "contactId", contact.id)
    .filter(({ status, goalId }) => isOpenStatus(status) && !goalId)
    .sort((first, second) => getAlertTime(first) - getAlertTime(second));

  function addReminder(): void {
    openDrawer(
      <NewReminderSheet description={`About ${contact.name}`} contactIds={[contact.id]} />,
    );
  }

  return (
    <Column>
      <SectionHeading title="Reminders" action={{ label: "Add reminder", onPress: addReminder }} />
      {reminders.map((reminder) => (
        <ReminderRow key={reminder.id} reminder={reminder} now={now} />
      ))}
      {reminders.length === 0 && (
        <Column gutter>
          <Text variant="small" color="secondary">
            Nothing to follow up on.
          </Text>
        </Column>
      )}
    </Column>
  );
}
