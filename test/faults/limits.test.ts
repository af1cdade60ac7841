import type { Route } from "@kithline/domain/api/route";
import { chatRoutes } from "@kithline/domain/chat/routes";
import { postRoutes } from "@kithline/domain/circles/post-routes";
import { circleRoutes } from "@kithline/domain/circles/routes";
import { contactRoutes } from "@kithline/domain/contacts/routes";
import { eventRoutes } from "@kithline/domain/events/routes";
import { createId } from "@kithline/domain/ids";
import { LIMITS } from "@kithline/domain/limits";
import { profileRoutes } from "@kithline/domain/profile/routes";
import { recoveryRoutes } from "@kithline/domain/recovery/routes";
import { timelineRoutes } from "@kithline/domain/timeline/routes";
import { transferRoutes } from "@kithline/domain/transfer/routes";
import { afterAll, expect, onTestFinished, test } from "vitest";
import { createRunningEvent, issueNamedTickets } from "../../dev/door-actions";
import { openChatSocket } from "../support/chat-actions";
import { startServerProcesses } from "../support/server-process";

const cluster = await startServerProcesses(1, { NODE_OPTIONS: "--max-old-space-size=192" });
afterAll(cluster.close);
const member = await cluster.createMember();
const id = createId();
const longText = "x".repeat(LIMITS.textLength + 1);

function expectRefusal(request: Promise<unknown>, status: number, limit: string) {
  return expect(request).rejects.toMatchObject({ status, message: expect.stringContaining(limit) });
}

test.each<[string, string, Route, object]>([
  ["notes", "20,000", contactRoutes.createContact, { name: "Ben", notes: longText.repeat(5) }],
  [
    "summary",
    "4,000",
    timelineRoutes.createEntry,
    { contactId: id, kind: "call", summary: longText },
  ],
  [
    "message",
    "4,000",
    chatRoutes.sendMessage,
    { conversationId: id, clientId: id, kind: "text", text: longText },
  ],
  [
    "caption",
    "4,000",
    postRoutes.createPost,
    { circleId: id, mediaUrl: "", mediaType: "image", caption: longText },
  ],
  ["bio", "4,000", profileRoutes.updateProfile, { bio: longText }],
  ["description", "4,000", circleRoutes.createCircle, { name: "Founders", description: longText }],
])("a %s field over %s characters is refused", async (_field, limit, route, input) => {
  await expectRefusal(member.api.call(route, { id, ...input }), 400, limit);
});

test.each<[string, Route, number]>([
  ["1 MB", profileRoutes.updateProfile, LIMITS.jsonBodyBytes],
  ["10 MB", transferRoutes.importContacts, LIMITS.bulkBodyBytes],
])("a body over %s is refused", async (limit, route, byteCount) => {
  await expectRefusal(member.api.call(route, { text: "x".repeat(byteCount) }), 413, limit);
});

test("a socket event over 1 MB closes that socket", async () => {
  const socket = await openChatSocket(cluster.servers[0].url, member);
  onTestFinished(socket.close);
  await expect(socket.sendMessage({ text: "x".repeat(LIMITS.jsonBodyBytes) })).rejects.toThrow(
    "disconnected",
  );
});

test("the 50,001st contact is refused", async () => {
  const owner = await cluster.createMember();
  await cluster.pool.query("INSERT INTO record_counts VALUES ($1, 'contacts', 50000)", [owner.id]);
  await expectRefusal(
    owner.api.call(contactRoutes.createContact, { id, name: "Ben" }),
    409,
    "50,000",
  );
});

test("the 10,001st member of a circle is refused", async () => {
  const owner = await cluster.createMember();
  await owner.api.call(circleRoutes.createCircle, { id, name: "Founders", visibility: "public" });
  await cluster.pool.query("UPDATE circles SET member_count = 10000 WHERE id = $1", [id]);
  await expectRefusal(member.api.call(circleRoutes.joinCircle, { id }), 409, "10,000");
});

test("the 10,001st ticket of an event is refused", async () => {
  const event = await createRunningEvent(member);
  await issueNamedTickets(member, event.id, Array(LIMITS.ticketsPerEvent).fill("Guest"));
  await expectRefusal(issueNamedTickets(member, event.id, ["Guest"]), 409, "10,000");
});

test.each<[string, Route, object]>([
  ["3,000,000 objects", transferRoutes.importContacts, { contacts: Array(3_000_000).fill({}) }],
  ["500,000 numbers", contactRoutes.deleteContacts, { ids: Array(500_000).fill(0) }],
])(
  "a body within the size limit that holds %s is refused unparsed",
  async (_name, route, input) => {
    await expectRefusal(member.api.call(route, input), 413, "20,000 records and 100,000 values");
  },
);

test.each<[string, Route]>([
  ["contacts", transferRoutes.importContacts],
  ["tickets", eventRoutes.issueTickets],
  ["goals", recoveryRoutes.recoverRecords],
])(
  "the longest list of invalid %s that is parsed is refused under the memory cap",
  async (field, route) => {
    const invalidItems = [...Array(19_000).fill({}), ...Array(80_000).fill(0)];
    await expect(member.api.call(route, { id, [field]: invalidItems })).rejects.toMatchObject({
      status: 400,
    });
  },
);
