import { contactRoutes } from "@kithline/domain/contacts/routes";
import { profileRoutes } from "@kithline/domain/profile/routes";
import { syncRoutes } from "@kithline/domain/sync/routes";
import { timelineRoutes } from "@kithline/domain/timeline/routes";
import { updateLinkedContactsJob } from "@kithline/server/features/contacts/linked-contacts";
import { afterAll, expect, test } from "vitest";
import { putContact } from "../support/contact-records";
import { startTestServer } from "../support/test-server";

const server = await startTestServer();
afterAll(() => server.close());

const viewer = await server.createMember({ name: "Vera Viewer" });
await server.createMember({ name: "Zoë Saint-Clair", company: "Tidewater Capital" });
await server.createMember({ name: "Pat O'Brien", company: "Acme (Ireland)" });
await server.createMember({ name: "Hidden Member", discoverable: false });
await server.createMember({ name: "Quiet Member", company: "Stealthco", sharedFields: [] });

function searchMembers(q, cursor?) {
  return viewer.api.call(profileRoutes.searchMembers, { q, cursor });
}

test.each([
  ["ZOE", "Zoë Saint-Clair"],
  ["clair", "Zoë Saint-Clair"],
  ["tide zo", "Zoë Saint-Clair"],
  ["o’brien", "Pat O'Brien"],
  ["brien", "Pat O'Brien"],
  ["ireland", "Pat O'Brien"],
])("%s finds %s", async (query, name) => {
  expect((await searchMembers(query)).items).toMatchObject([{ name }]);
});

test.each([
  ["the viewer", "vera"],
  ["a member who is not discoverable", "hidden"],
  ["an unshared company", "stealthco"],
  ["everyone for wildcard characters", "%_"],
])("a search does not return %s", async (_description, query) => {
  expect((await searchMembers(query)).items).toEqual([]);
});

test("pages list each member once", async () => {
  const members = [];
  while (members.length < 32) members.push(await server.createMember({ name: "Paged Person" }));
  const firstPage = await searchMembers("paged");
  const secondPage = await searchMembers("paged", firstPage.next);

  const ids = [...firstPage.items, ...secondPage.items].map((card) => card.id);
  expect(ids.sort()).toEqual(members.map((member) => member.id).sort());
  expect(secondPage.next).toBeNull();
});

test.each(["discover", "qr", "event"])(
  "a member added by id with source %s exposes no private field through a route or the feed",
  async (source) => {
    const member = await server.createMember({
      name: "Lena Okafor",
      phone: "+1 202 555 0164",
      email: "private@example.com",
      bio: "A private bio",
      socialLinks: [{ url: "https://private.example" }],
    });
    const created = await putContact(viewer, { linkedUserId: member.id, source });
    const { id } = created;
    await member.api.call(profileRoutes.updateProfile, { title: "CTO", phone: "+1 202 555 0165" });
    await updateLinkedContactsJob.run(server.context, { memberId: member.id });
    const duplicateId = (await putContact(viewer)).id;

    const responses = JSON.stringify([
      created,
      await searchMembers("okafor"),
      await putContact(viewer, { linkedUserId: member.id, source }),
      await viewer.api.call(contactRoutes.getContact, { id }),
      await viewer.api.call(contactRoutes.updateContact, { id, notes: "Follow up" }),
      await viewer.api.call(contactRoutes.mergeContacts, { id, duplicateId }),
      await viewer.api.call(contactRoutes.listContacts, {}),
      await viewer.api.call(timelineRoutes.listInteractions, {}),
      await viewer.api.call(syncRoutes.pullChanges, {}),
    ]);

    expect(responses).toContain("CTO");
    expect(responses).not.toMatch(/private|202 555/);
    expect(responses).not.toContain(member.email);
    expect(responses).not.toContain(member.user.shareToken);
  },
);
