import BellPlusIcon from "lucide-react-native/icons/bell-plus";
import type { ComponentProps, ReactNode } from "react";
import { useDrawer } from "core/drawer/use-drawer";
import type { SlotProps } from "core/features/feature";
import { KIND_DISPLAYS } from "features/timeline";
import { Button } from "shared/components/Button";
import { MenuItem } from "shared/components/MenuItem";
import { useNow } from "shared/hooks/use-now";
import { formatDate, formatInstant, parseInstant } from "shared/utils/dates";
import { getMorningInstant } from "store/reminders/due-times";
import { NewReminderSheet } from "./ReminderFormSheets";

interface ReminderMenuItemProps extends ComponentProps<typeof NewReminderSheet> {
  label?: string;
  hint?: string;
}

function ReminderMenuItem({
  label = "Add reminder",
  hint,
  ...sheetProps
}: ReminderMenuItemProps): ReactNode {
  const { openDrawer } = useDrawer();
  return (
    <MenuItem
      icon={BellPlusIcon}
      tone="amber"
      label={label}
      description={hint}
      onPress={() => openDrawer(<NewReminderSheet {...sheetProps} />)}
    />
  );
}

export function NewReminderMenuItem(): ReactNode {
  return <ReminderMenuItem label="New reminder" />;
}

export function ContactReminderMenuItem({ contact }: SlotProps["contactMenu"]): ReactNode {
  return <ReminderMenuItem description={`About ${contact.name}`} contactIds={[contact.id]} />;
}

export function GroupReminderMenuItem({ contacts }: SlotProps["contactGroupMenu"]): ReactNode {
  const description =
    contacts.length === 1
      ? `About ${contacts[0]?.name}`
      : `One for each of ${contacts.length.toLocaleString()} people`;
  return (
    <ReminderMenuItem
      hint={contacts.length > 1 ? "One for each person" : undefined}
      description={description}
      contactIds={contacts.map((contact) => contact.id)}
      defaults={{ title: "Follow up" }}
    />
  );
}

export function EventReminderMenuItem({ event }: SlotProps["eventMenu"]): ReactNode {
  const now = formatInstant(useNow());
  const start = parseInstant(event.startAt);
  const dayBefore = getMorningInstant(start.toMillis(), -1);
  const hourBefore = formatInstant(start.minus({ hours: 1 }));
  const dueAt = [dayBefore, hourBefore].find((instant) => instant > now);
  return (
    <ReminderMenuItem
      description={`About ${event.title}`}
      defaults={{ eventId: event.id, eventTitle: event.title, dueAt }}
    />
  );
}

export function EntryReminderButton({ entry }: SlotProps["entryActions"]): ReactNode {
  const { openDrawer } = useDrawer();
  const { label } = KIND_DISPLAYS[entry.kind];
  const sheet = (
    <NewReminderSheet
      description={`${label}, ${formatDate(entry.at)}`}
      contactIds={[entry.contactId]}
      defaults={{ interactionId: entry.id, title: `Follow up on the ${label.toLowerCase()}` }}
    />
  );
  return (
    <Button
      variant="link"
      icon={BellPlusIcon}
      label="Remind me about this"
      onPress={() => openDrawer(sheet)}
    />
  );
}
