import type { Contact } from "@kithline/domain/contacts/contact";
import ShieldIcon from "lucide-react-native/icons/shield";
import type { ReactNode } from "react";
import { useDrawer } from "core/drawer/use-drawer";
import { Slot } from "core/features/Slot";
import { ContactMenuItems } from "features/contacts";
import { SafetyMenuItems } from "features/safety";
import { Divider } from "shared/components/Divider";
import { MenuItem } from "shared/components/MenuItem";
import { Sheet } from "shared/components/Sheet";

export function ContactMenu({ contact }: { contact: Contact }): ReactNode {
  const { name, linkedUserId } = contact;
  const { openDrawer } = useDrawer();

  function openSafetyMenu(memberId: string): void {
    openDrawer(
      <Sheet isList title={name}>
        <SafetyMenuItems member={{ id: memberId, name }} />
      </Sheet>,
    );
  }

  return (
    <Sheet isList title={name}>
      <Slot name="contactMenu" contact={contact} />
      <Divider margin="xs" />
      <ContactMenuItems contact={contact} />
      {linkedUserId !== null && (
        <>
          <Divider margin="xs" />
          <MenuItem
            icon={ShieldIcon}
            label="Report or block"
            onPress={() => openSafetyMenu(linkedUserId)}
          />
        </>
      )}
    </Sheet>
  );
}
