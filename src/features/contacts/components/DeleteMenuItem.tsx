import type { Contact } from "@kithline/domain/contacts/contact";
import TrashIcon from "lucide-react-native/icons/trash";
import type { ReactNode } from "react";
import { MenuItem } from "shared/components/MenuItem";
import { useContactDeletion } from "../hooks/use-contact-deletion";

interface DeleteMenuItemProps {
  contacts: readonly Contact[];
  onDeleted: () => void;
}

export function DeleteMenuItem({ contacts, onDeleted }: DeleteMenuItemProps): ReactNode {
  const { deleteWithUndo } = useContactDeletion();
  return (
    <MenuItem
      icon={TrashIcon}
      tone="red"
      label="Delete"
      onPress={() => deleteWithUndo(contacts, onDeleted)}
    />
  );
}
