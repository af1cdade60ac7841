import { type Circle, isContactInCircle } from "@kithline/domain/circles/circle";
import type { Contact } from "@kithline/domain/contacts/contact";
import type { Reminder } from "@kithline/domain/reminders/reminder";
import UserIcon from "lucide-react-native/icons/user";
import { type ReactNode, useState } from "react";
import { useDrawer } from "core/drawer/use-drawer";
import { ContactPickerSheet } from "features/contacts";
import { Button } from "shared/components/Button";
import { DetailLine } from "shared/components/DetailLine";
import { Notice } from "shared/components/Notice";
import { Sheet } from "shared/components/Sheet";
import { Row } from "shared/components/Stack";
import { useAsyncAction } from "shared/hooks/use-async-action";
import { useNow } from "shared/hooks/use-now";
import { useContact } from "store/records/use-records";
import { useReminderSubject } from "../hooks/use-reminder-subject";
import { useReminderWrites } from "../hooks/use-reminder-writes";
import { OutcomeChoices } from "./OutcomeChoices";

/** Follows Done on a reminder about a person. `reminder` is as it was before that. */
export function ReminderOutcomeSheet({ reminder }: { reminder: Reminder }): ReactNode {
  const { closeDrawer } = useDrawer();
  const contact = useContact(reminder.contactId);
  const { reopenReminder } = useReminderWrites(reminder);
  const undo = useAsyncAction(() => reopenReminder().then(closeDrawer));
  return (
    <Sheet
      title="Marked as done"
      description={contact && `Log what happened with ${contact.name}?`}
    >
      <OutcomeChoices contact={contact} />
      <Notice message={undo.errorMessage} />
      <Row gap="sm">
        <Button fill variant="secondary" label="Undo" onPress={() => undo.run()} />
        <Button fill label="Nothing to log" onPress={closeDrawer} />
      </Row>
    </Sheet>
  );
}

export function GoalOutcomeSheet({ reminder }: { reminder: Reminder }): ReactNode {
  const { openDrawer, closeDrawer } = useDrawer();
  const { circle, contact: defaultContact } = useReminderSubject(reminder, useNow());
  const [contact, setContact] = useState<Contact | undefined>(defaultContact);
  const { closeReminder } = useReminderWrites(reminder);
  const skip = useAsyncAction(() =>
    closeReminder("cancelled", "Skipped. The count restarts today.").then(closeDrawer),
  );

  function pickContact(sourceCircle: Circle): void {
    openDrawer(
      <ContactPickerSheet
        title="Who were you in touch with?"
        filter={(candidate) => isContactInCircle(candidate, sourceCircle)}
        suggestedIds={defaultContact && [defaultContact.id]}
        onPick={([pickedContact]) => setContact(pickedContact)}
      />,
    );
  }

  return (
    <Sheet title="What happened?" description="One tap logs it and restarts the count.">
      <DetailLine
        icon={UserIcon}
        text={contact?.name ?? "No contacts in this circle yet"}
        action={circle && contact && { label: "Someone else", onPress: () => pickContact(circle) }}
      />
      <OutcomeChoices contact={contact} />
      <Notice message={skip.errorMessage} />
      <Button
        variant="secondary"
        label="Skip this time"
        isLoading={skip.isPending}
        onPress={() => skip.run()}
      />
    </Sheet>
  );
}
