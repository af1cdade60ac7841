import type { Card } from "../profile/card";
import { defineCommand } from "../sync/command";
import type { RecordTransaction } from "../sync/record-transaction";
import { conversationCollection } from "./conversation";
import { unreadEmailSettingCollection } from "./email-setting";
import {
  CHAT_EVENTS,
  getMessageId,
  type PendingMessage,
  pendingMessageCollection,
} from "./message";
import { chatRoutes, type MessageInput } from "./routes";

export const MESSAGE_KIND_LABELS = { text: "Message", image: "Photo", video: "Video" } as const;

export function buildPendingMessage(
  { ownerId, now }: Pick<RecordTransaction, "ownerId" | "now">,
  { conversationId, clientId, kind, text, mediaUrl = null }: MessageInput,
  recipient: Card,
): PendingMessage {
  const id = getMessageId(ownerId, clientId);
  const content = { kind, text, mediaUrl };
  return { id, conversationId, clientId, senderId: ownerId, recipient, createdAt: now, ...content };
}

export const sendMessage = defineCommand({
  name: "sendMessage",
  route: chatRoutes.sendMessage,
  socketEvent: CHAT_EVENTS.send,
  // It writes no record that another message shares, so a refused message holds back no others.
  async apply(records, input, recipient: Card) {
    records.put(pendingMessageCollection, buildPendingMessage(records, input, recipient));
  },
  describe: ({ kind, text }, recipient) => ({
    title: `${MESSAGE_KIND_LABELS[kind]} to ${recipient.name}`,
    typedValues: [text],
  }),
  // The recipient identifies the conversation, and also orders a message against a block.
  getOrderingKeys: ({ recipientId, conversationId }) => [recipientId ?? conversationId],
});

export const markRead = defineCommand({
  name: "markRead",
  route: chatRoutes.markRead,
  socketEvent: CHAT_EVENTS.read,
  async apply(records, { conversationId, sequence }) {
    const conversation = await records.get(conversationCollection, conversationId);
    const readSequence = sequence ?? conversation?.recentMessages.at(-1)?.sequence ?? 0;
    if (!conversation || readSequence <= conversation.readSequence) return;
    const unreadCount = conversation.recentMessages.filter(
      (message) => message.senderId !== records.ownerId && message.sequence > readSequence,
    ).length;
    records.put(conversationCollection, { ...conversation, readSequence, unreadCount });
  },
  describe: () => ({ title: "Marking a chat as read" }),
});

export const setUnreadEmail = defineCommand({
  name: "setUnreadEmail",
  route: chatRoutes.setUnreadEmail,
  async apply(records, { isEnabled }) {
    const { ownerId } = records;
    records.put(unreadEmailSettingCollection, { id: ownerId, ownerId, isEnabled });
  },
  describe: ({ isEnabled }) => ({ title: `Turning unread emails ${isEnabled ? "on" : "off"}` }),
});
