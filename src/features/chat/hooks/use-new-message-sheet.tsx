import { type Contact, contactCollection } from "@kithline/domain/contacts/contact";
import type { ReactNode } from "react";
import { useDrawer } from "core/drawer/use-drawer";
import { ContactPickerSheet } from "features/contacts";
import { selectActiveContacts } from "store/records/selectors";
import { useIsLoading } from "store/records/use-records";
import { useAppSelector } from "store/use-store";
import { NoMembersSheet } from "../components/NoMembersSheet";
import { useMessageContact } from "./use-message-contact";

function hasAccount(contact: Contact): boolean {
  return contact.linkedUserId !== null;
}

function NewMessageSheet(): ReactNode {
  const messageContact = useMessageContact();
  const isLoading = useIsLoading(contactCollection);
  const hasMembers = useAppSelector(selectActiveContacts).some(hasAccount);
  if (!isLoading && !hasMembers) return <NoMembersSheet />;
  return (
    <ContactPickerSheet
      title="Contacts on Kithline"
      filter={hasAccount}
      onPick={([contact]) => contact && messageContact(contact)}
    />
  );
}

export function useNewMessageSheet(): () => void {
  const { openDrawer } = useDrawer();
  return () => openDrawer(<NewMessageSheet />);
}
