import CheckIcon from "lucide-react-native/icons/check";
import UndoIcon from "lucide-react-native/icons/undo-2";
import type { ReactNode } from "react";
import { useAppNavigation } from "core/navigation/use-app-navigation";
import { Button } from "shared/components/Button";
import { EmptyState } from "shared/components/EmptyState";
import { Notice } from "shared/components/Notice";
import { ScrollPage } from "shared/components/ScrollPage";
import { Column } from "shared/components/Stack";
import { showToast } from "shared/components/Toast";
import { useAsyncAction } from "shared/hooks/use-async-action";
import { formatCount } from "shared/utils/format";
import { useAppDispatch } from "store/use-store";
import { type SavedImport, undoImport } from "../import-thunks";
import { UploadProgress } from "./UploadProgress";

interface ImportResultProps {
  savedImport: SavedImport;
  onUndone: () => void;
}

export function ImportResult({ savedImport, onUndone }: ImportResultProps): ReactNode {
  const dispatch = useAppDispatch();
  const { openTab } = useAppNavigation();
  const undo = useAsyncAction(async () => {
    await dispatch(undoImport(savedImport.id, { isPermanent: true }));
    showToast("Import undone.");
    onUndone();
  });

  const footer = (
    <>
      <Notice message={undo.errorMessage} />
      <Button
        label="See my contacts"
        disabled={undo.isPending}
        onPress={() => openTab("Contacts")}
      />
      <Button
        variant="secondary"
        icon={UndoIcon}
        label="Undo import"
        isLoading={undo.isPending}
        onPress={() => undo.run()}
      />
    </>
  );

  return (
    <ScrollPage title="Import" footer={footer}>
      <EmptyState
        icon={CheckIcon}
        tone="accent"
        title={`${formatCount(savedImport.contactCount, "contact")} added`}
        message={`From ${savedImport.sourceName}`}
      />
      <Column gutter>
        <UploadProgress savedImport={savedImport} />
      </Column>
    </ScrollPage>
  );
}
