import type { Contact } from "@kithline/domain/contacts/contact";
import type { ExportFormat } from "@kithline/domain/transfer/contact-export";
import ContactRoundIcon from "lucide-react-native/icons/contact-round";
import FileSpreadsheetIcon from "lucide-react-native/icons/file-spreadsheet";
import { type ReactNode, useState } from "react";
import { useDrawer } from "core/drawer/use-drawer";
import { Button } from "shared/components/Button";
import { ChipSelect, type SelectOption } from "shared/components/ChipSelect";
import { Notice } from "shared/components/Notice";
import { Sheet } from "shared/components/Sheet";
import { Toggle } from "shared/components/Toggle";
import { useAsyncAction } from "shared/hooks/use-async-action";
import { formatCount } from "shared/utils/format";
import { useExportContacts } from "../hooks/use-export-contacts";

const FORMAT_OPTIONS: SelectOption<ExportFormat>[] = [
  { value: "vcard", label: "vCard", icon: ContactRoundIcon },
  { value: "csv", label: "CSV", icon: FileSpreadsheetIcon },
];

interface ExportSheetProps {
  contacts: readonly Contact[];
  /** A backup starts with my notes included. A group is often sent to someone, so it does not. */
  isBackup?: boolean;
}

export function ExportSheet({ contacts, isBackup = false }: ExportSheetProps): ReactNode {
  const { closeDrawer } = useDrawer();
  const exportContacts = useExportContacts();
  const [format, setFormat] = useState<ExportFormat>("vcard");
  const [includesPrivateFields, setIncludesPrivateFields] = useState(isBackup);
  const exporting = useAsyncAction(async () => {
    await exportContacts(contacts, { format, title: "Kithline contacts", includesPrivateFields });
    closeDrawer();
  });

  return (
    <Sheet
      title={`Export ${formatCount(contacts.length, "contact")}`}
      description="vCard opens in phones and address books. CSV opens in spreadsheets."
    >
      <ChipSelect label="Format" options={FORMAT_OPTIONS} value={format} onChange={setFormat} />
      <Toggle
        label="Include my notes"
        description="With where and when we met"
        value={includesPrivateFields}
        onChange={setIncludesPrivateFields}
      />
      <Notice message={exporting.errorMessage} />
      <Button label="Export" isLoading={exporting.isPending} onPress={() => exporting.run()} />
    </Sheet>
  );
}
