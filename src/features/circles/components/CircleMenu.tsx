import type { Circle } from "@kithline/domain/circles/circle";
import { deleteCircle } from "@kithline/domain/circles/commands";
import LogOutIcon from "lucide-react-native/icons/log-out";
import PencilIcon from "lucide-react-native/icons/pencil";
import TrashIcon from "lucide-react-native/icons/trash";
import type { ReactNode } from "react";
import { useDrawer } from "core/drawer/use-drawer";
import { Slot } from "core/features/Slot";
import { useAppNavigation } from "core/navigation/use-app-navigation";
import { MenuItem } from "shared/components/MenuItem";
import { Sheet } from "shared/components/Sheet";
import { useConfirm } from "shared/hooks/use-confirm";
import { useUser } from "store/session/use-user";
import { submitCommand } from "store/sync/thunks";
import { useAppDispatch } from "store/use-store";
import { useLeaveCircle } from "../hooks/use-leave-circle";
import { CircleFormSheet } from "./CircleFormSheet";

export function CircleMenu({ circle }: { circle: Circle }): ReactNode {
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const { openDrawer } = useDrawer();
  const { goBack } = useAppNavigation();
  const startLeaving = useLeaveCircle(circle);
  const isOwner = useUser().id === circle.ownerId;
  const canManage = isOwner && !circle.eventId;
  const canLeave = !isOwner || (canManage && circle.memberCount > 1);

  function confirmDeletion(): void {
    const sharedLoss = circle.isDetached
      ? ""
      : "Its posts are deleted and its members lose access. ";
    confirm({
      title: `Delete ${circle.name}?`,
      message: `${sharedLoss}Your filing and any goal for it are removed. Your contacts stay.`,
      confirmLabel: "Delete",
      async onConfirm() {
        await dispatch(submitCommand(deleteCircle, { id: circle.id }));
        goBack();
      },
    });
  }

  return (
    <Sheet isList title={circle.name}>
      {canManage && (
        <MenuItem
          icon={PencilIcon}
          label="Edit circle"
          onPress={() => openDrawer(<CircleFormSheet circle={circle} />)}
        />
      )}
      <Slot name="circleMenu" circleId={circle.id} />
      {canLeave && <MenuItem icon={LogOutIcon} label="Leave circle" onPress={startLeaving} />}
      {canManage && (
        <MenuItem icon={TrashIcon} tone="red" label="Delete circle" onPress={confirmDeletion} />
      )}
    </Sheet>
  );
}
