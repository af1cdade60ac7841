import { WAITING_CONTACT_NAME } from "@kithline/domain/exchange/commands";
import { deriveContactId } from "@kithline/domain/exchange/meeting";
import ClockIcon from "lucide-react-native/icons/clock";
import TimerOffIcon from "lucide-react-native/icons/timer-off";
import type { ReactNode } from "react";
import { useAppNavigation } from "core/navigation/use-app-navigation";
import { IconBadge } from "shared/components/IconBadge";
import { ListRow } from "shared/components/ListRow";
import { Text } from "shared/components/Text";
import { formatTime } from "shared/utils/dates";
import type { UnsentScan } from "../hooks/use-unsent-scans";
import { FinishScanButton } from "./FinishScanButton";

export function UnsentScanRow({ entry }: { entry: UnsentScan }): ReactNode {
  const { openPage } = useAppNavigation();
  const { id, at, name, contactId = deriveContactId(id) } = entry.input;
  const title = entry.context?.name ?? (name || WAITING_CONTACT_NAME);

  if (entry.refusal) {
    return (
      <ListRow
        leading={<IconBadge icon={TimerOffIcon} tone="amber" />}
        title={title}
        subtitle="Code expired"
        actions={<FinishScanButton entryId={entry.id} label="Finish" />}
        hasDivider={false}
      />
    );
  }
  return (
    <ListRow
      leading={<IconBadge icon={ClockIcon} tone="amber" />}
      title={title}
      subtitle="Waiting for their card"
      trailing={
        <Text variant="caption" color="hint">
          {formatTime(at)}
        </Text>
      }
      hasDivider={false}
      onPress={() => openPage("Contact", { contactId })}
    />
  );
}
