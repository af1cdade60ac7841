import type { Contact } from "@kithline/domain/contacts/contact";
import { useDrawer } from "core/drawer/use-drawer";
import { useAppNavigation } from "core/navigation/use-app-navigation";
import { MessengerSheet } from "features/timeline";

/** Returns a function that opens the chat, or offers other apps for a contact with no account. */
export function useMessageContact(): (contact: Contact) => void {
  const { openDrawer } = useDrawer();
  const { openPage } = useAppNavigation();
  return (contact) => {
    if (contact.linkedUserId) openPage("Conversation", { memberId: contact.linkedUserId });
    else openDrawer(<MessengerSheet contact={contact} />);
  };
}
