import { accountRoutes } from "@kithline/domain/accounts/routes";
import { RECENT_MESSAGE_COUNT } from "@kithline/domain/chat/conversation";
import { chatRoutes } from "@kithline/domain/chat/routes";
import { createId } from "@kithline/domain/ids";
import { transferRoutes } from "@kithline/domain/transfer/routes";
import { describe, expect, onTestFinished, test } from "vitest";
import type { ApiMember } from "../../dev/api-member";
import { buildMessageInput, sendImage, sendText } from "../../dev/chat-messages";
import {
  createPair,
  fetchConversations,
  fetchMessageTexts,
  openChatSocket,
} from "../support/chat-actions";
import { scanMember } from "../support/exchange-actions";
import { startSharedServer } from "../support/shared-server";
import { createImage, createVideo, uploadFile } from "../support/test-media";
import { startTestServer } from "../support/test-server";

const server = await startSharedServer();

async function openSocket(member: ApiMember, serverUrl = server.url) {
  const socket = await openChatSocket(serverUrl, member);
  onTestFinished(() => socket.close());
  return socket;
}

describe("socket events", () => {
  test("message:send is acknowledged with the stored id", async () => {
    const { ana, ivy } = await createPair(server);
    const ack = await (await openSocket(ana)).sendMessage(buildMessageInput(ana, ivy));

    const [conversation] = await fetchConversations(ivy);
    expect(ack).toMatchObject({ id: conversation!.recentMessages[0]!.id, text: "Hello" });
  });

  test("a reply needs only the conversation's id", async () => {
    const { ana, ivy, conversationId } = await createPair(server);
    await sendText(ana, ivy, "Hello");
    await (
      await openSocket(ivy)
    ).sendMessage({ conversationId, clientId: "1", kind: "text", text: "Hi" });

    expect(await fetchMessageTexts(ana)).toEqual(["Hello", "Hi"]);
  });

  test("the recipient gets message:new and conversation:update", async () => {
    const { ana, ivy, conversationId } = await createPair(server);
    const socket = await openSocket(ivy);
    const message = await sendText(ana, ivy, "Hello");

    await expect.poll(() => socket.listPayloads("message:new")).toEqual([message]);
    await expect
      .poll(() => socket.listPayloads("conversation:update"))
      .toEqual([
        {
          id: conversationId,
          participantIds: [ana.id, ivy.id].sort(),
          lastMessageAt: message.createdAt,
        },
      ]);
  });

  test("message:read reaches the sender", async () => {
    const { ana, ivy, conversationId } = await createPair(server);
    const senderSocket = await openSocket(ana);
    await sendText(ana, ivy, "Hello");
    await (await openSocket(ivy)).emitWithAck("message:read", { conversationId });

    await expect
      .poll(() => senderSocket.listPayloads("message:read"))
      .toEqual([{ conversationId, readerId: ivy.id, sequence: 1 }]);
  });

  test("a 20 kB event crosses two servers", async () => {
    const otherServer = await startTestServer({ environment: server.environment });
    onTestFinished(() => otherServer.close());
    const { ana, ivy } = await createPair(server);
    const socket = await openSocket(ivy, otherServer.url);
    // JSON spends six bytes on a control character.
    const message = await sendText(ana, ivy, "\u0001".repeat(3_500));

    expect(JSON.stringify(message).length).toBeGreaterThan(20_000);
    await expect.poll(() => socket.listPayloads("message:new")).toEqual([message]);
  });

  test.each([
    ["signing out", accountRoutes.signOut],
    ["deleting the account", accountRoutes.deleteAccount],
  ])("%s closes the socket", async (_name, route) => {
    const member = await server.createMember();
    const socket = await openSocket(member);
    const disconnection = new Promise((resolve) => socket.subscribe("disconnect", resolve));
    await member.api.call(route, {});

    expect(await disconnection).toBe("io server disconnect");
  });
});

describe("concurrent sends", () => {
  test("sends that do not wait for their acks are stored in order", async () => {
    const { ana, ivy } = await createPair(server);
    const socket = await openSocket(ana);
    const texts = Array.from({ length: 20 }, (_unused, index) => `Message ${index}`);
    await Promise.all(
      texts.map((text) => socket.sendMessage(buildMessageInput(ana, ivy, { text }))),
    );

    expect(await fetchMessageTexts(ivy)).toEqual(texts);
  });

  test("copies with one clientId store one message", async () => {
    const { ana, ivy } = await createPair(server);
    const socket = await openSocket(ana);
    const [first, repeated] = ["First", "Repeated"].map((text) =>
      buildMessageInput(ana, ivy, { text }),
    );
    await Promise.all(
      [first, repeated, repeated, first].map((input) => socket.sendMessage(input!)),
    );

    expect(await fetchMessageTexts(ivy)).toEqual(["First", "Repeated"]);
  });

  test("a refused message fails alone", async () => {
    const { ana, ivy } = await createPair(server);
    const socket = await openSocket(ana);
    const recipients = [ivy, ivy, { id: createId() }, ivy];
    const acks = await Promise.all(
      recipients.map((recipient) => socket.sendMessage(buildMessageInput(ana, recipient))),
    );

    expect(acks).toMatchObject([
      { sequence: 1 },
      { sequence: 2 },
      { error: { status: 403 } },
      { sequence: 3 },
    ]);
  });

  test("two members who start at once share one conversation, even with one clientId", async () => {
    const { ana, ivy } = await createPair(server);
    const fields = { clientId: "same", text: "Hello" };
    await Promise.all([
      ana.api.call(chatRoutes.sendMessage, buildMessageInput(ana, ivy, fields)),
      ivy.api.call(chatRoutes.sendMessage, buildMessageInput(ivy, ana, fields)),
    ]);

    expect(await fetchConversations(ana)).toMatchObject([
      { recentMessages: [{ sequence: 1 }, { sequence: 2 }] },
    ]);
  });
});

describe("access", () => {
  test("an outsider can neither read nor send in a conversation", async () => {
    const { ana, ivy, conversationId } = await createPair(server);
    const outsider = await server.createMember();
    const socket = await openSocket(outsider);
    await sendText(ana, ivy, "Between us");
    const input = buildMessageInput(ana, ivy);
    const notFound = { error: { status: 404 } };

    await expect(
      outsider.api.call(chatRoutes.listMessages, { conversationId }),
    ).rejects.toMatchObject(notFound.error);
    expect(await socket.sendMessage(input)).toMatchObject(notFound);
    expect(await socket.sendMessage({ ...input, recipientId: undefined })).toMatchObject(notFound);
    expect(await socket.emitWithAck("message:read", { conversationId })).toMatchObject(notFound);
    expect(socket.listPayloads("message:new")).toEqual([]);
    expect(await fetchMessageTexts(ivy)).toEqual(["Between us"]);
  });

  test("a conversation shows the public card, also to someone who holds the whole one", async () => {
    const { ana, ivy } = await createPair(server);
    await scanMember(ivy, ana);
    await sendText(ana, ivy, "Hello");

    const [conversation] = await fetchConversations(ivy);
    expect(Object.keys(conversation!.member).sort()).toEqual([
      "company",
      "id",
      "name",
      "photoUrl",
      "title",
    ]);
  });

  test("the recipient gets a photo under an address of their own", async () => {
    const { ana, ivy } = await createPair(server);
    const sent = await sendImage(ana, ivy, await createImage().toBuffer());

    const [conversation] = await fetchConversations(ivy);
    const { mediaUrl } = conversation!.recentMessages[0]!;
    expect(mediaUrl).not.toBe(sent.mediaUrl);
    expect((await fetch(mediaUrl!)).status).toBe(200);
  });

  test("the recipient can stream a video", async () => {
    const { ana, ivy } = await createPair(server);
    const { url: mediaUrl } = await uploadFile(ana, await createVideo(2));
    await ana.api.call(
      chatRoutes.sendMessage,
      buildMessageInput(ana, ivy, { kind: "video", mediaUrl }),
    );

    const [conversation] = await fetchConversations(ivy);
    const response = await fetch(conversation!.recentMessages[0]!.mediaUrl!, {
      headers: { range: "bytes=0-9" },
    });
    expect(response.status).toBe(206);
  });

  test("a member cannot attach another member's upload", async () => {
    const { ana, ivy } = await createPair(server);
    const { mediaUrl } = await sendImage(ana, ivy, await createImage().toBuffer());

    const input = buildMessageInput(ivy, await server.createMember(), { kind: "image", mediaUrl });
    await expect(ivy.api.call(chatRoutes.sendMessage, input)).rejects.toThrow(
      "isn't one of your uploads",
    );
  });
});

test.each([
  [{ text: "  " }, "Write a message."],
  [{ text: "a".repeat(4_001) }, "A message can be at most 4,000 characters."],
  [
    { kind: "video" as const },
    "A photo or video message needs a file, and a text message takes none.",
  ],
])("an invalid message is refused with its reason (%#)", async (fields, message) => {
  const { ana, ivy } = await createPair(server);
  const ack = await (await openSocket(ana)).sendMessage(buildMessageInput(ana, ivy, fields));
  expect(ack).toMatchObject({ error: { status: 400, message } });
});

test.each([
  ["leaves later messages unread", [1], 2],
  ["never moves back", [2, 1], 1],
  ["cannot cover future messages", [99], 1],
])("the read position %s", async (_name, sequences, expectedUnreadCount) => {
  const { ana, ivy, conversationId } = await createPair(server);
  await sendText(ana, ivy, "One");
  await sendText(ana, ivy, "Two");
  for (const sequence of sequences)
    await ivy.api.call(chatRoutes.markRead, { conversationId, sequence });
  await sendText(ana, ivy, "Three");

  expect(await fetchConversations(ivy)).toMatchObject([{ unreadCount: expectedUnreadCount }]);
});

describe("a long conversation", async () => {
  const { ana, ivy, conversationId } = await createPair(server);
  const sequences = Array.from({ length: 90 }, (_unused, index) => index + 1);
  await Promise.all(sequences.map(() => sendText(ana, ivy, "Hello")));

  test("syncs only its recent messages, and counts every unread one", async () => {
    const [conversation] = await fetchConversations(ivy);
    expect(conversation!.recentMessages.map(({ sequence }) => sequence)).toEqual(
      sequences.slice(-RECENT_MESSAGE_COUNT),
    );
    expect(conversation!.unreadCount).toBe(90);
  });

  test("pages back to its first message", async () => {
    const first = await ivy.api.call(chatRoutes.listMessages, { conversationId });
    const second = await ivy.api.call(chatRoutes.listMessages, {
      conversationId,
      cursor: first.next!,
    });

    expect([...first.items, ...second.items].map(({ sequence }) => sequence)).toEqual(
      sequences.toReversed(),
    );
    expect(second.next).toBeNull();
  });

  test("is complete in the data export", async () => {
    const { data } = await ivy.api.call(transferRoutes.exportAccountData, {});
    expect(data.messages).toHaveLength(90);
  });
});
