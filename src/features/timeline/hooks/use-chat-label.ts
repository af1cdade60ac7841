import { conversationCollection, getConversationId } from "@kithline/domain/chat/conversation";
import { buildChatEntry, getLocalDate } from "@kithline/domain/chat/timeline-entries";
import type { TimelineItem } from "@kithline/domain/timeline/item";
import { useMemo } from "react";
import { formatCount } from "shared/utils/format";
import { useRecord } from "store/records/use-records";
import { useUser } from "store/session/use-user";
import { countDayMessages } from "../chat-days";

/** Returns `null` unless `item` is the entry that chat writes for a day, and not one logged by hand. */
function findConversationId(
  { id, kind, at, contact }: TimelineItem,
  timeZone: string,
): string | null {
  if (!contact.linkedUserId || (kind !== "message" && kind !== "message_received")) return null;
  const chatEntry = buildChatEntry(contact, { kind, at, date: getLocalDate(at, timeZone) });
  return chatEntry.id === id ? getConversationId(contact.ownerId, contact.linkedUserId) : null;
}

/** Returns a label such as "4 messages" for a day of chat whose messages are all on this device. */
export function useChatLabel(item: TimelineItem): string | undefined {
  const { timeZone } = useUser();
  const conversationId = useMemo(() => findConversationId(item, timeZone), [item, timeZone]);
  const conversation = useRecord(conversationCollection, conversationId);
  const messageCount = conversation && countDayMessages(conversation.recentMessages, item.at);
  return messageCount ? formatCount(messageCount, "message") : undefined;
}
