import { conversationCollection, getConversationId } from "@kithline/domain/chat/conversation";
import { getChatEntryId, getLocalDate } from "@kithline/domain/chat/timeline-entries";
import { type ContactAlias, contactAliasCollection } from "@kithline/domain/contacts/aliases";
import type { TimelineItem } from "@kithline/domain/timeline/item";
import { useMemo } from "react";
import { formatCount } from "shared/utils/format";
import { useRecord, useRecordsBy } from "store/records/use-records";
import { useUser } from "store/session/use-user";
import { countDayMessages } from "../chat-days";

/** Returns `null` unless `item` is the entry that chat writes for a day, and not one logged by hand. */
function findConversationId(
  { id, kind, at, contact }: TimelineItem,
  aliases: readonly ContactAlias[],
  timeZone: string,
): string | null {
  if (!contact.linkedUserId || (kind !== "message" && kind !== "message_received")) return null;
  const date = getLocalDate(at, timeZone);
  const isChatEntry = [contact, ...aliases].some((owner) => getChatEntryId(owner.id, date) === id);
  return isChatEntry ? getConversationId(contact.ownerId, contact.linkedUserId) : null;
}

/** Returns a label such as "4 messages" for a day of chat whose messages are all on this device. */
export function useChatLabel(item: TimelineItem): string | undefined {
  const { timeZone } = useUser();
  const aliases = useRecordsBy(contactAliasCollection, "contactId", item.contact.id);
  const conversationId = useMemo(
    () => findConversationId(item, aliases, timeZone),
    [item, aliases, timeZone],
  );
  const conversation = useRecord(conversationCollection, conversationId);
  const messageCount = conversation && countDayMessages(conversation.recentMessages, item.at);
  return messageCount ? formatCount(messageCount, "message") : undefined;
}
