import type { ReactNode } from "react";
import { useDrawer } from "core/drawer/use-drawer";
import type { SlotProps } from "core/features/feature";
import { Badge } from "shared/components/Badge";
import { SectionHeading } from "shared/components/SectionHeading";
import { Column } from "shared/components/Stack";
import { Text } from "shared/components/Text";
import { useNow } from "shared/hooks/use-now";
import { getDayNumber } from "shared/utils/day-numbers";
import { isGoalDue, selectGoalForTarget } from "store/reminders/goal-selectors";
import { useAppSelector } from "store/use-store";
import { formatFrequency } from "../frequencies";
import { buildContactTarget } from "../goal-targets";
import { GoalFormSheet } from "./GoalFormSheets";
import { ContactGoalRow } from "./GoalRow";

export function ContactGoalBadge({ contact }: SlotProps["contactBadges"]): ReactNode {
  const today = getDayNumber(useNow().toMillis());
  const goal = useAppSelector((state) => selectGoalForTarget(state, contact.id));
  if (!goal?.active) return null;
  const frequency = formatFrequency(goal.everyDays);
  return isGoalDue(goal, today) ? (
    <Badge tone="amber" label={`${frequency} · Due`} />
  ) : (
    <Badge tone="accent" label={frequency} />
  );
}

export function ContactGoalSection({ contact }: SlotProps["contactDetails"]): ReactNode {
  const { openDrawer } = useDrawer();
  const now = useNow();
  const goal = useAppSelector((state) => selectGoalForTarget(state, contact.id));
  const openForm = (): void => openDrawer(<GoalFormSheet target={buildContactTarget(contact)} />);
  return (
    <Column>
      <SectionHeading
        title="Keep in touch"
        action={goal ? undefined : { label: "Set goal", onPress: openForm }}
      />
      {goal ? (
        <ContactGoalRow goal={goal} now={now} name={contact.name} />
      ) : (
        <Column gutter>
          <Text variant="small" color="secondary">
            Choose how often, and you'll be reminded when it's been too long.
          </Text>
        </Column>
      )}
    </Column>
  );
}
