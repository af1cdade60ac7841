import { conversationCollection } from "@kithline/domain/chat/conversation";
import { CHAT_EVENTS } from "@kithline/domain/chat/message";
import {
  buildChatEntry,
  getLocalDate,
  logSentMessages,
} from "@kithline/domain/chat/timeline-entries";
import { timelineCollection } from "@kithline/domain/timeline/entry";
import { and, eq, isNull, max, sql } from "drizzle-orm";
import type { ServerContext } from "../../context";
import { equalsAny } from "../../db/columns";
import { definePreparedQuery } from "../../db/database";
import { selectJsonRows } from "../../db/json-rows";
import { getUserRoom } from "../../sockets/rooms";
import type { Write } from "../../sync/write";
import { contactsTable } from "../contacts/tables";
import { usersTable } from "../profile/tables";
import { timelineEntriesTable } from "../timeline/tables";
import { presentMessage } from "./messages";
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

const getSenderContactsQuery = definePreparedQuery((db) =>
  db
    .select({ id: contactsTable.id, ownerId: contactsTable.ownerId, timeZone: usersTable.timeZone })
    .from(contactsTable)
    .innerJoin(usersTable, eq(usersTable.id, contactsTable.ownerId))
    .where(
      and(
        eq(contactsTable.linkedUserId, sql.placeholder("senderId")),
        equalsAny(contactsTable.ownerId, sql.placeholder("recipientIds")),
        isNull(contactsTable.deletedAt),
      ),
    )
    .prepare("select_sender_contacts"),
);

const getInsertEntriesQuery = definePreparedQuery((db) =>
  db
    .insert(timelineEntriesTable)
    .select(selectJsonRows(timelineEntriesTable))
    .onConflictDoNothing()
    .returning({ id: timelineEntriesTable.id, ownerId: timelineEntriesTable.ownerId })
    .prepare("insert_received_message_entries"),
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
  await getInsertParticipantsQuery(db).execute({ rows: JSON.stringify(participants) });
}

/** A received message is no interaction and sets off no trigger, so one insert serves everyone. */
async function logReceivedMessages(
  write: Write,
  senderId: string,
  recipientIds: readonly string[],
): Promise<void> {
  const { db, now: at } = write;
  const contacts = await getSenderContactsQuery(db).execute({ senderId, recipientIds });
  if (contacts.length === 0) return;
  const entries = contacts.map((contact) => {
    const date = getLocalDate(at, contact.timeZone);
    return buildChatEntry(contact, { kind: "message_received", at, date });
  });
  const insertedRows = await getInsertEntriesQuery(db).execute({ rows: JSON.stringify(entries) });
  for (const { id, ownerId } of insertedRows)
    write.markChanged([ownerId], timelineCollection, [id]);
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
  await getInsertMessagesQuery(write.db).execute({ rows: JSON.stringify(rows) });

  const recipientIds = rows.map((row) => row.recipientId);
  await logSentMessages(await write.lockRecords(senderId), recipientIds);
  await logReceivedMessages(write, senderId, recipientIds);

  for (const row of rows) {
    write.markChanged([senderId, row.recipientId], conversationCollection, [row.conversationId]);
    write.afterCommit((context) => emitMessageEvents(context, row));
  }
  return rows;
}
