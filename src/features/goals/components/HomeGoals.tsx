import ChevronRightIcon from "lucide-react-native/icons/chevron-right";
import TargetIcon from "lucide-react-native/icons/target";
import type { ReactNode } from "react";
import { useDrawer } from "core/drawer/use-drawer";
import { useAppNavigation } from "core/navigation/use-app-navigation";
import { Icon } from "shared/components/Icon";
import { IconBadge } from "shared/components/IconBadge";
import { ListRow } from "shared/components/ListRow";
import { Panel } from "shared/components/Panel";
import { SectionHeading } from "shared/components/SectionHeading";
import { Column } from "shared/components/Stack";
import { Touchable } from "shared/components/Touchable";
import { selectHasActiveContacts } from "store/records/selectors";
import { selectGoals } from "store/reminders/goal-selectors";
import { selectAreRemindersLoading } from "store/reminders/selectors";
import { useAppSelector } from "store/use-store";
import { GoalProgress } from "./GoalProgress";
import { GoalTargetSheet } from "./GoalTargetSheet";

/** Appears once there is someone to set a goal for. */
function FirstGoalPrompt(): ReactNode {
  const { openDrawer } = useDrawer();
  const isVisible = useAppSelector(
    (state) => !selectAreRemindersLoading(state) && selectHasActiveContacts(state),
  );
  if (!isVisible) return null;
  return (
    <Column>
      <SectionHeading title="Goals" />
      <Column gutter>
        <Panel isPadded={false}>
          <ListRow
            leading={<IconBadge icon={TargetIcon} tone="violet" />}
            title="Set your first goal"
            subtitle="Choose how often to catch up"
            trailing={<Icon icon={ChevronRightIcon} color="hint" />}
            hasDivider={false}
            onPress={() => openDrawer(<GoalTargetSheet />)}
          />
        </Panel>
      </Column>
    </Column>
  );
}

export function HomeGoals(): ReactNode {
  const { openPage } = useAppNavigation();
  const goals = useAppSelector(selectGoals);
  if (goals.length === 0) return <FirstGoalPrompt />;

  const openGoals = (): void => openPage("Goals");

  return (
    <Column>
      <SectionHeading title="Goals" action={{ label: "See all", onPress: openGoals }} />
      <Column gutter>
        <Touchable onPress={openGoals}>
          <Panel>
            <GoalProgress goals={goals} />
          </Panel>
        </Touchable>
      </Column>
    </Column>
  );
}
