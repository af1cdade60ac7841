import { findContacts } from "../contacts/aliases";
import { contactCollection } from "../contacts/contact";
import { applyPatch } from "../objects";
import { defineCommand } from "../sync/command";
import { buildCircle, circleCollection } from "./circle";
import { circleInvitationCollection } from "./invitation";
import { ownPostCollection } from "./post";
import { postRoutes } from "./post-routes";
import { circleRoutes } from "./routes";
import { assertCircleOwner, assertNotDetached, assertNotEventCircle } from "./rules";

export const createCircle = defineCommand({
  name: "createCircle",
  route: circleRoutes.createCircle,
  async apply(records, { id, name, ...fields }) {
    if (await records.get(circleCollection, id)) return;
    const circle = buildCircle({ id, name, ownerId: records.ownerId, createdAt: records.now });
    records.put(circleCollection, applyPatch(circle, fields));
  },
  describe: ({ name, description }) => ({ title: "New circle", typedValues: [name, description] }),
  getDefaultIdempotencyKey: ({ id }) => id,
});

export const updateCircle = defineCommand({
  name: "updateCircle",
  route: circleRoutes.updateCircle,
  async apply(records, { id, ...patch }) {
    const circle = await records.getOrThrow(circleCollection, id);
    assertCircleOwner(circle, records.ownerId);
    assertNotEventCircle(circle);
    if (patch.visibility === "public") assertNotDetached(circle);
    const updatedCircle = applyPatch(circle, patch);
    records.put(circleCollection, updatedCircle);
    return updatedCircle;
  },
  describe: ({ name, description }) => ({
    title: "Change to a circle",
    typedValues: [name, description],
  }),
});

export const deleteCircle = defineCommand({
  name: "deleteCircle",
  route: circleRoutes.deleteCircle,
  async apply(records, { id }) {
    const circle = await records.getOrThrow(circleCollection, id);
    assertCircleOwner(circle, records.ownerId);
    assertNotEventCircle(circle);
    records.remove(circleCollection, circle);
  },
  describe: () => ({ title: "Deleting a circle" }),
});

export const fileContacts = defineCommand({
  name: "fileContacts",
  route: circleRoutes.fileContacts,
  async apply(records, { id, contactIds }) {
    await records.getOrThrow(circleCollection, id);
    for (const contact of await findContacts(records, contactIds)) {
      if (contact.circleIds.includes(id)) continue;
      records.put(contactCollection, { ...contact, circleIds: [...contact.circleIds, id] });
    }
  },
  describe: () => ({ title: "Filing contacts into a circle" }),
});

export const unfileContacts = defineCommand({
  name: "unfileContacts",
  route: circleRoutes.unfileContacts,
  async apply(records, { id, contactIds }) {
    for (const contact of await findContacts(records, contactIds)) {
      const circleIds = contact.circleIds.filter((circleId) => circleId !== id);
      records.put(contactCollection, { ...contact, circleIds });
    }
  },
  describe: () => ({ title: "Taking contacts out of a circle" }),
});

/** Resolves to the user ids of the contacts that have an account. */
export const inviteContacts = defineCommand({
  name: "inviteContacts",
  route: circleRoutes.inviteContacts,
  async apply(records, { id, contactIds }) {
    const circle = await records.getOrThrow(circleCollection, id);
    assertNotEventCircle(circle);
    assertNotDetached(circle);
    const contacts = await findContacts(records, contactIds);
    return contacts.flatMap((contact) => contact.linkedUserId ?? []);
  },
  describe: () => ({ title: "Invitations to a circle" }),
});

export const declineInvitation = defineCommand({
  name: "declineInvitation",
  route: circleRoutes.declineInvitation,
  async apply(records, { id }) {
    const invitation = await records.getOrThrow(circleInvitationCollection, id);
    records.remove(circleInvitationCollection, invitation);
  },
  describe: () => ({ title: "Declining an invitation" }),
});

export const createPost = defineCommand({
  name: "createPost",
  route: postRoutes.createPost,
  async apply(records, input) {
    assertNotDetached(await records.getOrThrow(circleCollection, input.circleId));
    if (await records.get(ownPostCollection, input.id)) return;
    records.put(ownPostCollection, { ...input, authorId: records.ownerId, createdAt: records.now });
  },
  describe: ({ caption }) => ({ title: "New post", typedValues: [caption] }),
  getDefaultIdempotencyKey: ({ id }) => id,
});

export const deletePost = defineCommand({
  name: "deletePost",
  route: postRoutes.deletePost,
  async apply(records, { id }) {
    records.remove(ownPostCollection, await records.getOrThrow(ownPostCollection, id));
  },
  describe: () => ({ title: "Deleting a post" }),
});
