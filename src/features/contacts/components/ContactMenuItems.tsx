import type { Contact } from "@kithline/domain/contacts/contact";
import MergeIcon from "lucide-react-native/icons/merge";
import PencilIcon from "lucide-react-native/icons/pencil";
import type { ReactNode } from "react";
import { useDrawer } from "core/drawer/use-drawer";
import { useAppNavigation } from "core/navigation/use-app-navigation";
import { MenuItem } from "shared/components/MenuItem";
import { DeleteMenuItem } from "./DeleteMenuItem";
import { MergePickerSheet } from "./MergePickerSheet";

/** Rows for the More menu of a contact's page. Delete leaves that page. */
export function ContactMenuItems({ contact }: { contact: Contact }): ReactNode {
  const { openDrawer } = useDrawer();
  const { openPage, goBack } = useAppNavigation();
  return (
    <>
      <MenuItem
        icon={PencilIcon}
        label="Edit"
        onPress={() => openPage("EditContact", { contactId: contact.id })}
      />
      <MenuItem
        icon={MergeIcon}
        label="Merge"
        onPress={() => openDrawer(<MergePickerSheet contact={contact} />)}
      />
      <DeleteMenuItem contacts={[contact]} onDeleted={goBack} />
    </>
  );
}
