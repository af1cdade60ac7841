import type { Contact } from "@kithline/domain/contacts/contact";
import { useDrawer } from "core/drawer/use-drawer";
import { ContactPickerSheet } from "features/contacts";
import { useMessageContact } from "./use-message-contact";

function hasAccount(contact: Contact): boolean {
  return contact.linkedUserId !== null;
}

export function useNewMessageSheet(): () => void {
  const { openDrawer } = useDrawer();
  const messageContact = useMessageContact();
  return () =>
    openDrawer(
      <ContactPickerSheet
        title="Contacts on Kithline"
        filter={hasAccount}
        onPick={([contact]) => contact && messageContact(contact)}
      />,
    );
}
