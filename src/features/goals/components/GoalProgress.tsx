import type { Goal } from "@kithline/domain/goals/goal";
import { type ReactNode, useMemo } from "react";
import { ProgressBar } from "shared/components/ProgressBar";
import { Column, Row } from "shared/components/Stack";
import { Text } from "shared/components/Text";
import { useNow } from "shared/hooks/use-now";
import { formatDay } from "shared/utils/dates";
import { formatCount } from "shared/utils/format";
import { summarizeGoals } from "store/reminders/goal-selectors";

interface GoalProgressProps {
  goals: readonly Goal[];
  isLarge?: boolean;
}

export function GoalProgress({ goals, isLarge = false }: GoalProgressProps): ReactNode {
  const now = useNow();
  const { activeCount, dueCount, nextDueAt } = useMemo(
    () => summarizeGoals(goals, now),
    [goals, now],
  );
  const titleProps = isLarge ? ({ variant: "title" } as const) : ({ weight: "medium" } as const);
  if (!nextDueAt)
    return <Text {...titleProps}>{`${formatCount(goals.length, "goal")} paused`}</Text>;

  const onTrackCount = activeCount - dueCount;
  return (
    <Column gap="md">
      <Row gap="md" justify="space-between">
        <Text {...titleProps}>
          {`${onTrackCount.toLocaleString()} of ${activeCount.toLocaleString()} on track`}
        </Text>
        <Text variant="small" color="secondary">
          {dueCount > 0 ? `${dueCount.toLocaleString()} due` : `Next: ${formatDay(nextDueAt, now)}`}
        </Text>
      </Row>
      <ProgressBar label="Goals on track" fraction={onTrackCount / activeCount} />
    </Column>
  );
}
