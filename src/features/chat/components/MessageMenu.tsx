import { MESSAGE_KIND_LABELS } from "@kithline/domain/chat/commands";
import CopyIcon from "lucide-react-native/icons/copy";
import FlagIcon from "lucide-react-native/icons/flag";
import type { ReactNode } from "react";
import { useServices } from "core/services/use-services";
import { useReportSheet } from "features/safety";
import { MenuItem } from "shared/components/MenuItem";
import { Sheet } from "shared/components/Sheet";
import { showErrorToast, showToast } from "shared/components/Toast";
import { formatDateAndTime } from "shared/utils/dates";
import type { MessageRow } from "../message-rows";

export function MessageMenu({ row: { message, status } }: { row: MessageRow }): ReactNode {
  const { sharing } = useServices();
  const openReportSheet = useReportSheet();

  function copyText(): void {
    sharing.copyText(message.text).then(() => showToast("Message copied."), showErrorToast);
  }

  return (
    <Sheet
      isList
      title={MESSAGE_KIND_LABELS[message.kind]}
      description={formatDateAndTime(message.createdAt)}
    >
      {message.text !== "" && <MenuItem icon={CopyIcon} label="Copy text" onPress={copyText} />}
      {status === "received" && (
        <MenuItem
          icon={FlagIcon}
          label="Report message"
          onPress={() => openReportSheet({ targetType: "message", targetId: message.id })}
        />
      )}
    </Sheet>
  );
}
