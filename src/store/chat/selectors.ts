import { buildPendingMessage, sendMessage } from "@kithline/domain/chat/commands";
import { conversationCollection } from "@kithline/domain/chat/conversation";
import {
  type MessageContent,
  type PendingMessage,
  pendingMessageCollection,
} from "@kithline/domain/chat/message";
import { type Contact, contactCollection } from "@kithline/domain/contacts/contact";
import { compareNewestFirst } from "@kithline/domain/instants";
import type { Card } from "@kithline/domain/profile/card";
import { createSelector, weakMapMemoize } from "@reduxjs/toolkit";
import { selectTable } from "store/records/selectors";
import { selectUser } from "store/session/slice";
import { type CommandEntry, filterCommandEntries, selectOutboxEntries } from "store/sync/selectors";
import type { RootState } from "store/types";

/** A message of mine whose stored copy has not been pulled yet. */
export interface OutgoingMessage extends PendingMessage {
  /** `undefined` once the server has acknowledged the message. */
  entryId?: string;
  refusalMessage?: string;
}

export interface ChatSummary {
  member: Card;
  lastMessage: MessageContent & Pick<OutgoingMessage, "entryId" | "refusalMessage">;
  unreadCount: number;
}

/** Presents a member under the name that I know them by, with the fields of a public card. */
export function buildContactCard(memberId: string, contact: Contact): Card {
  const { name, title, company, photoUrl } = contact;
  return { id: memberId, name, title, company, photoUrl };
}

// Memoized, because each ack of a broadcast would otherwise hash every waiting message's id again.
const convertEntry = weakMapMemoize(
  (entry: CommandEntry<typeof sendMessage.route, Card>, ownerId: string): OutgoingMessage => {
    const input = { ...entry.input, mediaUrl: entry.attachment?.localUri };
    const message = buildPendingMessage({ ownerId, now: entry.createdAt }, input, entry.context);
    return { ...message, entryId: entry.id, refusalMessage: entry.refusal?.message };
  },
);

/** Oldest first, refused messages included. */
export const selectOutgoingMessages = createSelector(
  (state: RootState) => selectTable(state, pendingMessageCollection),
  selectOutboxEntries,
  (state: RootState) => selectUser(state)?.id ?? "",
  (pendingMessages, entries, ownerId): OutgoingMessage[] => {
    const messagesById = new Map<string, OutgoingMessage>(
      pendingMessages.list().map((message) => [message.id, message]),
    );
    for (const entry of filterCommandEntries(entries, sendMessage)) {
      const message = convertEntry(entry, ownerId);
      messagesById.set(message.id, message);
    }
    return [...messagesById.values()].sort((first, second) =>
      compareNewestFirst(second.createdAt, first.createdAt),
    );
  },
);

/** Newest first, with the conversations that so far exist only on this device. */
export const selectChatSummaries = createSelector(
  (state: RootState) => selectTable(state, conversationCollection),
  (state: RootState) => selectTable(state, contactCollection),
  selectOutgoingMessages,
  (conversations, contacts, outgoingMessages): ChatSummary[] => {
    const summariesById = new Map<string, ChatSummary>();

    function addMessage(lastMessage: ChatSummary["lastMessage"], card: Card): void {
      const { conversationId, createdAt } = lastMessage;
      if (createdAt < (summariesById.get(conversationId)?.lastMessage.createdAt ?? "")) return;
      const contact = contacts.findBy("linkedUserId", card.id).find(({ deletedAt }) => !deletedAt);
      summariesById.set(conversationId, {
        member: contact ? buildContactCard(card.id, contact) : card,
        lastMessage,
        unreadCount: conversations.get(conversationId)?.unreadCount ?? 0,
      });
    }

    for (const { recentMessages, member } of conversations.list()) {
      const lastMessage = recentMessages.at(-1);
      if (lastMessage) addMessage(lastMessage, member);
    }
    for (const message of outgoingMessages) addMessage(message, message.recipient);
    return [...summariesById.values()].sort((first, second) =>
      compareNewestFirst(first.lastMessage.createdAt, second.lastMessage.createdAt),
    );
  },
);

export const selectUnreadCount = createSelector(
  (state: RootState) => selectTable(state, conversationCollection),
  (conversations) => conversations.list().reduce((sum, { unreadCount }) => sum + unreadCount, 0),
);
