import { conversationCollection, getConversationId } from "@kithline/domain/chat/conversation";
import { getMessageId, type Message } from "@kithline/domain/chat/message";
import type { MessageInput } from "@kithline/domain/chat/routes";
import { createNotFoundError, DomainError } from "@kithline/domain/errors";
import { deduplicateBy } from "@kithline/domain/objects";
import type { Card } from "@kithline/domain/profile/card";
import { sql } from "drizzle-orm";
import type { MemberContext } from "../../context";
import { equalsAny } from "../../db/columns";
import { definePreparedQuery } from "../../db/database";
import { consumeRateLimit, type RateLimit } from "../../security/rate-limits";
import { runWrite, type Write } from "../../sync/write";
import { getOwnMedia } from "../media/media-access";
import { loadCards } from "../profile/cards";
import { insertMessages, type NewMessage } from "./message-writer";
import { presentMessage } from "./messages";
import { findOtherUserIds } from "./participants";
import { messagesTable } from "./tables";

const MESSAGES_PER_ACCOUNT: RateLimit = {
  name: "messages",
  maxCount: 3_000,
  windowSeconds: 60 * 60,
  message: "You've sent a lot of messages.",
};

type SendOutcome = Message | DomainError;

interface AddressedInput extends MessageInput {
  id: string;
  /** `undefined` when the conversation is not the sender's. */
  recipientId: string | undefined;
}

const getStoredMessagesQuery = definePreparedQuery((db) =>
  db
    .select()
    .from(messagesTable)
    .where(equalsAny(messagesTable.id, sql.placeholder("ids")))
    .prepare("select_messages_by_id"),
);

async function resolveRecipients(
  sender: MemberContext,
  inputs: readonly MessageInput[],
): Promise<AddressedInput[]> {
  const { userId } = sender;
  const unaddressedIds = inputs.flatMap((input) => (input.recipientId ? [] : input.conversationId));
  const otherUserIds = await findOtherUserIds(sender, unaddressedIds);
  return inputs.map((input) => {
    const recipientId = input.recipientId ?? otherUserIds.get(input.conversationId);
    const isOwn = recipientId && getConversationId(userId, recipientId) === input.conversationId;
    const id = getMessageId(userId, input.clientId);
    return { ...input, id, recipientId: isOwn ? recipientId : undefined };
  });
}

/** Throws a `DomainError` when the message must be refused. */
async function buildNewMessage(
  sender: MemberContext & Write,
  { recipientId, mediaUrl, ...content }: AddressedInput,
  recipientCards: ReadonlyMap<string, Card>,
): Promise<NewMessage> {
  const { userId: senderId, now: createdAt } = sender;
  if (!recipientId) throw createNotFoundError(conversationCollection.label);
  // A block and a deleted account get the same answer.
  if (recipientId === senderId || !recipientCards.has(recipientId)) {
    throw new DomainError(403, "undeliverable", "This message can't be delivered.");
  }
  const media =
    content.kind === "text" ? null : await getOwnMedia(sender, mediaUrl ?? "", content.kind);
  return { ...content, senderId, recipientId, mediaId: media?.id ?? null, createdAt };
}

/** Returns the outcome for each message id. An id that is already stored is a resend. */
async function storeMessages(
  sender: MemberContext & Write,
  inputs: readonly AddressedInput[],
  recipientIds: readonly string[],
): Promise<Map<string, SendOutcome>> {
  const ids = inputs.map((input) => input.id);
  const outcomes = new Map<string, SendOutcome>();
  for (const row of await getStoredMessagesQuery(sender.db).execute({ ids })) {
    outcomes.set(row.id, presentMessage(sender, row));
  }

  const recipientCards = await loadCards(sender, recipientIds, "public");
  const newMessages: NewMessage[] = [];
  for (const input of deduplicateBy(inputs, ({ id }) => id)) {
    if (outcomes.has(input.id)) continue;
    try {
      newMessages.push(await buildNewMessage(sender, input, recipientCards));
    } catch (error) {
      if (!(error instanceof DomainError)) throw error;
      outcomes.set(input.id, error);
    }
  }
  for (const row of await insertMessages(sender, sender.userId, newMessages)) {
    outcomes.set(row.id, presentMessage(sender, row));
  }
  return outcomes;
}

/** Sends one member's messages in one transaction. Each input is stored or refused on its own. */
export async function sendMessages(
  sender: MemberContext,
  inputs: readonly MessageInput[],
): Promise<(SendOutcome | undefined)[]> {
  const { userId } = sender;
  await consumeRateLimit(sender, MESSAGES_PER_ACCOUNT, userId, inputs.length);
  const addressedInputs = await resolveRecipients(sender, inputs);
  const recipientIds = addressedInputs.flatMap((input) => input.recipientId ?? []);
  const outcomes = await runWrite(sender, [userId, ...recipientIds], (write) =>
    storeMessages({ ...write, userId }, addressedInputs, recipientIds),
  );
  return addressedInputs.map((input) => outcomes.get(input.id));
}
