import type { Reminder } from "@kithline/domain/reminders/reminder";
import AlarmClockIcon from "lucide-react-native/icons/alarm-clock";
import CalendarIcon from "lucide-react-native/icons/calendar";
import { type ReactNode, useState } from "react";
import { useDrawer } from "core/drawer/use-drawer";
import { Button } from "shared/components/Button";
import { DateTimeField } from "shared/components/DateTimeField";
import { MenuItem } from "shared/components/MenuItem";
import { Notice } from "shared/components/Notice";
import { Sheet } from "shared/components/Sheet";
import { showErrorToast } from "shared/components/Toast";
import { useAsyncAction } from "shared/hooks/use-async-action";
import { useNow } from "shared/hooks/use-now";
import { formatDayHeading, formatInstant, formatTime } from "shared/utils/dates";
import { getSnoozeInstant } from "store/reminders/due-times";
import { useReminderSubject } from "../hooks/use-reminder-subject";
import { useReminderWrites } from "../hooks/use-reminder-writes";

const SNOOZE_PRESETS = [
  { dayCount: 1, label: "1 day" },
  { dayCount: 3, label: "3 days" },
  { dayCount: 7, label: "1 week" },
];

function CustomSnoozeSheet({ reminder }: { reminder: Reminder }): ReactNode {
  const { closeDrawer } = useDrawer();
  const now = useNow("minute");
  const { snoozeReminder } = useReminderWrites(reminder);
  const [instant, setInstant] = useState(() => getSnoozeInstant(reminder, 1, now.toMillis()));
  const snooze = useAsyncAction(() => snoozeReminder(instant).then(closeDrawer));
  return (
    <Sheet title="Snooze" description={useReminderSubject(reminder, now).title}>
      <DateTimeField
        label="Until"
        mode="datetime"
        value={instant}
        min={formatInstant(now.plus({ minutes: 1 }))}
        onChange={setInstant}
      />
      <Notice message={snooze.errorMessage} />
      <Button label="Snooze" isLoading={snooze.isPending} onPress={() => snooze.run()} />
    </Sheet>
  );
}

export function SnoozeSheet({ reminder }: { reminder: Reminder }): ReactNode {
  const { openDrawer } = useDrawer();
  const now = useNow();
  const { snoozeReminder } = useReminderWrites(reminder);
  return (
    <Sheet isList title="Snooze" description={useReminderSubject(reminder, now).title}>
      {SNOOZE_PRESETS.map(({ dayCount, label }) => {
        const instant = getSnoozeInstant(reminder, dayCount, now.toMillis());
        return (
          <MenuItem
            key={label}
            icon={AlarmClockIcon}
            tone="amber"
            label={label}
            description={`${formatDayHeading(instant, now)} at ${formatTime(instant)}`}
            onPress={() => snoozeReminder(instant).catch(showErrorToast)}
          />
        );
      })}
      <MenuItem
        icon={CalendarIcon}
        label="Custom date"
        onPress={() => openDrawer(<CustomSnoozeSheet reminder={reminder} />)}
      />
    </Sheet>
  );
}
