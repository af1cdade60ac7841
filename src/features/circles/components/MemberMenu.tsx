import type { Circle } from "@kithline/domain/circles/circle";
import type { CircleMember } from "@kithline/domain/circles/member";
import { circleRoutes } from "@kithline/domain/circles/routes";
import { eventRoutes } from "@kithline/domain/events/routes";
import { joinNonEmpty } from "@kithline/domain/text";
import MessageIcon from "lucide-react-native/icons/message-square";
import UserMinusIcon from "lucide-react-native/icons/user-minus";
import type { ReactNode } from "react";
import { useAppNavigation } from "core/navigation/use-app-navigation";
import { MemberContactMenuItem } from "features/contacts";
import { SafetyMenuItems } from "features/safety";
import { MenuItem } from "shared/components/MenuItem";
import { Sheet } from "shared/components/Sheet";
import { useConfirm } from "shared/hooks/use-confirm";
import { formatHeadline } from "shared/utils/format";
import { useUser } from "store/session/use-user";
import { callRouteAndPull } from "store/sync/thunks";
import { useAppDispatch } from "store/use-store";

export function MemberMenu({
  circle,
  member,
}: {
  circle: Circle;
  member: CircleMember;
}): ReactNode {
  const { card } = member;
  const { id: memberId, name } = card;
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const { openPage } = useAppNavigation();
  const isOwner = useUser().id === circle.ownerId;
  // Only an export keeps the whole card that the attendee shared.
  const exportAttendee =
    circle.eventId && member.sharesCard
      ? callRouteAndPull(eventRoutes.exportAttendees, { id: circle.eventId, userIds: [memberId] })
      : undefined;

  function confirmRemoval(): void {
    confirm({
      title: `Remove ${name}?`,
      message: circle.eventId
        ? "They lose the feed at once. Their ticket stays valid, but they can't rejoin unless you void it and issue them a new one."
        : "They lose the feed at once, and can't come back unless you invite them.",
      confirmLabel: "Remove",
      onConfirm: () =>
        dispatch(callRouteAndPull(circleRoutes.removeMember, { id: circle.id, memberId })),
    });
  }

  return (
    <Sheet
      isList
      title={name}
      description={joinNonEmpty([formatHeadline(card), card.email, card.phone], "\n")}
    >
      <MemberContactMenuItem member={card} addContact={exportAttendee} />
      <MenuItem
        icon={MessageIcon}
        tone="blue"
        label="Message"
        onPress={() => openPage("Conversation", { memberId })}
      />
      <SafetyMenuItems member={card} />
      {isOwner && (
        <MenuItem icon={UserMinusIcon} tone="red" label="Remove member" onPress={confirmRemoval} />
      )}
    </Sheet>
  );
}
