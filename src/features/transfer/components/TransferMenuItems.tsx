import type { Contact } from "@kithline/domain/contacts/contact";
import FileDownIcon from "lucide-react-native/icons/file-down";
import ImportIcon from "lucide-react-native/icons/import";
import ShareIcon from "lucide-react-native/icons/share-2";
import type { ReactNode } from "react";
import { useDrawer } from "core/drawer/use-drawer";
import { useAppNavigation } from "core/navigation/use-app-navigation";
import { MenuItem } from "shared/components/MenuItem";
import { showErrorToast } from "shared/components/Toast";
import { useExportContacts } from "../hooks/use-export-contacts";
import { ExportSheet } from "./ExportSheet";

export function ImportMenuItem(): ReactNode {
  const { openPage } = useAppNavigation();
  return (
    <MenuItem
      icon={ImportIcon}
      tone="amber"
      label="Import contacts"
      description="From LinkedIn, Google, a sheet and more"
      onPress={() => openPage("Import")}
    />
  );
}

export function ShareContactMenuItem({ contact }: { contact: Contact }): ReactNode {
  const exportContacts = useExportContacts();
  const options = { format: "vcard", title: contact.name, includesPrivateFields: false } as const;
  return (
    <MenuItem
      icon={ShareIcon}
      label="Share as vCard"
      description="Without your notes"
      onPress={() => exportContacts([contact], options).catch(showErrorToast)}
    />
  );
}

export function ExportGroupMenuItem({ contacts }: { contacts: readonly Contact[] }): ReactNode {
  const { openDrawer } = useDrawer();
  return (
    <MenuItem
      icon={FileDownIcon}
      label="Export"
      onPress={() => openDrawer(<ExportSheet contacts={contacts} />)}
    />
  );
}
