import type { Reminder } from "@kithline/domain/reminders/reminder";
import type { DateTime } from "luxon";
import type { ReactNode } from "react";
import { Badge } from "shared/components/Badge";
import { Column } from "shared/components/Stack";
import { Text } from "shared/components/Text";
import { formatDay, formatDuration, formatTime } from "shared/utils/dates";
import { getDayNumber } from "shared/utils/day-numbers";
import { getAlertTime } from "store/reminders/due-times";

function formatStatus({ status, goalId }: Reminder, instant: string): string {
  if (status === "cancelled") return goalId ? "Skipped" : "Cancelled";
  if (status === "done") return "Done";
  return status === "snoozed" ? "Snoozed" : formatTime(instant);
}

/** The end of a reminder's row: how late it is, when it is due, or how it was closed. */
export function ReminderTiming({
  reminder,
  now,
}: {
  reminder: Reminder;
  now: DateTime;
}): ReactNode {
  const instant = reminder.closedAt ?? new Date(getAlertTime(reminder)).toISOString();
  const lateDayCount = getDayNumber(now.toMillis()) - getDayNumber(instant);

  if (!reminder.closedAt && lateDayCount > 0) {
    return <Badge tone="red" label={`${formatDuration(lateDayCount)} late`} />;
  }
  if (!reminder.closedAt && lateDayCount === 0) {
    // A goal is due on a day, not at a time.
    if (reminder.goalId && !reminder.snoozedUntil) return null;
    return (
      <Text variant="caption" color="hint">
        {formatTime(instant)}
      </Text>
    );
  }
  return (
    <Column align="flex-end">
      <Text variant="caption" weight="medium" color="secondary">
        {formatDay(instant, now)}
      </Text>
      <Text variant="caption" color={reminder.status === "done" ? "accent" : "hint"}>
        {formatStatus(reminder, instant)}
      </Text>
    </Column>
  );
}
