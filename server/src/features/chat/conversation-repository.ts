import { buildPage, type Page } from "@kithline/domain/api/pagination";
import {
  type Conversation,
  conversationCollection,
  RECENT_MESSAGE_COUNT,
} from "@kithline/domain/chat/conversation";
import { groupBy } from "@kithline/domain/objects";
import { and, desc, eq, gt, sql } from "drizzle-orm";
import { alias } from "drizzle-orm/pg-core";
import type { MemberContext } from "../../context";
import { equalsAny } from "../../db/columns";
import { definePreparedQuery } from "../../db/database";
import type { Repository } from "../../sync/repository";
import { loadCards } from "../profile/cards";
import { presentMessage } from "./messages";
import { messagesTable, participantsTable } from "./tables";

const CONVERSATION_PAGE_SIZE = 200;

const otherParticipants = alias(participantsTable, "other_participants");
const isRequested = and(
  eq(participantsTable.userId, sql.placeholder("userId")),
  equalsAny(participantsTable.conversationId, sql.placeholder("ids")),
);
const isInConversation = eq(messagesTable.conversationId, participantsTable.conversationId);

/** Relates a participant's row to the messages that they have not read. */
export const isUnreadByParticipant = and(
  isInConversation,
  gt(messagesTable.sequence, participantsTable.readSequence),
  eq(messagesTable.recipientId, participantsTable.userId),
);

const getParticipantsQuery = definePreparedQuery((db) =>
  db
    .select({
      participant: participantsTable,
      memberReadSequence: otherParticipants.readSequence,
      unreadCount: db.$count(messagesTable, isUnreadByParticipant),
    })
    .from(participantsTable)
    .innerJoin(
      otherParticipants,
      and(
        eq(otherParticipants.userId, participantsTable.otherUserId),
        eq(otherParticipants.conversationId, participantsTable.conversationId),
      ),
    )
    .where(isRequested)
    .orderBy(participantsTable.conversationId)
    .prepare("select_participants"),
);

const getRecentMessagesQuery = definePreparedQuery((db) => {
  const recentMessages = db
    .select()
    .from(messagesTable)
    .where(isInConversation)
    .orderBy(desc(messagesTable.sequence))
    .limit(RECENT_MESSAGE_COUNT)
    .as("message");
  return db
    .select()
    .from(participantsTable)
    .crossJoinLateral(recentMessages)
    .where(isRequested)
    .orderBy(recentMessages.sequence)
    .prepare("select_recent_messages");
});

async function loadConversations(
  context: MemberContext,
  ids: readonly string[],
): Promise<Conversation[]> {
  const { db, userId } = context;
  const rows = await getParticipantsQuery(db).execute({ userId, ids });
  const messageRows = await getRecentMessagesQuery(db).execute({ userId, ids });
  const memberIds = rows.map((row) => row.participant.otherUserId);
  const cards = await loadCards(context, memberIds, "public");
  const messagesByConversationId = groupBy(
    messageRows.map((row) => presentMessage(context, row.message)),
    (message) => message.conversationId,
  );

  return rows.flatMap(({ participant, memberReadSequence, unreadCount }) => {
    const { conversationId, otherUserId, readSequence, cardBeforeBlock } = participant;
    const member = cards.get(otherUserId) ?? cardBeforeBlock;
    const recentMessages = messagesByConversationId.get(conversationId) ?? [];
    const lastMessage = recentMessages.at(-1);
    // The other account was deleted between the queries.
    if (!member || !lastMessage) return [];
    return {
      id: conversationId,
      participantIds: [userId, otherUserId].sort(),
      lastMessageAt: lastMessage.createdAt,
      member,
      unreadCount,
      readSequence,
      memberReadSequence,
      recentMessages,
    };
  });
}

export const conversationRepository: Repository<Conversation> = {
  collection: conversationCollection,
  load: loadConversations,
};

export async function listConversations(
  context: MemberContext,
  cursor: string | undefined,
): Promise<Page<Conversation>> {
  const { userId, conversationId } = participantsTable;
  const rows = await context.db
    .select({ id: conversationId })
    .from(participantsTable)
    .where(and(eq(userId, context.userId), cursor ? gt(conversationId, cursor) : undefined))
    .orderBy(conversationId)
    .limit(CONVERSATION_PAGE_SIZE + 1);
  const ids = rows.map((row) => row.id);
  return buildPage(await loadConversations(context, ids), CONVERSATION_PAGE_SIZE, ({ id }) => id);
}
