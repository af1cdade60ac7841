import { contactRoutes } from "@kithline/domain/contacts/routes";
import { createId } from "@kithline/domain/ids";
import { SHAREABLE_FIELDS } from "@kithline/domain/profile/card";
import { profileRoutes } from "@kithline/domain/profile/routes";
import { expect, test } from "vitest";
import type { ApiMember } from "../../dev/api-member";
import { waitForJobs } from "../support/server-state";
import { startSharedServer } from "../support/shared-server";

const server = await startSharedServer();
const viewer = await server.createMember();
const PUBLIC_FIELDS = { title: "Founder", company: "Loomwork" };
const PROFILE = {
  ...PUBLIC_FIELDS,
  phone: "020 7946 0000",
  email: "ivy@loomwork.example",
  bio: "Hello",
};

function getCard({ user }: ApiMember) {
  return viewer.api.call(profileRoutes.getCard, { shareToken: user.shareToken });
}

async function searchMembers(q: string) {
  return (await viewer.api.call(profileRoutes.searchMembers, { q })).items;
}

test("every field starts shared with a holder of the code", async () => {
  const member = await server.createMember({
    ...PROFILE,
    socialLinks: [{ url: "linkedin.com/in/x" }],
  });
  expect(await getCard(member)).toEqual({
    ...PROFILE,
    id: member.id,
    name: member.user.name,
    photoUrl: null,
    socialLinks: [{ type: "linkedin", url: "https://linkedin.com/in/x" }],
  });
});

test.each(SHAREABLE_FIELDS)("%s leaves the card when it is switched off", async (field) => {
  const sharedFields = SHAREABLE_FIELDS.filter((other) => other !== field);
  const card = await getCard(await server.createMember({ ...PROFILE, sharedFields }));
  expect(new Set(Object.keys(card))).toEqual(new Set(["id", "name", ...sharedFields]));
});

test("a patch changes only its own fields, and blank text clears one", async () => {
  const member = await server.createMember(PROFILE);
  const user = await member.api.call(profileRoutes.updateProfile, { title: "  " });
  expect(user).toEqual({ ...member.user, title: null });
});

test("a patch cannot set the fields that the server owns", async () => {
  const member = await server.createMember();
  const patch: object = {
    id: createId(),
    shareToken: "P0000000000000000",
    signInEmail: "a@example.com",
  };
  expect(await member.api.call(profileRoutes.updateProfile, patch)).toEqual(member.user);
});

test("refreshing the token expires the old code", async () => {
  const member = await server.createMember();
  const user = await member.api.call(profileRoutes.refreshShareToken, {});
  await expect(getCard(member)).rejects.toMatchObject({ status: 410, message: "Code expired" });
  await expect(getCard({ ...member, user })).resolves.toHaveProperty("id", member.id);
});

test("Discover shows at most the name, title, company and photo", async () => {
  const { id } = await server.createMember({ ...PROFILE, name: "Zoë Visible" });
  expect(await searchMembers("zoe")).toEqual([
    { ...PUBLIC_FIELDS, id, name: "Zoë Visible", photoUrl: null },
  ]);
});

test("Discover leaves out a member who switched it off", async () => {
  await server.createMember({ name: "Hedda Hidden", discoverable: false });
  expect(await searchMembers("hedda")).toEqual([]);
});

test("Discover does not match an unshared company", async () => {
  await server.createMember({ company: "Stealthworks", sharedFields: [] });
  expect(await searchMembers("stealthworks")).toEqual([]);
});

test("a contact that claims to come from a scan unlocks no more of the card", async () => {
  const member = await server.createMember(PROFILE);
  const id = createId();
  await viewer.api.call(contactRoutes.createContact, {
    id,
    name: "Ivy",
    linkedUserId: member.id,
    source: "qr",
  });
  await member.api.call(profileRoutes.updateProfile, { title: "CEO", phone: "020 7946 0001" });
  await waitForJobs(server);
  expect(await viewer.api.call(contactRoutes.getContact, { id })).toMatchObject({
    title: "CEO",
    phone: null,
    email: null,
    bio: null,
  });
});

test("a route with no body accepts the JSON content type", async () => {
  const { token } = await server.createMember();

  const response = await fetch(`${server.url}/me/share-token`, {
    method: "POST",
    headers: { authorization: `Bearer ${token}`, "content-type": "application/json" },
  });

  expect(response.status).toBe(200);
});
