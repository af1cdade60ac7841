import PlusIcon from "lucide-react-native/icons/plus";
import TargetIcon from "lucide-react-native/icons/target";
import { type ReactNode, useMemo } from "react";
import { useDrawer } from "core/drawer/use-drawer";
import { Button } from "shared/components/Button";
import { EmptyState } from "shared/components/EmptyState";
import { FillScrollView } from "shared/components/FillScrollView";
import { IconButton } from "shared/components/IconButton";
import { List } from "shared/components/List";
import { Page } from "shared/components/Page";
import { SectionHeading } from "shared/components/SectionHeading";
import { SkeletonList } from "shared/components/Skeleton";
import { useNow } from "shared/hooks/use-now";
import { getDayNumber } from "shared/utils/day-numbers";
import { selectGoals } from "store/reminders/goal-selectors";
import { selectAreRemindersLoading } from "store/reminders/selectors";
import { useAppSelector } from "store/use-store";
import { GoalRow } from "../components/GoalRow";
import { GoalsOverview } from "../components/GoalsOverview";
import { GoalTargetSheet } from "../components/GoalTargetSheet";
import { buildGoalRows } from "../goal-rows";

export function GoalsPage(): ReactNode {
  const { openDrawer } = useDrawer();
  const now = useNow();
  const isLoading = useAppSelector(selectAreRemindersLoading);
  const goals = useAppSelector(selectGoals);
  const today = getDayNumber(now.toMillis());
  const rows = useMemo(() => buildGoalRows(goals, today), [goals, today]);
  const addGoal = (): void => openDrawer(<GoalTargetSheet />);

  function renderList(): ReactNode {
    if (isLoading) return <SkeletonList />;
    if (goals.length === 0) {
      return (
        <FillScrollView>
          <EmptyState
            icon={TargetIcon}
            tone="violet"
            title="No goals yet"
            message="Choose how often to keep in touch with a person or a circle, and you'll be reminded when it's time."
          >
            <Button icon={PlusIcon} label="Set goal" onPress={addGoal} />
          </EmptyState>
        </FillScrollView>
      );
    }
    return (
      <List
        data={rows}
        extraData={now}
        keyExtractor={(row) => row.key}
        getItemType={(row) => row.type}
        ListHeaderComponent={<GoalsOverview goals={goals} />}
        maintainVisibleContentPosition={{ disabled: true }}
        renderItem={({ item }) =>
          item.type === "heading" ? (
            <SectionHeading title={item.key} />
          ) : (
            <GoalRow goal={item.goal} now={now} />
          )
        }
      />
    );
  }

  return (
    <Page title="Goals" right={<IconButton icon={PlusIcon} label="New goal" onPress={addGoal} />}>
      {renderList()}
    </Page>
  );
}
