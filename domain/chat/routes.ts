import * as z from "zod";
import { createPageSchema } from "../api/pagination";
import type { ParsedInput, Route } from "../api/route";
import { LIMITS } from "../limits";
import { cardSchema } from "../profile/card";
import { createTextSchema, idSchema } from "../validation";
import { conversationSchema } from "./conversation";
import { MESSAGE_KINDS, messageSchema } from "./message";

const conversationParamsSchema = z.object({ conversationId: idSchema });
const sequenceSchema = z.coerce.number<number | string>().pipe(z.int32().min(0));

export const messageTextSchema = createTextSchema("A message", LIMITS.textLength);

export const chatRoutes = {
  getMember: {
    method: "GET",
    path: "/members/:memberId",
    summary: "Read a member's public card",
    params: z.object({ memberId: idSchema }),
    response: cardSchema,
  },
  listConversations: {
    method: "GET",
    path: "/conversations",
    summary: "List my conversations, each with its recent messages",
    query: z.object({ cursor: idSchema.optional() }),
    response: createPageSchema(conversationSchema),
  },
  listMessages: {
    method: "GET",
    path: "/conversations/:conversationId/messages",
    summary: "List the messages before the sequence in `cursor`, newest first",
    params: conversationParamsSchema,
    query: z.object({ cursor: sequenceSchema.optional() }),
    response: createPageSchema(messageSchema),
  },
  sendMessage: {
    method: "POST",
    path: "/conversations/:conversationId/messages",
    summary: "Send a message. The first one of a conversation needs `recipientId`",
    params: conversationParamsSchema,
    body: z
      .object({
        clientId: createTextSchema("The client id", LIMITS.shortTextLength).min(1),
        recipientId: idSchema.optional(),
        kind: z.enum(MESSAGE_KINDS),
        text: messageTextSchema.default(""),
        mediaUrl: createTextSchema("The media address", LIMITS.urlLength).nullish(),
      })
      .refine(({ kind, text }) => kind !== "text" || text !== "", "Write a message.")
      .refine(
        ({ kind, mediaUrl }) => (kind === "text") === !mediaUrl,
        "A photo or video message needs a file, and a text message takes none.",
      ),
    response: messageSchema,
  },
  markRead: {
    method: "DELETE",
    path: "/conversations/:conversationId/unread",
    summary: "Mark the messages up to `sequence` as read, or all of them",
    params: conversationParamsSchema,
    query: z.object({ sequence: sequenceSchema.optional() }),
  },
  setUnreadEmail: {
    method: "PUT",
    path: "/me/unread-email",
    summary: "Switch the email about unread messages and invitations on or off",
    body: z.object({ isEnabled: z.boolean() }),
  },
} satisfies Record<string, Route>;

export type MessageInput = ParsedInput<typeof chatRoutes.sendMessage>;
