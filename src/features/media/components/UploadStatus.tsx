import type { ReactNode } from "react";
import { radius, spacing } from "core/theme/theme";
import { createThemedStyles } from "core/theme/use-theme";
import { Button } from "shared/components/Button";
import { ProgressBar } from "shared/components/ProgressBar";
import { Column, Row } from "shared/components/Stack";
import { Text } from "shared/components/Text";
import { useConfirm } from "shared/hooks/use-confirm";
import { selectIsOnline } from "store/network/slice";
import { selectOutboxEntries } from "store/sync/selectors";
import { discardOutboxEntries } from "store/sync/thunks";
import { useAppDispatch, useAppSelector } from "store/use-store";

/** Renders nothing once the entry is accepted or refused. */
export function UploadStatus({ entryId }: { entryId: string }): ReactNode {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const isOnline = useAppSelector(selectIsOnline);
  const fraction = useAppSelector((state) => state.network.uploadProgress[entryId] ?? 0);
  const isWaiting = useAppSelector((state) =>
    selectOutboxEntries(state).some((entry) => entry.id === entryId && !entry.refusal),
  );
  if (!isWaiting) return null;

  function confirmCancellation(): void {
    confirm({
      title: "Cancel this upload?",
      message: "It won't be sent, and any caption is lost.",
      confirmLabel: "Don't send",
      cancelLabel: "Keep uploading",
      onConfirm: () => dispatch(discardOutboxEntries([entryId])),
    });
  }

  return (
    <Row gap="md" style={styles.panel}>
      <Column fill gap="xs">
        <Text variant="caption" weight="medium" color="secondary">
          {isOnline ? `Uploading ${Math.round(fraction * 100)}%` : "Waiting for a connection"}
        </Text>
        {isOnline && <ProgressBar label="Upload" fraction={fraction} />}
      </Column>
      <Button
        variant="link"
        label="Cancel"
        aria-label="Cancel upload"
        onPress={confirmCancellation}
      />
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  panel: {
    position: "absolute",
    left: spacing.sm,
    right: spacing.sm,
    bottom: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radius.control,
    backgroundColor: colors.page,
  },
}));
