import { joinNonEmpty } from "@kithline/domain/text";
import type { LucideIcon } from "lucide-react-native";
import CheckIcon from "lucide-react-native/icons/check";
import CheckCheckIcon from "lucide-react-native/icons/check-check";
import ClockIcon from "lucide-react-native/icons/clock";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { spacing } from "core/theme/theme";
import { Button } from "shared/components/Button";
import { Icon } from "shared/components/Icon";
import { Column, Row } from "shared/components/Stack";
import { Text } from "shared/components/Text";
import { showErrorToast } from "shared/components/Toast";
import { useConfirm } from "shared/hooks/use-confirm";
import { formatTime } from "shared/utils/dates";
import { discardOutboxEntries, retryOutboxEntries } from "store/sync/thunks";
import { useAppDispatch } from "store/use-store";
import type { MessageRow, MessageStatus } from "../message-rows";

const STATUS_DISPLAYS: Partial<Record<MessageStatus, { label: string; icon: LucideIcon }>> = {
  sending: { label: "Sending", icon: ClockIcon },
  sent: { label: "Sent", icon: CheckIcon },
  read: { label: "Read", icon: CheckCheckIcon },
};

function RefusalLine({ entryId, reason }: { entryId: string; reason: string }): ReactNode {
  const dispatch = useAppDispatch();
  const confirm = useConfirm();

  function confirmDiscard(): void {
    confirm({
      title: "Discard this message?",
      message: "It wasn't delivered, and it will be removed from this chat.",
      confirmLabel: "Discard message",
      onConfirm: () => dispatch(discardOutboxEntries([entryId])),
    });
  }

  return (
    <Column align="flex-end">
      <Text variant="caption" color="red" align="right" role="alert">
        {reason}
      </Text>
      <Row gap="lg">
        <Button variant="link" label="Discard" onPress={confirmDiscard} />
        <Button
          variant="link"
          label="Retry"
          onPress={() => dispatch(retryOutboxEntries([entryId])).catch(showErrorToast)}
        />
      </Row>
    </Column>
  );
}

export function MessageStatusLine({ row }: { row: MessageRow }): ReactNode {
  const { entryId, refusalMessage, createdAt } = row.message;
  if (entryId && refusalMessage) return <RefusalLine entryId={entryId} reason={refusalMessage} />;
  if (!row.isLastOfGroup) return null;

  const display = STATUS_DISPLAYS[row.status];
  return (
    <Row gap="xs" style={styles.line}>
      <Text variant="caption" color="hint">
        {joinNonEmpty([row.status !== "sending" && formatTime(createdAt), display?.label], " · ")}
      </Text>
      {display && (
        <Icon icon={display.icon} size={14} color={row.status === "read" ? "accent" : "hint"} />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ line: { paddingBottom: spacing.xs } });
