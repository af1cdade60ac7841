import { importContacts } from "@kithline/domain/transfer/commands";
import { isFromImport } from "@kithline/domain/transfer/import-chunks";
import CircleAlertIcon from "lucide-react-native/icons/circle-alert";
import CloudCheckIcon from "lucide-react-native/icons/cloud-check";
import CloudOffIcon from "lucide-react-native/icons/cloud-off";
import CloudUploadIcon from "lucide-react-native/icons/cloud-upload";
import type { ReactNode } from "react";
import { shallowEqual } from "react-redux";
import { useAppNavigation } from "core/navigation/use-app-navigation";
import { DetailLine } from "shared/components/DetailLine";
import { Panel } from "shared/components/Panel";
import { ProgressBar } from "shared/components/ProgressBar";
import { selectIsOnline } from "store/network/slice";
import { selectCommandEntries } from "store/sync/selectors";
import { useAppSelector } from "store/use-store";
import type { SavedImport } from "../import-thunks";

export function UploadProgress({ savedImport }: { savedImport: SavedImport }): ReactNode {
  const { id: importId, contactCount } = savedImport;
  const { openPage } = useAppNavigation();
  const isOnline = useAppSelector(selectIsOnline);
  const entries = useAppSelector(
    (state) => selectCommandEntries(state, importContacts),
    shallowEqual,
  );
  const unsentEntries = entries.filter(({ input }) =>
    isFromImport(input.contacts[0]?.id ?? "", importId),
  );
  const sentCount = unsentEntries.reduce(
    (count, { input }) => count - input.contacts.length,
    contactCount,
  );
  const refusal = unsentEntries.find((entry) => entry.refusal)?.refusal;

  function renderStatus(): ReactNode {
    if (refusal) {
      const action = { label: "Review", onPress: () => openPage("UnsentChanges") };
      return <DetailLine icon={CircleAlertIcon} text={refusal.message} action={action} />;
    }
    if (sentCount === contactCount)
      return <DetailLine icon={CloudCheckIcon} text="Saved to your account" />;
    if (!isOnline) {
      return (
        <DetailLine
          icon={CloudOffIcon}
          text="Saved on this device. They'll reach your account when you're back online."
        />
      );
    }
    const countText = `${sentCount.toLocaleString()} of ${contactCount.toLocaleString()}`;
    return (
      <DetailLine
        icon={CloudUploadIcon}
        text={`${countText} saved to your account. No need to wait here.`}
      />
    );
  }

  return (
    <Panel>
      {renderStatus()}
      <ProgressBar
        label="Saving to your account"
        fraction={sentCount / contactCount}
        tone={refusal ? "red" : "accent"}
      />
    </Panel>
  );
}
