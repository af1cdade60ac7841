import { MESSAGE_KIND_LABELS } from "@kithline/domain/chat/commands";
import { joinNonEmpty } from "@kithline/domain/text";
import type { DateTime } from "luxon";
import type { ReactNode } from "react";
import { View } from "react-native";
import { useAppNavigation } from "core/navigation/use-app-navigation";
import { type ForegroundColor, radius, spacing } from "core/theme/theme";
import { createThemedStyles } from "core/theme/use-theme";
import { useBlocking } from "features/safety";
import { Avatar } from "shared/components/Avatar";
import { Column, Row } from "shared/components/Stack";
import { Text } from "shared/components/Text";
import { Touchable } from "shared/components/Touchable";
import { countDaysSince, formatDay, formatTime } from "shared/utils/dates";
import { getDraftPreference } from "store/chat/drafts";
import type { ChatSummary } from "store/chat/selectors";
import { usePreference } from "store/preferences/use-preference";

const MAX_PREVIEW_LENGTH = 120;

interface Preview {
  prefix?: string;
  prefixColor?: ForegroundColor;
  text: string;
}

const BLOCKED_PREVIEW: Preview = { text: "Blocked" };

function buildPreview({ member, lastMessage, unreadCount }: ChatSummary, draft: string): Preview {
  if (draft.trim() && unreadCount === 0)
    return { prefix: "Draft", prefixColor: "amber", text: draft };
  const text = lastMessage.text || MESSAGE_KIND_LABELS[lastMessage.kind];
  if (lastMessage.refusalMessage) return { prefix: "Not delivered", prefixColor: "red", text };
  if (lastMessage.entryId) return { prefix: "Sending", text };
  return { prefix: lastMessage.senderId === member.id ? undefined : "You", text };
}

export function ChatRow({ chat, now }: { chat: ChatSummary; now: DateTime }): ReactNode {
  const styles = useStyles();
  const { openPage } = useAppNavigation();
  const { member, unreadCount } = chat;
  const [draft] = usePreference(getDraftPreference(member.id));
  const { isBlocked } = useBlocking(member);

  const isUnread = unreadCount > 0;
  const { createdAt } = chat.lastMessage;
  const time =
    countDaysSince(createdAt, now) > 0 ? formatDay(createdAt, now) : formatTime(createdAt);
  const {
    prefix,
    prefixColor = "hint",
    text,
  } = isBlocked ? BLOCKED_PREVIEW : buildPreview(chat, draft);
  const line = text.slice(0, MAX_PREVIEW_LENGTH).replace(/\s+/g, " ");
  const unreadLabel = isUnread && `${unreadCount} unread`;

  return (
    <Touchable
      aria-label={joinNonEmpty([member.name, unreadLabel, prefix, line, time], ", ")}
      onPress={() => openPage("Conversation", { memberId: member.id })}
    >
      <Row gutter gap="md" style={styles.row}>
        <Avatar person={member} size={48} />
        <Column fill style={styles.lines}>
          <Row gap="sm" justify="space-between">
            <Text weight={isUnread ? "semibold" : "medium"} numberOfLines={1}>
              {member.name}
            </Text>
            <Text variant="caption" color={isUnread ? "accent" : "hint"} style={styles.time}>
              {time}
            </Text>
          </Row>
          <Row gap="sm" justify="space-between">
            <Text variant="small" color={isUnread ? "main" : "secondary"} numberOfLines={1}>
              {prefix ? <Text variant="small" color={prefixColor}>{`${prefix}: `}</Text> : null}
              {line}
            </Text>
            {isUnread && (
              <View style={styles.count}>
                <Text variant="caption" weight="semibold" color="page" align="center">
                  {unreadCount.toLocaleString()}
                </Text>
              </View>
            )}
          </Row>
        </Column>
      </Row>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, tones }) => ({
  row: { paddingVertical: spacing.md, borderBottomWidth: 1, borderBottomColor: colors.hairline },
  lines: { gap: 2 },
  time: { flexShrink: 0 },
  count: {
    minWidth: 20,
    paddingHorizontal: 6,
    paddingVertical: 1,
    borderRadius: radius.full,
    backgroundColor: tones.accent.foreground,
  },
}));
