import { mergeContacts, updateContact } from "@kithline/domain/contacts/commands";
import { contactCollection } from "@kithline/domain/contacts/contact";
import { contactRoutes } from "@kithline/domain/contacts/routes";
import { exchangeRoutes } from "@kithline/domain/exchange/routes";
import { createId } from "@kithline/domain/ids";
import { profileRoutes } from "@kithline/domain/profile/routes";
import { timelineCollection } from "@kithline/domain/timeline/entry";
import { timelineRoutes } from "@kithline/domain/timeline/routes";
import { purgeDeletedContactsJob } from "@kithline/server/features/contacts/purge-job";
import { afterAll, describe, expect, test } from "vitest";
import { fetchContacts, getInstantDaysAgo, putCall, putContact } from "../support/contact-records";
import { startScopedDevice } from "../support/scoped-device";
import { startTestServer } from "../support/test-server";

const server = await startTestServer();
afterAll(() => server.close());

async function scanMember(owner, { user: { shareToken } }) {
  const scan = { id: createId(), shareToken, at: new Date().toISOString() };
  return (await owner.api.call(exchangeRoutes.saveScan, scan)).contact;
}

function requestMerge(owner, primary, duplicate) {
  return owner.api.call(contactRoutes.mergeContacts, { id: primary.id, duplicateId: duplicate.id });
}

async function fetchSummaries(owner, contactId) {
  const { items } = await owner.api.call(timelineRoutes.listInteractions, { contactId });
  return items.map((entry) => entry.summary).sort();
}

describe("validation", () => {
  test.each([
    [{ name: "  " }, "Enter a name."],
    [{ name: "x".repeat(81) }, "Name can be at most 80 characters."],
    [{ email: "ben@" }, "Enter an email address"],
    [{ otherEmails: ["ben"] }, "Enter an email address"],
    [{ socialLinks: [{ type: "website", url: "http://ben.example" }] }, "https"],
    [{ notes: "x".repeat(20_001) }, "Notes can be at most 20,000 characters."],
  ])("invalid contact %# is refused", async (fields, message) => {
    await expect(putContact(await server.createMember(), fields)).rejects.toThrow(message);
  });

  test("an 80-character name and a doubtful phone are saved as typed", async () => {
    const fields = { name: "x".repeat(80), phone: "ask at desk 12" };
    expect(await putContact(await server.createMember(), fields)).toMatchObject(fields);
  });
});

describe("merging", () => {
  test("both timelines and introductions move to the merged contact", async () => {
    const owner = await server.createMember();
    const [primary, duplicate] = [await putContact(owner), await putContact(owner)];
    const { id } = await putContact(owner, { introducedById: duplicate.id });
    await putCall(owner, primary.id, { summary: "First" });
    await putCall(owner, duplicate.id, { summary: "Second" });

    await requestMerge(owner, primary, duplicate);

    expect(await fetchSummaries(owner, primary.id)).toEqual(["First", "Second"]);
    expect(await owner.api.call(contactRoutes.getContact, { id })).toMatchObject({
      introducedById: primary.id,
    });
  });

  test("an alias survives a second merge", async () => {
    const owner = await server.createMember();
    const [first, second, third] = await Promise.all([1, 2, 3].map(() => putContact(owner)));
    await requestMerge(owner, second, first);
    await requestMerge(owner, third, second);

    expect(await putCall(owner, first.id)).toMatchObject({ contactId: third.id });
  });

  test("an offline edit of the merged-away contact overwrites no notes or phones", async () => {
    const owner = await server.createMember();
    const primary = await putContact(owner, { notes: "Saved", phone: "555 0100" });
    const duplicate = await putContact(owner);
    const device = await startScopedDevice(server, owner);
    device.setNetworkMode("offline");
    await device.submit(updateContact, { id: duplicate.id, notes: "Queued", phone: "555 0199" });
    await requestMerge(owner, primary, duplicate);

    device.setNetworkMode("online");
    await device.waitUntilSynced();

    expect(device.listRecords(contactCollection)).toMatchObject([
      { id: primary.id, notes: "Saved\n\nQueued", phone: "555 0100", otherPhones: ["555 0199"] },
    ]);
  });

  test("opposite merges on two devices leave one contact and no refusal", async () => {
    const owner = await server.createMember();
    const [first, second] = [await putContact(owner), await putContact(owner)];
    const device = await startScopedDevice(server, owner);
    device.setNetworkMode("offline");
    await device.submit(mergeContacts, { id: second.id, duplicateId: first.id });
    await requestMerge(owner, first, second);

    device.setNetworkMode("online");
    await device.waitUntilSynced();

    expect(device.listRecords(contactCollection)).toMatchObject([{ id: first.id }]);
    expect(device.listOutboxEntries()).toEqual([]);
  });

  test("two different members never merge", async () => {
    const owner = await server.createMember();
    const first = await scanMember(owner, await server.createMember());
    const second = await scanMember(owner, await server.createMember());
    await expect(requestMerge(owner, first, second)).rejects.toMatchObject({ status: 409 });
  });

  test("a merge whose notes would exceed the limit is refused and keeps both", async () => {
    const owner = await server.createMember();
    const first = await putContact(owner, { notes: "a".repeat(15_000) });
    const second = await putContact(owner, { notes: "b".repeat(15_000) });
    await expect(requestMerge(owner, first, second)).rejects.toThrow("Shorten one first");
    expect(await fetchContacts(owner)).toHaveLength(2);
  });
});

describe("deletion", () => {
  async function putDeletedContact(owner, dayCount) {
    const { id } = await putContact(owner);
    await putCall(owner, id);
    await owner.api.call(contactRoutes.deleteContact, { id });
    const values = [getInstantDaysAgo(dayCount), id];
    await server.context.pool.query("UPDATE contacts SET deleted_at = $1 WHERE id = $2", values);
    return id;
  }

  test("the purge job removes only contacts deleted over 30 days ago, with their history", async () => {
    const owner = await server.createMember();
    await putDeletedContact(owner, 31);
    const keptId = await putDeletedContact(owner, 29);
    const device = await startScopedDevice(server, owner);

    await purgeDeletedContactsJob.run(server.context);
    await device.waitUntilSynced();

    expect(device.listRecords(contactCollection)).toMatchObject([{ id: keptId }]);
    expect(device.listRecords(timelineCollection)).toMatchObject([{ contactId: keptId }]);
  });

  test("a purge skips a contact that has been restored", async () => {
    const owner = await server.createMember();
    const ids = [await putDeletedContact(owner, 1)];
    await owner.api.call(contactRoutes.restoreContacts, { ids });
    await owner.api.call(contactRoutes.purgeContacts, { ids });
    expect(await fetchContacts(owner)).toHaveLength(1);
  });

  test("purging an introducer keeps the contact they introduced", async () => {
    const owner = await server.createMember();
    const introducedById = await putDeletedContact(owner, 1);
    await putContact(owner, { introducedById });
    await owner.api.call(contactRoutes.purgeContacts, { ids: [introducedById] });
    expect(await fetchContacts(owner)).toMatchObject([{ introducedById: null }]);
  });

  test("a rescan restores a deleted contact with its history", async () => {
    const [owner, member] = [await server.createMember(), await server.createMember()];
    const { id, connectedAt } = await scanMember(owner, member);
    await putCall(owner, id, { summary: "Pilot" });
    await owner.api.call(contactRoutes.deleteContact, { id });

    expect(await scanMember(owner, member)).toMatchObject({ id, connectedAt, deletedAt: null });
    expect(await fetchSummaries(owner, id)).toContain("Pilot");
  });
});

describe("linked contacts", () => {
  test("a contact follows the card, except in the fields that its owner edited", async () => {
    const owner = await server.createMember();
    const member = await server.createMember({ title: "CTO", company: "Brightpath" });
    const { id } = await scanMember(owner, member);
    await owner.api.call(contactRoutes.updateContact, { id, title: "My mentor" });

    await member.api.call(profileRoutes.updateProfile, { title: "CEO", company: "Northbeam" });

    await expect
      .poll(() => fetchContacts(owner))
      .toMatchObject([{ title: "My mentor", company: "Northbeam" }]);
  });

  test("a scan adds the card's phone beside one typed on a Discover contact", async () => {
    const owner = await server.createMember();
    const member = await server.createMember({ phone: "555 0100" });
    const { id } = await putContact(owner, { linkedUserId: member.id, source: "discover" });
    await owner.api.call(contactRoutes.updateContact, { id, phone: "555 0199" });

    expect(await scanMember(owner, member)).toMatchObject({
      phone: "555 0199",
      otherPhones: ["555 0100"],
    });
  });
});
