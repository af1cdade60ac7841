import { getContactOrThrow } from "../contacts/aliases";
import { getEarlierInstant } from "../instants";
import { applyPatch } from "../objects";
import { defineCommand } from "../sync/command";
import { timelineCollection } from "./entry";
import { timelineRoutes } from "./routes";

export const createEntry = defineCommand({
  name: "createEntry",
  route: timelineRoutes.createEntry,
  async apply(records, { id, contactId, kind, at = records.now, summary = "", place = null }) {
    if (await records.get(timelineCollection, id)) return id;
    const contact = await getContactOrThrow(records, contactId);
    records.put(timelineCollection, {
      id,
      ownerId: records.ownerId,
      contactId: contact.id,
      kind,
      at: getEarlierInstant(at, records.now),
      summary,
      place,
    });
    return id;
  },
  describe: ({ summary, place }) => ({
    title: "New timeline entry",
    typedValues: [summary, place],
  }),
  getDefaultIdempotencyKey: ({ id }) => id,
});

export const updateEntry = defineCommand({
  name: "updateEntry",
  route: timelineRoutes.updateEntry,
  async apply(records, patch) {
    const entry = await records.getOrThrow(timelineCollection, patch.id);
    const at = patch.at && getEarlierInstant(patch.at, records.now);
    records.put(timelineCollection, applyPatch(entry, { ...patch, at }));
    return entry.id;
  },
  describe: ({ summary, place }) => ({
    title: "Change to a timeline entry",
    typedValues: [summary, place],
  }),
});

export const deleteEntry = defineCommand({
  name: "deleteEntry",
  route: timelineRoutes.deleteEntry,
  async apply(records, { id }) {
    records.remove(timelineCollection, await records.getOrThrow(timelineCollection, id));
  },
  describe: () => ({ title: "Deleting a timeline entry" }),
});
