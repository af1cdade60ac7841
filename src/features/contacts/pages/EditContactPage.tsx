import { updateContact } from "@kithline/domain/contacts/commands";
import { type Contact, contactCollection } from "@kithline/domain/contacts/contact";
import { pickChangedFields } from "@kithline/domain/objects";
import RefreshIcon from "lucide-react-native/icons/refresh-cw";
import UserXIcon from "lucide-react-native/icons/user-x";
import { type ReactNode, useState } from "react";
import type { PageProps } from "core/navigation/routes";
import { useAppNavigation } from "core/navigation/use-app-navigation";
import { MissingRecordPage } from "shared/components/MissingRecordPage";
import { Notice } from "shared/components/Notice";
import { useForm } from "shared/hooks/use-form";
import { getFirstName } from "shared/utils/format";
import { useContact, useIsLoading } from "store/records/use-records";
import { submitCommand } from "store/sync/thunks";
import { useAppDispatch } from "store/use-store";
import { ContactForm } from "../components/ContactForm";
import { buildFormValues, contactFormSchema } from "../contact-form";

const TITLE = "Edit contact";

function EditContactForm({ contact }: { contact: Contact }): ReactNode {
  const dispatch = useAppDispatch();
  const { goBack } = useAppNavigation();
  // Comparing with the contact as first shown keeps another device's edits out of this patch.
  const [original] = useState(contact);

  const form = useForm({
    initialValues: buildFormValues(original),
    schema: contactFormSchema,
    async onSubmit(fields) {
      const patch = pickChangedFields(original, fields);
      if (Object.keys(patch).length > 0) {
        // A waiting scan may link this contact before the patch arrives, to a card not yet seen.
        const keepCardValues = original.linkedUserId === null;
        await dispatch(submitCommand(updateContact, { ...patch, id: original.id, keepCardValues }));
      }
      goBack();
    },
  });

  const header = contact.linkedUserId !== null && (
    <Notice
      tone="neutral"
      icon={RefreshIcon}
      message={`This contact follows ${getFirstName(contact.name)}'s card. A field that you change keeps your version.`}
    />
  );
  return <ContactForm title={TITLE} form={form} contactId={contact.id} header={header} />;
}

export function EditContactPage({ route }: PageProps<"EditContact">): ReactNode {
  const contact = useContact(route.params.contactId);
  const isLoading = useIsLoading(contactCollection);
  if (contact) return <EditContactForm contact={contact} />;
  return (
    <MissingRecordPage
      pageTitle={TITLE}
      isLoading={isLoading}
      icon={UserXIcon}
      title="Contact not found"
      message="They may have been deleted."
      tabName="Contacts"
    />
  );
}
