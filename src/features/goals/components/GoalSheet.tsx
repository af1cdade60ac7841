import { deleteGoal, updateGoal } from "@kithline/domain/goals/commands";
import type { Goal } from "@kithline/domain/goals/goal";
import { joinNonEmpty } from "@kithline/domain/text";
import PauseIcon from "lucide-react-native/icons/pause";
import PencilIcon from "lucide-react-native/icons/pencil";
import PlayIcon from "lucide-react-native/icons/play";
import TrashIcon from "lucide-react-native/icons/trash";
import type { ReactNode } from "react";
import { useDrawer } from "core/drawer/use-drawer";
import { MenuItem } from "shared/components/MenuItem";
import { Sheet } from "shared/components/Sheet";
import { showErrorToast, showToast } from "shared/components/Toast";
import { useConfirm } from "shared/hooks/use-confirm";
import { useNow } from "shared/hooks/use-now";
import { formatTimeAgo } from "shared/utils/dates";
import { submitCommand } from "store/sync/thunks";
import { useAppDispatch } from "store/use-store";
import { formatFrequency } from "../frequencies";
import { GoalFormSheet } from "./GoalFormSheets";

interface GoalSheetProps {
  goal: Goal;
  name: string;
  /** `MenuItem` rows that come before the goal's own. */
  children?: ReactNode;
}

export function GoalSheet({ goal, name, children }: GoalSheetProps): ReactNode {
  const { id, active, lastMetAt, targetType, targetId } = goal;
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const { openDrawer } = useDrawer();
  const now = useNow();

  async function toggleActive(): Promise<void> {
    await dispatch(submitCommand(updateGoal, { id, active: !active }));
    showToast(active ? "Goal paused." : "Goal resumed.", {
      label: "Undo",
      onPress: () => dispatch(submitCommand(updateGoal, { id, active })),
    });
  }

  function confirmDeletion(): void {
    confirm({
      title: "Delete this goal?",
      message: `You'll no longer be reminded to reach out to ${name}. What you logged stays.`,
      confirmLabel: "Delete",
      onConfirm: () => dispatch(submitCommand(deleteGoal, { id })),
    });
  }

  const lastMetText = lastMetAt && `Last in touch ${formatTimeAgo(lastMetAt, now)}`;
  const description = joinNonEmpty([formatFrequency(goal.everyDays), lastMetText], " · ");
  return (
    <Sheet isList title={name} description={description}>
      {children}
      <MenuItem
        icon={PencilIcon}
        label="Edit goal"
        onPress={() => openDrawer(<GoalFormSheet target={{ targetType, targetId, name }} />)}
      />
      <MenuItem
        icon={active ? PauseIcon : PlayIcon}
        label={active ? "Pause goal" : "Resume goal"}
        onPress={() => toggleActive().catch(showErrorToast)}
      />
      <MenuItem icon={TrashIcon} tone="red" label="Delete goal" onPress={confirmDeletion} />
    </Sheet>
  );
}
