import type { Contact } from "@kithline/domain/contacts/contact";
import UserIcon from "lucide-react-native/icons/user";
import type { ReactNode } from "react";
import { useDrawer } from "core/drawer/use-drawer";
import { DetailLine } from "shared/components/DetailLine";
import { useContact } from "store/records/use-records";
import { ContactPickerSheet } from "./ContactPickerSheet";

interface ContactChoiceLineProps {
  /** Shown until a contact is chosen, and as the picker's title. */
  question: string;
  /** Goes before the chosen contact's name. */
  namePrefix?: string;
  contactId: string | null | undefined;
  filter?: (contact: Contact) => boolean;
  onChange: (contactId: string | null) => void;
}

/** A form's line for one optional contact. */
export function ContactChoiceLine({
  question,
  namePrefix = "",
  contactId,
  filter,
  onChange,
}: ContactChoiceLineProps): ReactNode {
  const { openDrawer } = useDrawer();
  const contact = useContact(contactId);

  function pickContact(): void {
    openDrawer(
      <ContactPickerSheet
        title={question}
        filter={filter}
        onPick={([pickedContact]) => onChange(pickedContact?.id ?? null)}
      />,
    );
  }

  return (
    <DetailLine
      icon={UserIcon}
      text={contact ? namePrefix + contact.name : question}
      action={
        contact
          ? { label: "Remove", onPress: () => onChange(null) }
          : { label: "Choose", onPress: pickContact }
      }
    />
  );
}
