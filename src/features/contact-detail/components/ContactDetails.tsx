import type { Contact } from "@kithline/domain/contacts/contact";
import type { ReactNode } from "react";
import { useDrawer } from "core/drawer/use-drawer";
import { Slot } from "core/features/Slot";
import { SectionHeading } from "shared/components/SectionHeading";
import { Column } from "shared/components/Stack";
import { Text } from "shared/components/Text";
import { ContactMethodsSection } from "./ContactMethodsSection";
import { NotesSheet } from "./NotesSheet";
import { OriginSection } from "./OriginSection";

function Paragraph({ text }: { text: string }): ReactNode {
  return (
    <Column gutter>
      <Text variant="small" color="secondary" selectable>
        {text}
      </Text>
    </Column>
  );
}

export function ContactDetails({ contact }: { contact: Contact }): ReactNode {
  const { openDrawer } = useDrawer();
  return (
    <Column>
      <ContactMethodsSection contact={contact} />
      <SectionHeading
        title="Notes"
        action={{
          label: contact.notes ? "Edit notes" : "Add notes",
          onPress: () => openDrawer(<NotesSheet contact={contact} />),
        }}
      />
      <Paragraph text={contact.notes || "Nothing yet. Only you can see your notes."} />
      {contact.bio ? (
        <>
          <SectionHeading title="About" />
          <Paragraph text={contact.bio} />
        </>
      ) : null}
      <Slot name="contactDetails" contact={contact} />
      <OriginSection contact={contact} />
    </Column>
  );
}
