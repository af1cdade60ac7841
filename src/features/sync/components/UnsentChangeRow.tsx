import { getCommand } from "@kithline/domain/registry";
import { joinNonEmpty } from "@kithline/domain/text";
import ClockIcon from "lucide-react-native/icons/clock";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Slot } from "core/features/Slot";
import { layout, spacing } from "core/theme/theme";
import { Button } from "shared/components/Button";
import { IconBadge } from "shared/components/IconBadge";
import { ListRow } from "shared/components/ListRow";
import { Notice } from "shared/components/Notice";
import { Panel } from "shared/components/Panel";
import { Row } from "shared/components/Stack";
import { Text } from "shared/components/Text";
import { showErrorToast } from "shared/components/Toast";
import { useConfirm } from "shared/hooks/use-confirm";
import type { OutboxEntry } from "store/sync/outbox-entry";
import { selectFailureMessage } from "store/sync/selectors";
import { discardOutboxEntries, retryOutboxEntries } from "store/sync/thunks";
import { useAppDispatch, useAppSelector } from "store/use-store";

export function UnsentChangeRow({ entry }: { entry: OutboxEntry }): ReactNode {
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const failureMessage = useAppSelector((state) => selectFailureMessage(state, entry.id));
  const { title, typedValues = [] } = getCommand(entry.commandName).describe(
    entry.input,
    entry.context,
  );

  if (!entry.refusal && !failureMessage) {
    const subtitle = joinNonEmpty(typedValues, " · ") || "Waiting to be sent";
    return <ListRow leading={<IconBadge icon={ClockIcon} />} title={title} subtitle={subtitle} />;
  }

  function confirmDiscard(): void {
    confirm({
      title: "Discard this change?",
      message: "It hasn't been saved anywhere else.",
      confirmLabel: "Discard change",
      onConfirm: () => dispatch(discardOutboxEntries([entry.id])),
    });
  }

  const typedText = joinNonEmpty(typedValues, "\n");
  return (
    <Panel style={styles.panel}>
      <Text weight="semibold">{title}</Text>
      {entry.refusal ? (
        <Notice message={entry.refusal.message} />
      ) : (
        <Notice tone="neutral" icon={ClockIcon} message={failureMessage} />
      )}
      {typedText !== "" && (
        <Text selectable variant="small" color="secondary">
          {typedText}
        </Text>
      )}
      <Slot name="refusedWriteActions" entryId={entry.id} />
      <Row gap="sm">
        <Button fill size="small" variant="secondary" label="Discard" onPress={confirmDiscard} />
        <Button
          fill
          size="small"
          variant="secondary"
          label="Retry"
          onPress={() => dispatch(retryOutboxEntries([entry.id])).catch(showErrorToast)}
        />
      </Row>
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { marginHorizontal: layout.gutter, marginBottom: spacing.md },
});
