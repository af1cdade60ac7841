import { buildPage, type Page } from "@kithline/domain/api/pagination";
import { conversationCollection } from "@kithline/domain/chat/conversation";
import type { Message } from "@kithline/domain/chat/message";
import { createNotFoundError } from "@kithline/domain/errors";
import { and, desc, eq, lt, or, type SQL } from "drizzle-orm";
import type { MemberContext } from "../../context";
import { signMediaUrl } from "../media/media-urls";
import { findOtherUserIds } from "./participants";
import { type MessageRow, messagesTable } from "./tables";

const MESSAGE_PAGE_SIZE = 50;

export function presentMessage(
  viewer: Pick<MemberContext, "config" | "userId">,
  { mediaId, recipientId: _recipientId, ...message }: MessageRow,
): Message {
  return { ...message, mediaUrl: mediaId && signMediaUrl(viewer, mediaId) };
}

export function buildVisibleMessageCondition(viewerId: string): SQL | undefined {
  return or(eq(messagesTable.senderId, viewerId), eq(messagesTable.recipientId, viewerId));
}

export async function listMessages(
  context: MemberContext,
  conversationId: string,
  beforeSequence: number | undefined,
): Promise<Page<Message>> {
  const otherUserIds = await findOtherUserIds(context, [conversationId]);
  if (!otherUserIds.has(conversationId)) throw createNotFoundError(conversationCollection.label);

  const isBeforeCursor =
    beforeSequence === undefined ? undefined : lt(messagesTable.sequence, beforeSequence);
  const rows = await context.db
    .select()
    .from(messagesTable)
    .where(and(eq(messagesTable.conversationId, conversationId), isBeforeCursor))
    .orderBy(desc(messagesTable.sequence))
    .limit(MESSAGE_PAGE_SIZE + 1);
  const messages = rows.map((row) => presentMessage(context, row));
  return buildPage(messages, MESSAGE_PAGE_SIZE, (message) => String(message.sequence));
}

export async function listAllMessages(context: MemberContext): Promise<Message[]> {
  const rows = await context.db
    .select()
    .from(messagesTable)
    .where(buildVisibleMessageCondition(context.userId))
    .orderBy(messagesTable.conversationId, messagesTable.sequence);
  return rows.map((row) => presentMessage(context, row));
}
