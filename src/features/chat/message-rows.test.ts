import type { Message } from "@kithline/domain/chat/message";
import { expect, test } from "vitest";
import { mergeMessages } from "./message-history";
import { buildMessageRows } from "./message-rows";

function buildMessage(sequence: number, fields: Partial<Message> = {}): Message {
  return {
    id: `message-${sequence}`,
    conversationId: "conversation",
    clientId: `client-${sequence}`,
    senderId: "ana",
    sequence,
    kind: "text",
    text: "Hello",
    mediaUrl: null,
    createdAt: "2026-03-04T12:00:00.000Z",
    ...fields,
  };
}

function buildRows(storedMessages: Message[], memberReadSequence = 0) {
  return buildMessageRows({
    userId: "ana",
    storedMessages,
    outgoingMessages: [],
    memberReadSequence,
  });
}

test.each([
  ["overlapping runs", [1, 2, 3], [3, 4], [1, 2, 3, 4]],
  ["an older page, newest first", [4, 5], [3, 2], [2, 3, 4, 5]],
  ["runs with a gap between them", [1, 2], [5, 6], [5, 6]],
])("merging %s leaves one run without gaps", (_name, known, added, expectedSequences) => {
  const buildMessages = (sequences: number[]) => sequences.map((value) => buildMessage(value));
  const merged = mergeMessages(buildMessages(known), buildMessages(added));
  expect(merged.map((message) => message.sequence)).toEqual(expectedSequences);
});

test("my messages are read up to the other member's position", () => {
  const rows = buildRows(
    [buildMessage(1), buildMessage(2, { senderId: "ivy" }), buildMessage(3)],
    2,
  );
  expect(rows.map((row) => row.status)).toEqual(["read", "received", "sent"]);
});

test("each day's first message has a heading", () => {
  const nextDay = { createdAt: "2026-03-05T12:00:00.000Z" };
  const rows = buildRows([buildMessage(1), buildMessage(2), buildMessage(3, nextDay)]);
  expect(rows.map((row) => row.isFirstOfDay)).toEqual([true, false, true]);
});

test("a pause ends a group", () => {
  const later = { createdAt: "2026-03-04T12:06:00.000Z" };
  const rows = buildRows([buildMessage(1), buildMessage(2), buildMessage(3, later)]);
  expect(rows.map((row) => row.isLastOfGroup)).toEqual([false, true, true]);
});
