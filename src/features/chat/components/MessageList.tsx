import { conversationCollection } from "@kithline/domain/chat/conversation";
import type { Card } from "@kithline/domain/profile/card";
import MessageSquareIcon from "lucide-react-native/icons/message-square";
import { type ReactNode, type Ref, useMemo } from "react";
import { FlatList, StyleSheet } from "react-native";
import { spacing } from "core/theme/theme";
import { EmptyState } from "shared/components/EmptyState";
import { FillScrollView } from "shared/components/FillScrollView";
import { Notice } from "shared/components/Notice";
import { Skeleton } from "shared/components/Skeleton";
import { Column } from "shared/components/Stack";
import { useNow } from "shared/hooks/use-now";
import { getFirstName } from "shared/utils/format";
import { selectOutgoingMessages } from "store/chat/selectors";
import { useRecord } from "store/records/use-records";
import { useUser } from "store/session/use-user";
import { useAppSelector } from "store/use-store";
import { type MessageHistory, useMessageHistory } from "../hooks/use-message-history";
import { useReadMarking } from "../hooks/use-read-marking";
import { buildMessageRows, type MessageRow } from "../message-rows";
import { MessageItem } from "./MessageItem";

// A new message scrolls into view only when the reader is already near the newest one.
const SCROLL_ANCHOR = { minIndexForVisible: 0, autoscrollToTopThreshold: 120 };

function OlderMessagesStatus({ history }: { history: MessageHistory }): ReactNode {
  if (!history.hasOlder) return null;
  return (
    <Column gutter style={styles.olderStatus}>
      {history.errorMessage ? (
        <Notice
          tone="neutral"
          message="Earlier messages didn't load."
          action={{ label: "Retry", onPress: history.loadOlderPage }}
        />
      ) : (
        <Column accessible gap="xs" role="progressbar" aria-label="Loading earlier messages">
          <Skeleton width="55%" height={40} />
          <Skeleton width="35%" height={40} />
        </Column>
      )}
    </Column>
  );
}

interface MessageListProps {
  conversationId: string;
  member: Card;
  ref: Ref<FlatList<MessageRow>>;
}

export function MessageList({ conversationId, member, ref }: MessageListProps): ReactNode {
  const now = useNow();
  const userId = useUser().id;
  const history = useMessageHistory(conversationId);
  const allOutgoingMessages = useAppSelector(selectOutgoingMessages);
  const conversation = useRecord(conversationCollection, conversationId);
  const memberReadSequence = conversation?.memberReadSequence ?? 0;
  useReadMarking(conversationId);

  const storedMessages = history.messages;
  const rows = useMemo(() => {
    const outgoingMessages = allOutgoingMessages.filter(
      (message) => message.conversationId === conversationId,
    );
    return buildMessageRows({
      userId,
      storedMessages,
      outgoingMessages,
      memberReadSequence,
    }).reverse();
  }, [allOutgoingMessages, conversationId, memberReadSequence, storedMessages, userId]);

  if (rows.length === 0) {
    return (
      <FillScrollView>
        <EmptyState
          icon={MessageSquareIcon}
          tone="blue"
          title={`Say hello to ${getFirstName(member.name)}`}
          message="A chat shows them your name, role and photo. It never shares more of your card."
        />
      </FillScrollView>
    );
  }
  return (
    // An inverted list stays on its newest message when the keyboard opens. FlashList 2.0 has none.
    <FlatList
      ref={ref}
      inverted
      tabIndex={0}
      role="log"
      aria-label="Messages"
      data={rows}
      keyExtractor={(row) => row.message.id}
      renderItem={({ item }) => <MessageItem {...item} now={now} />}
      initialNumToRender={20}
      contentContainerStyle={styles.content}
      maintainVisibleContentPosition={SCROLL_ANCHOR}
      ListFooterComponent={<OlderMessagesStatus history={history} />}
      onEndReachedThreshold={0.5}
      onEndReached={history.errorMessage ? undefined : history.loadOlderPage}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingVertical: spacing.xs },
  olderStatus: { paddingVertical: spacing.sm },
});
