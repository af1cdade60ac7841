import type { DateTime } from "luxon";
import { memo, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useDrawer } from "core/drawer/use-drawer";
import { spacing } from "core/theme/theme";
import { MediaTile } from "features/media";
import { Column } from "shared/components/Stack";
import { Text } from "shared/components/Text";
import { formatDayHeading } from "shared/utils/dates";
import type { MessageRow } from "../message-rows";
import { MessageMenu } from "./MessageMenu";
import { MessageStatusLine } from "./MessageStatusLine";
import { TextBubble } from "./TextBubble";

interface MessageItemProps extends MessageRow {
  now: DateTime;
}

export const MessageItem = memo(function MessageItem({ now, ...row }: MessageItemProps): ReactNode {
  const { openDrawer } = useDrawer();
  const { kind, text, mediaUrl, createdAt, entryId } = row.message;
  const isMine = row.status !== "received";

  function openMenu(): void {
    openDrawer(<MessageMenu row={row} />);
  }

  return (
    <Column gutter style={styles.item}>
      {row.isFirstOfDay && (
        <Text variant="caption" color="hint" align="center" role="heading" style={styles.heading}>
          {formatDayHeading(createdAt, now)}
        </Text>
      )}
      <Column gap="xs" align={isMine ? "flex-end" : "flex-start"}>
        {kind !== "text" && mediaUrl ? (
          <View style={styles.media}>
            <MediaTile
              media={{ mediaUrl, mediaType: kind }}
              outboxEntryId={row.status === "sending" ? entryId : undefined}
              onLongPress={isMine ? undefined : openMenu}
            />
          </View>
        ) : null}
        {text !== "" && (
          <TextBubble
            text={text}
            isMine={isMine}
            isUndelivered={entryId !== undefined}
            onLongPress={openMenu}
          />
        )}
        <MessageStatusLine row={row} />
      </Column>
    </Column>
  );
});

const styles = StyleSheet.create({
  item: { paddingBottom: spacing.xs },
  heading: { paddingVertical: spacing.sm },
  media: { width: "72%" },
});
