import { createContact } from "@kithline/domain/contacts/commands";
import { createId } from "@kithline/domain/ids";
import type { Card } from "@kithline/domain/profile/card";
import UserIcon from "lucide-react-native/icons/user";
import UserPlusIcon from "lucide-react-native/icons/user-plus";
import type { ReactNode } from "react";
import { useAppNavigation } from "core/navigation/use-app-navigation";
import { SafetyMenuItems, useBlocking } from "features/safety";
import { MenuItem } from "shared/components/MenuItem";
import { Sheet } from "shared/components/Sheet";
import { showErrorToast, showToast } from "shared/components/Toast";
import { formatHeadline } from "shared/utils/format";
import { selectContactForMember } from "store/records/selectors";
import { submitCommand } from "store/sync/thunks";
import { useAppDispatch, useAppSelector } from "store/use-store";

export function ConversationMenu({ member }: { member: Card }): ReactNode {
  const dispatch = useAppDispatch();
  const { openPage } = useAppNavigation();
  const { isBlocked } = useBlocking(member);
  const contact = useAppSelector((state) => selectContactForMember(state, member.id));

  async function addContact(): Promise<void> {
    const input = { id: createId(), linkedUserId: member.id, name: member.name };
    await dispatch(
      submitCommand(createContact, { ...input, source: "discover" }, { context: member }),
    );
    showToast(`${member.name} is in your contacts`);
  }

  return (
    <Sheet isList title={member.name} description={formatHeadline(member)}>
      {contact && (
        <MenuItem
          icon={UserIcon}
          tone="blue"
          label="View contact"
          onPress={() => openPage("Contact", { contactId: contact.id })}
        />
      )}
      {!contact && !isBlocked && (
        <MenuItem
          icon={UserPlusIcon}
          tone="blue"
          label="Add to contacts"
          onPress={() => addContact().catch(showErrorToast)}
        />
      )}
      <SafetyMenuItems member={member} />
    </Sheet>
  );
}
