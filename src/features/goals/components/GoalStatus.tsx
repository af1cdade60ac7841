import type { Goal } from "@kithline/domain/goals/goal";
import type { DateTime } from "luxon";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Badge } from "shared/components/Badge";
import { ProgressBar } from "shared/components/ProgressBar";
import { Column } from "shared/components/Stack";
import { Text } from "shared/components/Text";
import { formatDuration } from "shared/utils/dates";
import { getDayNumber } from "shared/utils/day-numbers";
import { getGoalStatus } from "store/reminders/goal-selectors";

/** A badge for a due or paused goal, and the time left for any other. */
export function GoalStatus({ goal, now }: { goal: Goal; now: DateTime }): ReactNode {
  const today = getDayNumber(now.toMillis());
  const status = getGoalStatus(goal, today);
  const remainingDays = getDayNumber(goal.dueAt) - today;
  if (status === "paused") return <Badge label="Paused" />;
  if (status === "dueToday") return <Badge tone="amber" label="Due today" />;
  if (status === "overdue")
    return <Badge tone="red" label={`${formatDuration(-remainingDays)} late`} />;

  const isDueSoon = status === "dueSoon";
  return (
    <Column gap="xs" align="flex-end">
      <Text variant="caption" color={isDueSoon ? "amber" : "hint"}>
        {`${formatDuration(remainingDays)} left`}
      </Text>
      <View aria-hidden style={styles.bar}>
        <ProgressBar
          label="Time left"
          tone={isDueSoon ? "amber" : "accent"}
          fraction={remainingDays / goal.everyDays}
        />
      </View>
    </Column>
  );
}

const styles = StyleSheet.create({ bar: { width: 64 } });
