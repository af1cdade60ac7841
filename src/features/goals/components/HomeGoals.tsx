import type { ReactNode } from "react";
import { useAppNavigation } from "core/navigation/use-app-navigation";
import { Panel } from "shared/components/Panel";
import { SectionHeading } from "shared/components/SectionHeading";
import { Column } from "shared/components/Stack";
import { Touchable } from "shared/components/Touchable";
import { selectGoals } from "store/reminders/goal-selectors";
import { useAppSelector } from "store/use-store";
import { GoalProgress } from "./GoalProgress";

export function HomeGoals(): ReactNode {
  const { openPage } = useAppNavigation();
  const goals = useAppSelector(selectGoals);
  if (goals.length === 0) return null;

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
