import { contactCollection } from "@kithline/domain/contacts/contact";
import UserXIcon from "lucide-react-native/icons/user-x";
import type { ReactNode } from "react";
import type { PageProps } from "core/navigation/routes";
import { MissingRecordPage } from "shared/components/MissingRecordPage";
import { useContact, useIsLoading } from "store/records/use-records";
import { ContactView } from "../components/ContactView";
import { DeletedContact } from "../components/DeletedContact";

export function ContactPage({ route }: PageProps<"Contact">): ReactNode {
  const contact = useContact(route.params.contactId);
  const isLoading = useIsLoading(contactCollection);

  if (contact?.deletedAt) return <DeletedContact contact={contact} deletedAt={contact.deletedAt} />;
  if (contact) return <ContactView contact={contact} />;
  return (
    <MissingRecordPage
      isLoading={isLoading}
      icon={UserXIcon}
      title="Contact not found"
      message="They may have been deleted for good, or not have reached this device yet."
      tabName="Contacts"
    />
  );
}
