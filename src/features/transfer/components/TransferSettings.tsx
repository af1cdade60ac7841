import { contactCollection } from "@kithline/domain/contacts/contact";
import { transferRoutes } from "@kithline/domain/transfer/routes";
import FileBracesIcon from "lucide-react-native/icons/file-braces";
import FileDownIcon from "lucide-react-native/icons/file-down";
import type { ReactNode } from "react";
import { useDrawer } from "core/drawer/use-drawer";
import { useServices } from "core/services/use-services";
import { MenuItem } from "shared/components/MenuItem";
import { SectionHeading } from "shared/components/SectionHeading";
import { showErrorToast, showToast } from "shared/components/Toast";
import { useAsyncAction } from "shared/hooks/use-async-action";
import { selectActiveContacts } from "store/records/selectors";
import { useIsLoading } from "store/records/use-records";
import { selectOutboxEntries } from "store/sync/selectors";
import { callRoute } from "store/sync/thunks";
import type { AppThunk } from "store/types";
import { useAppDispatch, useAppSelector } from "store/use-store";
import { ExportSheet } from "./ExportSheet";
import { ImportMenuItem } from "./TransferMenuItems";

/** The server's copy, and the writes on this device that it has not accepted yet. */
function fetchAccountJson(): AppThunk<Promise<string>> {
  return async (dispatch, getState) => {
    const unsentChanges = selectOutboxEntries(getState()).map(
      ({ commandName, input, createdAt }) => ({ commandName, input, createdAt }),
    );
    const accountData = await dispatch(callRoute(transferRoutes.exportAccountData, {}));
    return JSON.stringify({ ...accountData, unsentChanges }, null, 2);
  };
}

export function TransferSettings(): ReactNode {
  const dispatch = useAppDispatch();
  const { sharing } = useServices();
  const { openDrawer } = useDrawer();
  const contacts = useAppSelector(selectActiveContacts);
  const isLoadingContacts = useIsLoading(contactCollection);

  const download = useAsyncAction(async () => {
    const content = await dispatch(fetchAccountJson());
    await sharing.shareTextFile({
      fileName: "Kithline data.json",
      mimeType: "application/json",
      content,
    });
  }, showErrorToast);

  function openExportSheet(): void {
    if (isLoadingContacts) showToast("Your contacts are still loading. Try again in a moment.");
    else if (contacts.length === 0) showToast("You have no contacts to export yet.");
    else openDrawer(<ExportSheet isBackup contacts={contacts} />);
  }

  return (
    <>
      <SectionHeading title="My data" />
      <ImportMenuItem />
      <MenuItem
        icon={FileDownIcon}
        tone="blue"
        label="Export contacts"
        description="As vCard or CSV"
        onPress={openExportSheet}
      />
      <MenuItem
        icon={FileBracesIcon}
        tone="violet"
        label="Download all my data"
        description={download.isPending ? "Preparing your file…" : "Your whole account, as JSON"}
        onPress={() => download.isPending || download.run()}
      />
    </>
  );
}
