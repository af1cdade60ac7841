import type { markRead } from "@kithline/domain/chat/commands";
import { conversationCollection, getConversationId } from "@kithline/domain/chat/conversation";
import { CHAT_EVENTS } from "@kithline/domain/chat/message";
import { createNotFoundError } from "@kithline/domain/errors";
import { and, eq, max, type SQL, sql } from "drizzle-orm";
import type { MemberContext } from "../../context";
import { equalsAny } from "../../db/columns";
import { getUserRoom } from "../../sockets/rooms";
import type { CommandRequest } from "../../sync/command-handler";
import type { Write } from "../../sync/write";
import { loadCards } from "../profile/cards";
import { messagesTable, participantsTable } from "./tables";

function buildParticipantCondition(
  userId: string,
  conversationIds: readonly string[],
): SQL | undefined {
  return and(
    eq(participantsTable.userId, userId),
    equalsAny(participantsTable.conversationId, conversationIds),
  );
}

/** Maps each conversation id to its other member. Other people's conversations are left out. */
export async function findOtherUserIds(
  { db, userId }: MemberContext,
  conversationIds: readonly string[],
): Promise<Map<string, string>> {
  if (conversationIds.length === 0) return new Map();
  const rows = await db
    .select()
    .from(participantsTable)
    .where(buildParticipantCondition(userId, conversationIds));
  return new Map(rows.map((row) => [row.conversationId, row.otherUserId]));
}

/** The read position never moves back, nor past the newest message. */
export async function advanceReadSequence(
  request: CommandRequest<typeof markRead.route>,
): Promise<void> {
  const { db, userId } = request;
  const { conversationId, sequence = null } = request.input;
  const lastSequence = db
    .select({ value: max(messagesTable.sequence) })
    .from(messagesTable)
    .where(eq(messagesTable.conversationId, conversationId));
  const [participant] = await db
    .update(participantsTable)
    .set({
      readSequence: sql`greatest(${participantsTable.readSequence}, least(${sequence}, ${lastSequence}))`,
    })
    .where(buildParticipantCondition(userId, [conversationId]))
    .returning();
  if (!participant) throw createNotFoundError(conversationCollection.label);

  const userIds = [userId, participant.otherUserId];
  const receipt = { conversationId, readerId: userId, sequence: participant.readSequence };
  request.markChanged(userIds, conversationCollection, [conversationId]);
  request.afterCommit(({ sockets }) =>
    sockets.to(userIds.map(getUserRoom)).emit(CHAT_EVENTS.read, receipt),
  );
}

/** Keeps the card of `memberId` as the viewer sees it now. Call it before a block is stored. */
export async function saveCardBeforeBlock(viewer: MemberContext, memberId: string): Promise<void> {
  const card = (await loadCards(viewer, [memberId], "public")).get(memberId);
  if (!card) return;
  await viewer.db
    .update(participantsTable)
    .set({ cardBeforeBlock: card })
    .where(buildParticipantCondition(viewer.userId, [getConversationId(viewer.userId, memberId)]));
}

export async function markConversationsChanged(write: Write, memberId: string): Promise<void> {
  const rows = await write.db
    .select()
    .from(participantsTable)
    .where(eq(participantsTable.otherUserId, memberId));
  for (const { userId, conversationId } of rows) {
    write.markChanged([userId], conversationCollection, [conversationId]);
  }
}
