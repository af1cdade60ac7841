import { type ReactNode, useMemo } from "react";
import { useAppNavigation } from "core/navigation/use-app-navigation";
import { Panel } from "shared/components/Panel";
import { ProgressBar } from "shared/components/ProgressBar";
import { SectionHeading } from "shared/components/SectionHeading";
import { Column, Row } from "shared/components/Stack";
import { Text } from "shared/components/Text";
import { Touchable } from "shared/components/Touchable";
import { useNow } from "shared/hooks/use-now";
import { formatDay } from "shared/utils/dates";
import { formatCount } from "shared/utils/format";
import { selectGoals, summarizeGoals } from "store/reminders/goal-selectors";
import { useAppSelector } from "store/use-store";

export function HomeGoals(): ReactNode {
  const { openPage } = useAppNavigation();
  const now = useNow();
  const goals = useAppSelector(selectGoals);
  const { activeCount, dueCount, nextDueAt } = useMemo(
    () => summarizeGoals(goals, now),
    [goals, now],
  );
  if (goals.length === 0) return null;

  const openGoals = (): void => openPage("Goals");
  const onTrackCount = activeCount - dueCount;
  const progress = nextDueAt ? (
    <>
      <Row gap="md" justify="space-between">
        <Text weight="medium">
          {`${onTrackCount.toLocaleString()} of ${activeCount.toLocaleString()} on track`}
        </Text>
        <Text variant="small" color="secondary">
          {dueCount > 0 ? `${dueCount.toLocaleString()} due` : `Next: ${formatDay(nextDueAt, now)}`}
        </Text>
      </Row>
      <ProgressBar label="Goals on track" fraction={onTrackCount / activeCount} />
    </>
  ) : (
    <Text color="secondary">{`${formatCount(goals.length, "goal")} paused`}</Text>
  );

  return (
    <Column>
      <SectionHeading title="Goals" action={{ label: "See all", onPress: openGoals }} />
      <Column gutter>
        <Touchable onPress={openGoals}>
          <Panel>{progress}</Panel>
        </Touchable>
      </Column>
    </Column>
  );
}
