import type { Reminder } from "@kithline/domain/reminders/reminder";
import AlarmClockIcon from "lucide-react-native/icons/alarm-clock";
import BellIcon from "lucide-react-native/icons/bell";
import CheckIcon from "lucide-react-native/icons/check";
import CircleDashedIcon from "lucide-react-native/icons/circle-dashed";
import TicketIcon from "lucide-react-native/icons/ticket";
import type { DateTime } from "luxon";
import { memo, type ReactNode } from "react";
import { useDrawer } from "core/drawer/use-drawer";
import { Avatar } from "shared/components/Avatar";
import { IconBadge } from "shared/components/IconBadge";
import { ListRow } from "shared/components/ListRow";
import { SwipeRow } from "shared/components/SwipeRow";
import { useFinishReminder } from "../hooks/use-finish-reminder";
import { useReminderSubject } from "../hooks/use-reminder-subject";
import { ReminderSheet } from "./ReminderSheet";
import { ReminderTiming } from "./ReminderTiming";
import { SnoozeSheet } from "./SnoozeSheet";

interface ReminderRowProps {
  reminder: Reminder;
  now: DateTime;
}

export const ReminderRow = memo(function ReminderRow({
  reminder,
  now,
}: ReminderRowProps): ReactNode {
  const { openDrawer } = useDrawer();
  const finishReminder = useFinishReminder(reminder);
  const { title, subtitle, contact, circle } = useReminderSubject(reminder, now);

  function renderLeading(): ReactNode {
    if (circle) return <IconBadge icon={CircleDashedIcon} tone="violet" />;
    if (contact) return <Avatar person={contact} />;
    return <IconBadge icon={reminder.eventId ? TicketIcon : BellIcon} />;
  }

  const rowProps = {
    title,
    subtitle,
    leading: renderLeading(),
    trailing: <ReminderTiming reminder={reminder} now={now} />,
    onPress: () => openDrawer(<ReminderSheet reminder={reminder} />),
  };
  if (reminder.closedAt) return <ListRow {...rowProps} />;

  const openSnoozeSheet = (): void => openDrawer(<SnoozeSheet reminder={reminder} />);
  // The key keeps a recycled list row from inheriting another reminder's open swipe.
  return (
    <SwipeRow
      key={reminder.id}
      {...rowProps}
      swipeActions={[
        { label: "Snooze", icon: AlarmClockIcon, tone: "amber", onPress: openSnoozeSheet },
        { label: "Done", icon: CheckIcon, tone: "accent", onPress: finishReminder },
      ]}
    />
  );
});
