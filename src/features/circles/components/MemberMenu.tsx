import type { Circle } from "@kithline/domain/circles/circle";
import type { CircleMember } from "@kithline/domain/circles/member";
import { circleRoutes } from "@kithline/domain/circles/routes";
import { createContact } from "@kithline/domain/contacts/commands";
import { eventRoutes } from "@kithline/domain/events/routes";
import { createId } from "@kithline/domain/ids";
import { joinNonEmpty } from "@kithline/domain/text";
import MessageIcon from "lucide-react-native/icons/message-square";
import UserIcon from "lucide-react-native/icons/user";
import UserMinusIcon from "lucide-react-native/icons/user-minus";
import UserPlusIcon from "lucide-react-native/icons/user-plus";
import type { ReactNode } from "react";
import { useAppNavigation } from "core/navigation/use-app-navigation";
import { SafetyMenuItems } from "features/safety";
import { MenuItem } from "shared/components/MenuItem";
import { Sheet } from "shared/components/Sheet";
import { showErrorToast, showToast } from "shared/components/Toast";
import { useConfirm } from "shared/hooks/use-confirm";
import { formatHeadline } from "shared/utils/format";
import { selectContactForMember } from "store/records/selectors";
import { useUser } from "store/session/use-user";
import { callRouteAndPull, submitCommand } from "store/sync/thunks";
import { useAppDispatch, useAppSelector } from "store/use-store";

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
  const contact = useAppSelector((state) => selectContactForMember(state, memberId));

  async function addContact(): Promise<void> {
    if (circle.eventId && member.sharesCard) {
      // Only an export keeps the whole card that the attendee shared.
      const input = { id: circle.eventId, userIds: [memberId] };
      await dispatch(callRouteAndPull(eventRoutes.exportAttendees, input));
    } else {
      const input = { id: createId(), name, linkedUserId: memberId, source: "discover" } as const;
      await dispatch(submitCommand(createContact, input, { context: card }));
    }
    showToast(`${name} is in your contacts.`);
  }

  function confirmRemoval(): void {
    confirm({
      title: `Remove ${name}?`,
      message: `They lose the feed at once, and can't come back${circle.eventId ? ". Their ticket stays valid" : " unless you invite them"}.`,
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
      {contact ? (
        <MenuItem
          icon={UserIcon}
          tone="accent"
          label="View contact"
          onPress={() => openPage("Contact", { contactId: contact.id })}
        />
      ) : (
        <MenuItem
          icon={UserPlusIcon}
          tone="accent"
          label="Add to contacts"
          onPress={() => void addContact().catch(showErrorToast)}
        />
      )}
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
