import { MESSAGE_KINDS } from "@kithline/domain/chat/message";
import type { Card } from "@kithline/domain/profile/card";
import { isNotNull } from "drizzle-orm";
import {
  boolean,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from "drizzle-orm/pg-core";
import { instant } from "../../db/columns";
import { userReference } from "../profile/tables";

/** Two rows for each conversation, one for each member. */
export const participantsTable = pgTable(
  "participants",
  {
    userId: userReference("user_id"),
    conversationId: uuid("conversation_id").notNull(),
    otherUserId: userReference("other_user_id"),
    readSequence: integer("read_sequence").notNull().default(0),
    /** Shown during a block, so that the conversation looks no different to the blocked member. */
    cardBeforeBlock: jsonb("card_before_block").$type<Card>(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.conversationId] }),
    index().on(table.otherUserId),
  ],
);

export const messagesTable = pgTable(
  "messages",
  {
    id: uuid("id").primaryKey(),
    conversationId: uuid("conversation_id").notNull(),
    sequence: integer("sequence").notNull(),
    clientId: text("client_id").notNull(),
    senderId: userReference("sender_id"),
    recipientId: userReference("recipient_id"),
    kind: text("kind", { enum: MESSAGE_KINDS }).notNull(),
    text: text("text").notNull(),
    mediaId: uuid("media_id"),
    createdAt: instant("created_at").notNull(),
  },
  (table) => [
    uniqueIndex().on(table.conversationId, table.sequence),
    index().on(table.senderId),
    index().on(table.recipientId),
    index().on(table.mediaId).where(isNotNull(table.mediaId)),
  ],
);

export type MessageRow = typeof messagesTable.$inferSelect;

export const unreadEmailSettingsTable = pgTable("unread_email_settings", {
  id: uuid("id").primaryKey(),
  ownerId: userReference("owner_id").unique(),
  isEnabled: boolean("is_enabled").notNull(),
});

/** When each member was last emailed about unread messages and invitations. */
export const unreadEmailsTable = pgTable("unread_emails", {
  userId: userReference("user_id").primaryKey(),
  sentAt: instant("sent_at").notNull(),
});
