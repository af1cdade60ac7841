import type { Card } from "@kithline/domain/profile/card";
import UserIcon from "lucide-react-native/icons/user";
import UserPlusIcon from "lucide-react-native/icons/user-plus";
import type { ReactNode } from "react";
import { useAppNavigation } from "core/navigation/use-app-navigation";
import { useBlocking } from "features/safety";
import { MenuItem } from "shared/components/MenuItem";
import { showErrorToast, showToast } from "shared/components/Toast";
import { selectContactForMember } from "store/records/selectors";
import type { AppThunk } from "store/types";
import { useAppDispatch, useAppSelector } from "store/use-store";
import { addMemberContact } from "../add-member-contact";

interface MemberContactMenuItemProps {
  member: Card;
  /** Replaces the usual way of saving the contact. */
  addContact?: AppThunk<Promise<unknown>>;
}

/** Opens the member's contact, or offers to add one unless they are blocked. */
export function MemberContactMenuItem({
  member,
  addContact,
}: MemberContactMenuItemProps): ReactNode {
  const dispatch = useAppDispatch();
  const { openPage } = useAppNavigation();
  const { isBlocked } = useBlocking(member);
  const contactId = useAppSelector((state) => selectContactForMember(state, member.id)?.id);

  function saveContact(): void {
    dispatch(addContact ?? addMemberContact(member)).then(
      () => showToast(`${member.name} is in your contacts.`),
      showErrorToast,
    );
  }

  if (contactId) {
    const openContact = (): void => openPage("Contact", { contactId });
    return <MenuItem icon={UserIcon} tone="accent" label="View contact" onPress={openContact} />;
  }
  if (isBlocked) return null;
  return (
    <MenuItem icon={UserPlusIcon} tone="accent" label="Add to contacts" onPress={saveContact} />
  );
}
