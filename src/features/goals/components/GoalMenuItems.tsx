import { circleCollection } from "@kithline/domain/circles/circle";
import TargetIcon from "lucide-react-native/icons/target";
import type { ReactNode } from "react";
import { useDrawer } from "core/drawer/use-drawer";
import type { SlotProps } from "core/features/feature";
import { MenuItem } from "shared/components/MenuItem";
import { useRecord } from "store/records/use-records";
import { selectGoalForTarget } from "store/reminders/goal-selectors";
import { useAppSelector } from "store/use-store";
import { formatFrequency } from "../frequencies";
import { buildContactTarget, type GoalTarget } from "../goal-targets";
import { GoalFormSheet, GroupGoalFormSheet } from "./GoalFormSheets";
import { GoalSheet } from "./GoalSheet";
import { GoalTargetSheet } from "./GoalTargetSheet";

interface GoalMenuItemProps {
  label: string;
  description?: string;
  sheet: ReactNode;
}

function GoalMenuItem({ sheet, ...texts }: GoalMenuItemProps): ReactNode {
  const { openDrawer } = useDrawer();
  return <MenuItem icon={TargetIcon} tone="violet" {...texts} onPress={() => openDrawer(sheet)} />;
}

function TargetMenuItem({ target }: { target: GoalTarget }): ReactNode {
  const goal = useAppSelector((state) => selectGoalForTarget(state, target.targetId));
  if (!goal) return <GoalMenuItem label="Set goal" sheet={<GoalFormSheet target={target} />} />;
  return (
    <GoalMenuItem
      label="Manage goal"
      description={goal.active ? formatFrequency(goal.everyDays) : "Paused"}
      sheet={<GoalSheet goal={goal} name={target.name} />}
    />
  );
}

export function NewGoalMenuItem(): ReactNode {
  return <GoalMenuItem label="New goal" sheet={<GoalTargetSheet />} />;
}

export function ContactGoalMenuItem({ contact }: SlotProps["contactMenu"]): ReactNode {
  return <TargetMenuItem target={buildContactTarget(contact)} />;
}

export function CircleGoalMenuItem({ circleId }: SlotProps["circleMenu"]): ReactNode {
  const circle = useRecord(circleCollection, circleId);
  if (!circle) return null;
  return (
    <TargetMenuItem target={{ targetType: "circle", targetId: circleId, name: circle.name }} />
  );
}

export function GroupGoalMenuItem({ contacts }: SlotProps["contactGroupMenu"]): ReactNode {
  const [contact] = contacts;
  if (contact && contacts.length === 1) return <ContactGoalMenuItem contact={contact} />;
  const sheet = <GroupGoalFormSheet targets={contacts.map(buildContactTarget)} />;
  return <GoalMenuItem label="Set goal" description="One for each person" sheet={sheet} />;
}
