import * as z from "zod";
import { deriveId } from "../ids";
import { MEDIA_TYPES } from "../media/media";
import type { Card } from "../profile/card";
import type { Collection } from "../sync/collection";

export const MESSAGE_KINDS = ["text", ...MEDIA_TYPES] as const;

export const CHAT_EVENTS = {
  send: "message:send",
  newMessage: "message:new",
  read: "message:read",
  conversationUpdate: "conversation:update",
} as const;

export const messageSchema = z.object({
  id: z.string(),
  conversationId: z.string(),
  clientId: z.string(),
  senderId: z.string(),
  /** Counts from 1 in each conversation without gaps, so a device can tell what it is missing. */
  sequence: z.number(),
  kind: z.enum(MESSAGE_KINDS),
  text: z.string(),
  mediaUrl: z.string().nullable(),
  createdAt: z.string(),
});

export type Message = z.output<typeof messageSchema>;

/** What a message has before the server gives it a position. */
export type MessageContent = Omit<Message, "sequence">;

export interface PendingMessage extends MessageContent {
  recipient: Card;
}

/** Exists on the sender's device only, from a send until the pull that brings the stored copy. */
export const pendingMessageCollection: Collection<PendingMessage, never> = {
  name: "pendingMessages",
  label: "message",
  indexes: [],
  bucketCount: 8,
};

/** Including the sender means that one member's `clientId` can never collide with another's. */
export function getMessageId(senderId: string, clientId: string): string {
  return deriveId(clientId, `message/${senderId}`);
}
