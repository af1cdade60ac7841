import type { Goal } from "@kithline/domain/goals/goal";
import { compareNewestFirst } from "@kithline/domain/instants";
import { FlashList } from "@shopify/flash-list";
import PlusIcon from "lucide-react-native/icons/plus";
import TargetIcon from "lucide-react-native/icons/target";
import { type ReactNode, useMemo } from "react";
import { useDrawer } from "core/drawer/use-drawer";
import { Button } from "shared/components/Button";
import { EmptyState } from "shared/components/EmptyState";
import { IconButton } from "shared/components/IconButton";
import { Page } from "shared/components/Page";
import { SkeletonList } from "shared/components/Skeleton";
import { useNow } from "shared/hooks/use-now";
import { selectGoals } from "store/reminders/goal-selectors";
import { selectAreRemindersLoading } from "store/reminders/selectors";
import { useAppSelector } from "store/use-store";
import { GoalRow } from "../components/GoalRow";
import { GoalTargetSheet } from "../components/GoalTargetSheet";

/** Orders the soonest first and paused goals last. */
function compareGoals(first: Goal, second: Goal): number {
  return (
    Number(second.active) - Number(first.active) || compareNewestFirst(second.dueAt, first.dueAt)
  );
}

export function GoalsPage(): ReactNode {
  const { openDrawer } = useDrawer();
  const now = useNow();
  const isLoading = useAppSelector(selectAreRemindersLoading);
  const goals = useAppSelector(selectGoals);
  const sortedGoals = useMemo(() => [...goals].sort(compareGoals), [goals]);
  const addGoal = (): void => openDrawer(<GoalTargetSheet />);

  function renderList(): ReactNode {
    if (isLoading) return <SkeletonList />;
    if (goals.length === 0) {
      return (
        <EmptyState
          icon={TargetIcon}
          title="No goals yet"
          message="Choose how often to keep in touch with a person or a circle, and you'll be reminded when it's time."
        >
          <Button icon={PlusIcon} label="Set goal" onPress={addGoal} />
        </EmptyState>
      );
    }
    return (
      <FlashList
        data={sortedGoals}
        extraData={now}
        keyExtractor={(goal) => goal.id}
        maintainVisibleContentPosition={{ disabled: true }}
        renderItem={({ item }) => <GoalRow goal={item} now={now} />}
      />
    );
  }

  return (
    <Page title="Goals" right={<IconButton icon={PlusIcon} label="New goal" onPress={addGoal} />}>
      {renderList()}
    </Page>
  );
}
