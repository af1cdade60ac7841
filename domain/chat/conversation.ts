import * as z from "zod";
import { deriveId } from "../ids";
import { cardSchema } from "../profile/card";
import type { Collection } from "../sync/collection";
import { messageSchema } from "./message";

/** How many messages of each conversation a device keeps. Older ones are fetched on demand. */
export const RECENT_MESSAGE_COUNT = 30;

/** One participant's view of a conversation. */
export const conversationSchema = z.object({
  id: z.string(),
  participantIds: z.array(z.string()),
  lastMessageAt: z.string(),
  /** The other participant's public card. */
  member: cardSchema,
  unreadCount: z.number(),
  /** The sequence of the newest message that the viewer has read. */
  readSequence: z.number(),
  /** The sequence of the newest message that the other participant has read. */
  memberReadSequence: z.number(),
  /** Oldest first. */
  recentMessages: z.array(messageSchema),
});

export type Conversation = z.output<typeof conversationSchema>;

export const conversationCollection: Collection<Conversation, never> = {
  name: "conversations",
  label: "conversation",
  indexes: [],
  bucketCount: 256,
};

/**
 * Lets a device start a conversation offline. Anyone can compute the id, so the server accepts it
 * only from one of the two members.
 */
export function getConversationId(firstUserId: string, secondUserId: string): string {
  return deriveId([firstUserId, secondUserId].sort().join("/"), "conversation");
}
