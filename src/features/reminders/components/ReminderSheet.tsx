import { eventCollection } from "@kithline/domain/events/event";
import type { Reminder } from "@kithline/domain/reminders/reminder";
import { joinNonEmpty } from "@kithline/domain/text";
import { timelineCollection } from "@kithline/domain/timeline/entry";
import AlarmClockIcon from "lucide-react-native/icons/alarm-clock";
import BellOffIcon from "lucide-react-native/icons/bell-off";
import CheckIcon from "lucide-react-native/icons/check";
import CircleDashedIcon from "lucide-react-native/icons/circle-dashed";
import PencilIcon from "lucide-react-native/icons/pencil";
import RotateIcon from "lucide-react-native/icons/rotate-ccw";
import TicketIcon from "lucide-react-native/icons/ticket";
import TrashIcon from "lucide-react-native/icons/trash";
import UserIcon from "lucide-react-native/icons/user";
import type { ReactNode } from "react";
import { useDrawer } from "core/drawer/use-drawer";
import { useAppNavigation } from "core/navigation/use-app-navigation";
import { KIND_DISPLAYS } from "features/timeline";
import { MenuItem } from "shared/components/MenuItem";
import { Sheet } from "shared/components/Sheet";
import { showErrorToast } from "shared/components/Toast";
import { useNow } from "shared/hooks/use-now";
import { formatDay } from "shared/utils/dates";
import { useRecord } from "store/records/use-records";
import { getAlertTime } from "store/reminders/due-times";
import { useFinishReminder } from "../hooks/use-finish-reminder";
import { useReminderSubject } from "../hooks/use-reminder-subject";
import { useReminderWrites } from "../hooks/use-reminder-writes";
import { formatDayAndTime, formatLastSpoke } from "../reminder-text";
import { EditReminderSheet } from "./ReminderFormSheets";
import { SnoozeSheet } from "./SnoozeSheet";

/** The actions that a goal's reminder lacks, because its goal decides. */
function EditingMenuItems({ reminder }: { reminder: Reminder }): ReactNode {
  const { openDrawer } = useDrawer();
  const { closeReminder, reopenReminder, removeReminder } = useReminderWrites(reminder);
  return reminder.closedAt ? (
    <>
      <MenuItem
        icon={RotateIcon}
        label="Reopen"
        onPress={() => reopenReminder().catch(showErrorToast)}
      />
      <MenuItem
        icon={TrashIcon}
        tone="red"
        label="Delete"
        onPress={() => removeReminder().catch(showErrorToast)}
      />
    </>
  ) : (
    <>
      <MenuItem
        icon={PencilIcon}
        label="Edit"
        onPress={() => openDrawer(<EditReminderSheet reminder={reminder} />)}
      />
      <MenuItem
        icon={BellOffIcon}
        tone="red"
        label="Cancel reminder"
        onPress={() => closeReminder("cancelled", "Reminder cancelled.").catch(showErrorToast)}
      />
    </>
  );
}

export function ReminderSheet({ reminder }: { reminder: Reminder }): ReactNode {
  const { openDrawer } = useDrawer();
  const { openPage } = useAppNavigation();
  const now = useNow();
  const finishReminder = useFinishReminder(reminder);
  const { title, contact, circle } = useReminderSubject(reminder, now);
  const event = useRecord(eventCollection, reminder.eventId);
  const entry = useRecord(timelineCollection, reminder.interactionId);
  const entryLabel = entry && `${KIND_DISPLAYS[entry.kind].label}, ${formatDay(entry.at, now)}`;
  const timeLabel = formatDayAndTime(getAlertTime(reminder), now);

  return (
    <Sheet isList title={title} description={joinNonEmpty([timeLabel, reminder.eventTitle], " · ")}>
      {!reminder.closedAt && (
        <>
          <MenuItem icon={CheckIcon} tone="accent" label="Done" onPress={finishReminder} />
          <MenuItem
            icon={AlarmClockIcon}
            tone="amber"
            label="Snooze"
            onPress={() => openDrawer(<SnoozeSheet reminder={reminder} />)}
          />
        </>
      )}
      {contact && (
        <MenuItem
          icon={UserIcon}
          label={`Open ${contact.name}`}
          description={
            entry ? joinNonEmpty([entryLabel, entry.summary], ": ") : formatLastSpoke(contact, now)
          }
          onPress={() => openPage("Contact", { contactId: contact.id })}
        />
      )}
      {circle && (
        <MenuItem
          icon={CircleDashedIcon}
          label={`Open ${circle.name}`}
          onPress={() => openPage("Circle", { circleId: circle.id })}
        />
      )}
      {event && (
        <MenuItem
          icon={TicketIcon}
          label={`Open ${event.title}`}
          onPress={() => openPage("Event", { eventId: event.id })}
        />
      )}
      {!reminder.goalId && <EditingMenuItems reminder={reminder} />}
    </Sheet>
  );
}
