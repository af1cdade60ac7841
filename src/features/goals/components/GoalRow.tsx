import type { Goal } from "@kithline/domain/goals/goal";
import { joinNonEmpty } from "@kithline/domain/text";
import CircleDashedIcon from "lucide-react-native/icons/circle-dashed";
import TargetIcon from "lucide-react-native/icons/target";
import UserIcon from "lucide-react-native/icons/user";
import type { DateTime } from "luxon";
import type { ReactNode } from "react";
import { useDrawer } from "core/drawer/use-drawer";
import { useAppNavigation } from "core/navigation/use-app-navigation";
import { LogMenuItem } from "features/timeline";
import { Avatar } from "shared/components/Avatar";
import { IconBadge } from "shared/components/IconBadge";
import { ListRow } from "shared/components/ListRow";
import { MenuItem } from "shared/components/MenuItem";
import { useContact } from "store/records/use-records";
import { selectGoalTarget } from "store/reminders/goal-selectors";
import { useAppSelector } from "store/use-store";
import { formatFrequency } from "../frequencies";
import { formatNextDate } from "../goal-text";
import { GoalSheet } from "./GoalSheet";
import { GoalStatus } from "./GoalStatus";

interface GoalRowProps {
  goal: Goal;
  now: DateTime;
}

/** A goal among others, named after its contact or circle. */
export function GoalRow({ goal, now }: GoalRowProps): ReactNode {
  const { openDrawer } = useDrawer();
  const { openPage } = useAppNavigation();
  const target = useAppSelector((state) => selectGoalTarget(state, goal));
  const contact = useContact(goal.targetType === "contact" ? goal.targetId : null);
  if (!target) return null;

  const isCircle = goal.targetType === "circle";
  function openTarget(): void {
    if (isCircle) openPage("Circle", { circleId: goal.targetId });
    else openPage("Contact", { contactId: goal.targetId });
  }
  const icon = isCircle ? CircleDashedIcon : UserIcon;
  const sheet = (
    <GoalSheet goal={goal} name={target.name}>
      {contact && <LogMenuItem contact={contact} />}
      <MenuItem
        icon={icon}
        label={isCircle ? "Open circle" : "Open contact"}
        onPress={openTarget}
      />
    </GoalSheet>
  );
  return (
    <ListRow
      leading={isCircle ? <IconBadge icon={icon} tone="violet" /> : <Avatar person={target} />}
      title={target.name}
      subtitle={joinNonEmpty([formatFrequency(goal.everyDays), formatNextDate(goal, now)], " · ")}
      trailing={<GoalStatus goal={goal} now={now} />}
      onPress={() => openDrawer(sheet)}
    />
  );
}

/** A goal on the page of its contact, whose name is `name`. */
export function ContactGoalRow({ goal, now, name }: GoalRowProps & { name: string }): ReactNode {
  const { openDrawer } = useDrawer();
  return (
    <ListRow
      leading={<IconBadge icon={TargetIcon} tone="accent" />}
      title={formatFrequency(goal.everyDays)}
      subtitle={formatNextDate(goal, now)}
      trailing={<GoalStatus goal={goal} now={now} />}
      onPress={() => openDrawer(<GoalSheet goal={goal} name={name} />)}
    />
  );
}
