import { expect, onTestFinished, test } from "vitest";
import { buildMessageInput } from "../../dev/chat-messages";
import { createPair, openChatSocket } from "../support/chat-actions";
import { startSharedServer } from "../support/shared-server";

const server = await startSharedServer();

test("a handshake that the server failed is tried again", async () => {
  const { ana, ivy } = await createPair(server);
  const handshakeErrors = [new Error("The database is unavailable")];
  server.context.sockets.use((_socket, next) => next(handshakeErrors.pop()));
  const socket = await openChatSocket(server.url, ana);
  onTestFinished(() => socket.close());

  expect(await socket.sendMessage(buildMessageInput(ana, ivy))).toMatchObject({ sequence: 1 });
});

test("an ack timeout replaces the connection", async () => {
  const { ana, ivy } = await createPair(server);
  const socket = await openChatSocket(server.url, ana, 2_000);
  onTestFinished(() => socket.close());
  const reconnection = new Promise((resolve) => socket.subscribe("connect", resolve));

  await expect(socket.emitWithAck("unhandled:event", {})).rejects.toThrow("timed out");
  await reconnection;
  expect(await socket.sendMessage(buildMessageInput(ana, ivy))).toMatchObject({ sequence: 1 });
});
