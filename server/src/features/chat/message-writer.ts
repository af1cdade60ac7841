import { conversationCollection } from "@kithline/domain/chat/conversation";
import { CHAT_EVENTS } from "@kithline/domain/chat/message";
import { logSentMessages } from "@kithline/domain/chat/timeline-entries";
import { and, eq, max, sql } from "drizzle-orm";
import type { ServerContext } from "../../context";
import { equalsAny } from "../../db/columns";
import { definePreparedQuery } from "../../db/database";
import { selectJsonRows, serializeJsonRows } from "../../db/json-rows";
import { getUserRoom } from "../../sockets/rooms";
import type { Write } from "../../sync/write";
import { presentMessage } from "./messages";
import { logReceivedMessages } from "./received-entries";
import { type MessageRow, messagesTable, participantsTable } from "./tables";

export type NewMessage = Omit<MessageRow, "sequence">;

const getLastSequencesQuery = definePreparedQuery((db) => {
  const newest = db
    .select({ sequence: max(messagesTable.sequence).as("last_sequence") })
    .from(messagesTable)
    .where(eq(messagesTable.conversationId, participantsTable.conversationId))
    .as("newest");
  return db
    .select({ conversationId: participantsTable.conversationId, sequence: newest.sequence })
    .from(participantsTable)
    .crossJoinLateral(newest)
    .where(
      and(
        eq(participantsTable.userId, sql.placeholder("senderId")),
        equalsAny(participantsTable.conversationId, sql.placeholder("conversationIds")),
      ),
    )
    .prepare("select_last_sequences");
});

const getInsertParticipantsQuery = definePreparedQuery((db) =>
  db
    .insert(participantsTable)
    .select(selectJsonRows(participantsTable))
    .prepare("insert_participants"),
);

const getInsertMessagesQuery = definePreparedQuery((db) =>
  db.insert(messagesTable).select(selectJsonRows(messagesTable)).prepare("insert_messages"),
);

async function assignSequences(
  { db }: Write,
  senderId: string,
  messages: readonly NewMessage[],
): Promise<MessageRow[]> {
  const conversationIds = messages.map((message) => message.conversationId);
  const rows = await getLastSequencesQuery(db).execute({ senderId, conversationIds });
  const lastSequences = new Map(rows.map((row) => [row.conversationId, row.sequence]));
  return messages.map((message) => {
    const sequence = (lastSequences.get(message.conversationId) ?? 0) + 1;
    lastSequences.set(message.conversationId, sequence);
    return { ...message, sequence };
  });
}

async function startConversations({ db }: Write, rows: readonly MessageRow[]): Promise<void> {
  const participants = rows
    .filter((row) => row.sequence === 1)
    .flatMap(({ conversationId, senderId, recipientId }) => [
      { conversationId, userId: senderId, otherUserId: recipientId, readSequence: 0 },
      { conversationId, userId: recipientId, otherUserId: senderId, readSequence: 0 },
    ]);
  if (participants.length === 0) return;
  await getInsertParticipantsQuery(db).execute({
    rows: serializeJsonRows(participantsTable, participants),
  });
}

function emitMessageEvents({ sockets, config }: ServerContext, row: MessageRow): void {
  const participantIds = [row.senderId, row.recipientId].sort();
  const participants = sockets.to(participantIds.map(getUserRoom));
  if (row.mediaId) {
    // A media URL is signed for one viewer.
    for (const userId of participantIds) {
      const message = presentMessage({ config, userId }, row);
      sockets.to(getUserRoom(userId)).emit(CHAT_EVENTS.newMessage, message);
    }
  } else {
    participants.emit(
      CHAT_EVENTS.newMessage,
      presentMessage({ config, userId: row.senderId }, row),
    );
  }
  const conversation = { id: row.conversationId, participantIds, lastMessageAt: row.createdAt };
  participants.emit(CHAT_EVENTS.conversationUpdate, conversation);
}

/** Stores `messages` in order. `write` must hold the locks of the sender and every recipient. */
export async function insertMessages(
  write: Write,
  senderId: string,
  messages: readonly NewMessage[],
): Promise<MessageRow[]> {
  if (messages.length === 0) return [];
  const rows = await assignSequences(write, senderId, messages);
  await startConversations(write, rows);
  await getInsertMessagesQuery(write.db).execute({ rows: serializeJsonRows(messagesTable, rows) });

  const recipientIds = rows.map((row) => row.recipientId);
  await logSentMessages(await write.lockRecords(senderId), recipientIds);
  await logReceivedMessages(write, senderId, recipientIds);

  for (const row of rows) {
    write.markChanged([senderId, row.recipientId], conversationCollection, [row.conversationId]);
    write.afterCommit((context) => emitMessageEvents(context, row));
  }
  return rows;
}
