import { buildContact, contactCollection } from "@kithline/domain/contacts/contact";
import { contactRoutes } from "@kithline/domain/contacts/routes";
import { createId } from "@kithline/domain/ids";
import { profileRoutes } from "@kithline/domain/profile/routes";
import { type SyncPage, syncRoutes } from "@kithline/domain/sync/routes";
import { timelineRoutes } from "@kithline/domain/timeline/routes";
import { PendingFeedChanges } from "@kithline/server/sync/feed-writer";
import { runWrite } from "@kithline/server/sync/write";
import { beforeEach, expect, onTestFinished, test, vi } from "vitest";
import type { ApiMember } from "../../dev/api-member";
import { startSharedServer } from "../support/shared-server";

const server = await startSharedServer();
let member: ApiMember;

beforeEach(async () => {
  member = await server.createMember();
});

function pullChanges(cursor?: string) {
  return member.api.call(syncRoutes.pullChanges, { cursor });
}

function listContactIds(...pages: SyncPage[]) {
  return pages
    .flatMap((page) => page.changes)
    .filter(({ collection }) => collection === contactCollection.name)
    .flatMap(({ records }) => records.map(({ id }) => id))
    .sort();
}

async function createContact(id = createId()) {
  return (await member.api.call(contactRoutes.createContact, { id, name: "Ben Adler" })).id;
}

async function createDeletedEntry() {
  const entry = { id: createId(), contactId: await createContact(), kind: "call" } as const;
  await member.api.call(timelineRoutes.createEntry, entry);
  await member.api.call(timelineRoutes.deleteEntry, entry, { idempotencyKey: entry.id });
  return entry;
}

async function createManyContacts(count: number) {
  const ids = Array.from({ length: count }, createId);
  await runWrite(server.context, [member.id], async (write) => {
    const records = await write.lockRecords(member.id);
    for (const id of ids) records.put(contactCollection, buildContact(records, { id, name: id }));
  });
  return ids;
}

test("the prefetch cursor is the cursor of the next page", async () => {
  await createManyContacts(4_100);
  const firstPage = await pullChanges();
  expect(firstPage.prefetchCursor).toBe((await pullChanges(firstPage.cursor)).cursor);
});

test("a long feed is paged, with each record once", async () => {
  const ids = await createManyContacts(2_500);
  const firstPage = await pullChanges();
  const secondPage = await pullChanges(firstPage.cursor);
  expect([firstPage.hasMore, secondPage.hasMore]).toEqual([true, false]);
  expect(listContactIds(firstPage, secondPage)).toEqual(ids.sort());
});

test("a transaction that commits late is not skipped", async () => {
  const { pool } = server.context;
  const slowId = await createContact();
  const { cursor } = await pullChanges();
  const slowClient = await pool.connect();
  onTestFinished(() => slowClient.release(true));
  const slowChanges = new PendingFeedChanges();
  slowChanges.add([member.id], contactCollection, [slowId]);
  await slowClient.query("BEGIN");
  await slowChanges.save(slowClient);

  const laterWrite = createContact();
  const lockWaiters =
    "SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'";
  await vi.waitUntil(async () => (await pool.query(lockWaiters)).rowCount, 8_000);
  const pageBeforeCommit = await pullChanges(cursor);
  await slowClient.query("COMMIT");
  const laterId = await laterWrite;

  const pageAfterCommit = await pullChanges(pageBeforeCommit.cursor);
  expect(listContactIds(pageBeforeCommit, pageAfterCommit)).toEqual([slowId, laterId].sort());
});

test("a write is rolled back when its feed entry fails", async () => {
  const id = createId();
  const writing = runWrite(server.context, [member.id], async (write) => {
    const records = await write.lockRecords(member.id);
    records.put(contactCollection, buildContact(records, { id, name: "Ben Adler" }));
    write.markChanged([member.id], contactCollection, ["not-a-uuid"]);
  });
  await expect(writing).rejects.toThrow("not-a-uuid");
  await expect(member.api.call(contactRoutes.getContact, { id })).rejects.toMatchObject({
    status: 404,
  });
});

test("the feed carries deletions", async () => {
  const { id } = await createDeletedEntry();
  expect((await pullChanges()).changes.flatMap(({ removedIds }) => removedIds)).toEqual([id]);
});

test("a cursor from another database restarts the feed", async () => {
  const id = await createContact();
  const page = await pullChanges("1.1");
  expect([page.isReset, listContactIds(page)]).toEqual([true, [id]]);
});

test("a replayed patch does not undo a later edit", async () => {
  const options = { idempotencyKey: createId() };
  await member.api.call(profileRoutes.updateProfile, { title: "First" }, options);
  await member.api.call(profileRoutes.updateProfile, { title: "Second" });
  const user = await member.api.call(profileRoutes.updateProfile, { title: "First" }, options);
  expect(user.title).toBe("Second");
});

test("a replayed create changes nothing after an edit and a delete", async () => {
  const id = await createContact();
  await member.api.call(contactRoutes.updateContact, { id, name: "Benjamin Adler" });
  await member.api.call(contactRoutes.deleteContact, { id });
  const { cursor } = await pullChanges();
  await createContact(id);
  expect((await pullChanges(cursor)).changes).toEqual([]);
});

test("a replayed create does not bring back a permanently deleted record", async () => {
  const entry = await createDeletedEntry();
  await member.api.call(timelineRoutes.createEntry, entry);
  await expect(member.api.call(timelineRoutes.getEntry, entry)).rejects.toMatchObject({
    status: 404,
  });
});

test("a replayed delete is acknowledged, not refused", async () => {
  const entry = await createDeletedEntry();
  const replay = member.api.call(timelineRoutes.deleteEntry, entry, { idempotencyKey: entry.id });
  await expect(replay).resolves.toBe("");
});
