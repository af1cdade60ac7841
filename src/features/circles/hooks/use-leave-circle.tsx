import type { Circle } from "@kithline/domain/circles/circle";
import { circleRoutes } from "@kithline/domain/circles/routes";
import type { Card } from "@kithline/domain/profile/card";
import { joinNonEmpty } from "@kithline/domain/text";
import { useDrawer } from "core/drawer/use-drawer";
import { useAppNavigation } from "core/navigation/use-app-navigation";
import { useConfirm } from "shared/hooks/use-confirm";
import { useUser } from "store/session/use-user";
import { callRouteAndPull } from "store/sync/thunks";
import { useAppDispatch } from "store/use-store";
import { NextOwnerSheet } from "../components/NextOwnerSheet";

/** Returns a function that asks before leaving. An owner first picks the next owner. */
export function useLeaveCircle(circle: Circle): () => void {
  const user = useUser();
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const { openDrawer } = useDrawer();
  const { goBack } = useAppNavigation();

  function confirmLeave(nextOwner?: Card): void {
    const consequences = [
      nextOwner && `${nextOwner.name} becomes the owner.`,
      "You'll lose the feed and the member list. Contacts that you filed stay in a circle of your own.",
    ];
    confirm({
      title: `Leave ${circle.name}?`,
      message: joinNonEmpty(consequences, " "),
      confirmLabel: "Leave",
      async onConfirm() {
        const input = { id: circle.id, nextOwnerId: nextOwner?.id };
        await dispatch(callRouteAndPull(circleRoutes.leaveCircle, input));
        goBack();
      },
    });
  }

  return () =>
    circle.ownerId === user.id
      ? openDrawer(<NextOwnerSheet circle={circle} onPick={confirmLeave} />)
      : confirmLeave();
}
