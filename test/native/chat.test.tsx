import { conversationCollection, getConversationId } from "@kithline/domain/chat/conversation";
import { getMessageId } from "@kithline/domain/chat/message";
import { chatRoutes } from "@kithline/domain/chat/routes";
import { contactCollection } from "@kithline/domain/contacts/contact";
import { DomainError } from "@kithline/domain/errors";
import { createId } from "@kithline/domain/ids";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { BackHandler } from "react-native";
import { createMemoryServer } from "../stand-ins/memory-server";
import { buildTestContact } from "../support/contact-records";
import { press, renderApp, restartOffline, typeInto } from "./render-app";

const IVY = { id: createId(), name: "Ivy Chen" };

/** Ana has one unread message from Ivy, and Ben as a contact with no account. */
async function openChatsTab() {
  const server = createMemoryServer();
  const session = server.saveMember({ name: "Ana Reyes" });
  const ownerId = session.user.id;
  const conversationId = getConversationId(ownerId, IVY.id);
  const getConversation = () => server.listRecords(ownerId, conversationCollection)[0];

  const buildMessage = (senderId, { clientId, text }, sequence) => ({
    id: getMessageId(senderId, clientId),
    conversationId,
    clientId,
    senderId,
    sequence,
    kind: "text" as const,
    text,
    mediaUrl: null,
    createdAt: new Date().toISOString(),
  });
  const firstMessage = buildMessage(IVY.id, { clientId: "1", text: "See www.example.com/deck" }, 1);
  server.putRecords(ownerId, conversationCollection, [
    {
      id: conversationId,
      participantIds: [ownerId, IVY.id],
      lastMessageAt: firstMessage.createdAt,
      member: IVY,
      unreadCount: 1,
      readSequence: 0,
      memberReadSequence: 0,
      recentMessages: [firstMessage],
    },
  ]);
  server.putRecords(ownerId, contactCollection, [
    buildTestContact({ ownerId, name: IVY.name, linkedUserId: IVY.id }),
    buildTestContact({ ownerId, name: "Ben Adler", email: "ben@example.com" }),
  ]);
  server.setHandler(chatRoutes.sendMessage, (input) => {
    const recentMessages = [firstMessage, buildMessage(ownerId, input, 2)];
    server.putRecords(ownerId, conversationCollection, [{ ...getConversation(), recentMessages }]);
  });

  const app = await renderApp(server, session);
  await press("Chats, 1 new", "tab");
  return {
    ...app,
    server,
    getConversation,
    buildReply: (input) => buildMessage(ownerId, input, 2),
  };
}

async function sendReply(text: string) {
  await press(/^Ivy Chen/);
  await typeInto("Message", text);
  await press("Send");
}

async function scrollToFirstMessage() {
  await press(/^Ivy Chen/);
  fireEvent(await screen.findByLabelText("Messages"), "endReached");
  return screen.findByText("www.example.com/deck");
}

async function reviewBroadcast(text: string) {
  await press("Broadcast");
  await press("Contacts");
  await press(/Ben Adler/, "checkbox");
  await press(/Ivy Chen/, "checkbox");
  await press("Done");
  await typeInto("Message", text);
  await press("Review");
}

test("opening a conversation marks it as read", async () => {
  const { getConversation } = await openChatsTab();
  await press(/^Ivy Chen, 1 unread/);

  expect(getConversation()).toMatchObject({ unreadCount: 0, readSequence: 1 });
});

test("a link in a message opens in another app", async () => {
  const { services } = await openChatsTab();
  await press(/^Ivy Chen/);
  await press("www.example.com/deck", "link");

  expect(services.externalApps.openUrl).toHaveBeenCalledWith("https://www.example.com/deck");
});

test("earlier messages that were loaded are shown after an offline restart", async () => {
  const { server, services, foreground, getConversation, buildReply } = await openChatsTab();
  const conversation = getConversation();
  const recentMessages = [buildReply({ clientId: "2", text: "Thanks" })];
  server.setHandler(chatRoutes.listMessages, () => ({ items: conversation.recentMessages }));
  server.putRecords(conversation.participantIds[0], conversationCollection, [
    { ...conversation, recentMessages, unreadCount: 0 },
  ]);
  act(() => foreground.emit());
  await screen.findByText(/Thanks/);
  await scrollToFirstMessage();
  await restartOffline(server, services);
  await press("Chats", "tab");

  expect(await scrollToFirstMessage()).toBeTruthy();
});

test("a message stays Sending until its ack", async () => {
  const { socket } = await openChatsTab();
  const releaseAcks = socket.holdAcks();
  await sendReply("Thanks");
  expect(await screen.findByText("Sending")).toBeTruthy();

  releaseAcks();
  expect(await screen.findByText(/· Sent$/)).toBeTruthy();
});

test("message:new before the ack shows one bubble", async () => {
  const { socket, buildReply } = await openChatsTab();
  socket.holdAcks();
  await sendReply("Thanks");
  const [input] = socket.listEmittedPayloads("message:send");
  act(() => void socket.emitFromServer("message:new", buildReply(input)));

  await screen.findByText(/· Sent$/);
  expect(screen.getAllByText("Thanks")).toHaveLength(1);
});

test("a refused message keeps its text beside the server's reason", async () => {
  const { server } = await openChatsTab();
  server.setHandler(chatRoutes.sendMessage, () => {
    throw new DomainError(403, "undeliverable", "This message can't be delivered.");
  });
  await sendReply("Thanks");

  expect(await screen.findByText("This message can't be delivered.")).toBeTruthy();
  expect(screen.getByText("Thanks")).toBeTruthy();
});

test("a broadcast hands a contact with no account to the mail app", async () => {
  const { services } = await openChatsTab();
  await reviewBroadcast("Hi {first name}");
  await press("Email them (Bcc)");

  expect(services.externalApps.openUrl).toHaveBeenCalledWith(
    "mailto:?bcc=ben%40example.com&body=Hi%20there",
  );
});

test("a broadcast does not count a contact with no account as sent", async () => {
  await openChatsTab();
  await reviewBroadcast("Hello");
  await press("Send to 1 person");

  expect(await screen.findByText("1 sent · 0 failed")).toBeTruthy();
});

test("the system back button returns from a broadcast's review to its text", async () => {
  const addEventListener = jest.spyOn(BackHandler, "addEventListener");
  await openChatsTab();
  const [, handleBackPress] = addEventListener.mock.lastCall!;
  await reviewBroadcast("Hello");
  act(() => void handleBackPress());

  expect(await screen.findByDisplayValue("Hello")).toBeTruthy();
});

test("a contact is removed from a broadcast by their own chip", async () => {
  await openChatsTab();
  await reviewBroadcast("Hello");
  await press("Back");
  await press("Ben Adler", "checkbox");

  expect(await screen.findByText("1 recipient")).toBeTruthy();
});
