import { accountRoutes } from "@kithline/domain/accounts/routes";
import { CHAT_EVENTS } from "@kithline/domain/chat/message";
import { contactCollection } from "@kithline/domain/contacts/contact";
import { contactRoutes } from "@kithline/domain/contacts/routes";
import { createId } from "@kithline/domain/ids";
import { LIMITS } from "@kithline/domain/limits";
import { splitIntoChunks } from "@kithline/domain/objects";
import { afterAll, expect, onTestFinished, test, vi } from "vitest";
import type { ApiMember } from "../../dev/api-member";
import { buildMessageInput } from "../../dev/chat-messages";
import { openChatSocket } from "../support/chat-actions";
import { startScopedDevice } from "../support/scoped-device";
import { startServerProcesses } from "../support/server-process";
import { createUniqueEmail } from "../support/test-server";
import { scale } from "./scale";
import { cutConnections } from "./server-faults";

const CONCURRENCY = 20;
const SOCKETS_PER_MEMBER = 10;

vi.setConfig({ testTimeout: scale.timeoutMs });
const cluster = await startServerProcesses(2);
afterAll(cluster.close);

/** Calls `action` with each index below `count`, `CONCURRENCY` at a time. */
async function runInBatches<Result>(count: number, action: (index: number) => Promise<Result>) {
  const results: Result[] = [];
  for (const indexes of splitIntoChunks([...Array(count).keys()], CONCURRENCY)) {
    results.push(...(await Promise.all(indexes.map(action))));
  }
  return results;
}

async function openSocket(serverIndex: number, member: ApiMember) {
  const socket = await openChatSocket(cluster.servers[serverIndex].url, member);
  onTestFinished(socket.close);
  return socket;
}

test("two servers that start together on an empty database apply each migration once", async () => {
  const { rows } = await cluster.pool.query(
    "SELECT DISTINCT count(*)::int FROM drizzle.__drizzle_migrations GROUP BY hash",
  );
  expect(rows).toEqual([{ count: 1 }]);
  expect(cluster.servers.map((server) => server.getOutput())).toEqual(["", ""]);
});

test("a 20 kB chat event reaches a socket on the other process", async () => {
  const [sender, recipient] = await runInBatches(2, () => cluster.createMember());
  const recipientSocket = await openSocket(1, recipient);
  // JSON spends six bytes on a control character, which makes this the largest valid message.
  const text = "\u0001".repeat(LIMITS.textLength);

  await (await openSocket(0, sender)).sendMessage(buildMessageInput(sender, recipient, { text }));

  expect(JSON.stringify(text).length).toBeGreaterThan(20_000);
  await expect
    .poll(() => recipientSocket.listPayloads(CHAT_EVENTS.newMessage))
    .toMatchObject([{ text }]);
});

test("a rate limit counts the requests of both processes", async () => {
  const body = JSON.stringify({ email: createUniqueEmail() });
  const statuses = await runInBatches(8, async (index) => {
    const url = cluster.servers[index % 2].url + accountRoutes.requestSignInCode.path;
    const headers = { "content-type": "application/json" };
    return (await fetch(url, { method: "POST", headers, body })).status;
  });
  expect(statuses.sort()).toEqual([204, 204, 204, 204, 204, 429, 429, 429]);
});

test(`${scale.guestCount} guests behind one IP address sign in`, async () => {
  const guests = await runInBatches(scale.guestCount, () => cluster.createMember());
  expect(new Set(guests.map((guest) => guest.id)).size).toBe(scale.guestCount);
});

test(`${scale.socketCount} sockets stay open, and each gets every message of its member once`, async () => {
  const members = await runInBatches(scale.socketCount / SOCKETS_PER_MEMBER, () =>
    cluster.createMember(),
  );
  const getMember = (index: number) => members[index % members.length];
  const sockets = await runInBatches(scale.socketCount, (index) =>
    openSocket(Math.floor(index / members.length) % 2, getMember(index)),
  );
  const onDisconnect = vi.fn();
  for (const socket of sockets) socket.subscribe("disconnect", onDisconnect);

  await runInBatches(sockets.length, (index) =>
    sockets[index].sendMessage(buildMessageInput(getMember(index), getMember(index + 1))),
  );

  const countReceivedMessages = (socket: (typeof sockets)[number], index: number) =>
    socket
      .listPayloads(CHAT_EVENTS.newMessage)
      .filter(({ senderId }) => senderId !== getMember(index).id).length;
  await expect
    .poll(() => new Set(sockets.map(countReceivedMessages)))
    .toEqual(new Set([SOCKETS_PER_MEMBER]));
  expect(onDisconnect).not.toHaveBeenCalled();
});

test("a device gets a change that was made while its server had lost the database", async () => {
  const member = await cluster.createMember();
  const device = await startScopedDevice(cluster.servers[0], member);
  // This handshake started after the device's, so the device's socket is connected by now.
  await openSocket(0, member);
  await device.waitUntilSynced();

  await cutConnections(cluster, 0);
  await member.api.call(contactRoutes.createContact, { id: createId(), name: "Ben Adler" });

  await expect
    .poll(() => device.listRecords(contactCollection), { timeout: 30_000 })
    .toMatchObject([{ name: "Ben Adler" }]);
});
