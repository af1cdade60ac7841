import type { ReactNode } from "react";
import { Button } from "shared/components/Button";
import { ListRow } from "shared/components/ListRow";
import { Panel } from "shared/components/Panel";
import { useConfirm } from "shared/hooks/use-confirm";
import { formatDate } from "shared/utils/dates";
import { formatCount } from "shared/utils/format";
import { usePreference } from "store/preferences/use-preference";
import { useAppDispatch, useAppSelector } from "store/use-store";
import { LAST_IMPORT, selectImportedContacts, undoImport } from "../import-thunks";

export function LastImportPanel(): ReactNode {
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const [lastImport] = usePreference(LAST_IMPORT);
  const remainingCount = useAppSelector((state) =>
    lastImport ? selectImportedContacts(state, lastImport.id).length : 0,
  );
  if (!lastImport || remainingCount === 0) return null;

  const countText = formatCount(remainingCount, "contact");
  const confirmUndo = (): void =>
    confirm({
      title: "Undo the last import?",
      message: `${countText} will move to Recently deleted, with any notes and history you've added since.`,
      confirmLabel: "Undo import",
      onConfirm: () => dispatch(undoImport(lastImport.id, { isPermanent: false })),
    });

  return (
    <Panel isPadded={false}>
      <ListRow
        title={`Last import: ${countText}`}
        subtitle={`${formatDate(lastImport.importedAt)} · ${lastImport.sourceName}`}
        actions={<Button variant="link" label="Undo" onPress={confirmUndo} />}
        hasDivider={false}
      />
    </Panel>
  );
}
