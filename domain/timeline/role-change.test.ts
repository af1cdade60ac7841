import { expect, test } from "vitest";
import { buildContact, contactCollection } from "../contacts/contact";
import { followCard } from "../contacts/linking";
import { RecordTransaction } from "../sync/record-transaction";
import { timelineCollection } from "./entry";
import { updateLastInteractions } from "./last-interaction";
import { applyCardUpdate } from "./role-change";

const EMPTY_SOURCE = { collections: [], getMany: async () => [], findBy: async () => [] };
const CARD = { id: "member", name: "Tomas", title: "Lead", company: "Harbourline" };

function getInstant(minute) {
  return new Date(Date.UTC(2026, 0, 1, 0, minute)).toISOString();
}

const contact = buildContact({ ownerId: "owner", now: getInstant(0) }, { id: "id", name: "Tomas" });
const INITIAL_STATE = { contact: followCard(contact, CARD), entries: [] };

async function updateCard(state, minute, fields) {
  const records = new RecordTransaction(EMPTY_SOURCE, "owner", getInstant(minute));
  for (const entry of state.entries) records.put(timelineCollection, entry);
  await applyCardUpdate(records, state.contact, { ...CARD, ...fields });
  await updateLastInteractions(records);
  return {
    contact: await records.get(contactCollection, contact.id),
    entries: await records.findBy(timelineCollection, "contactId", contact.id),
  };
}

test.each([
  [
    "keeps the old role and the new",
    { 1: { title: "VP", company: "Northbeam" } },
    ["Lead, Harbourline → VP, Northbeam"],
  ],
  [
    "merges a typo corrected minutes later",
    { 1: { title: "PV" }, 5: { title: "VP" } },
    ["Lead, Harbourline → VP, Harbourline"],
  ],
  ["drops a change reverted minutes later", { 1: { title: "VP" }, 5: {} }, []],
  [
    "adds a second entry after an hour",
    { 1: { title: "VP" }, 90: { title: "CEO" } },
    ["Lead, Harbourline → VP, Harbourline", "VP, Harbourline → CEO, Harbourline"],
  ],
  ["ignores other fields", { 1: { name: "Tom" } }, []],
  ["ignores a title that is no longer shared", { 1: { title: undefined } }, []],
])("a card update %s", async (_description, updatesByMinute, expectedSummaries) => {
  let state = INITIAL_STATE;
  for (const [minute, fields] of Object.entries(updatesByMinute))
    state = await updateCard(state, Number(minute), fields);
  expect(state.entries.map((entry) => entry.summary)).toEqual(expectedSummaries);
});

test("a role change is not an interaction", async () => {
  const state = await updateCard(INITIAL_STATE, 1, { title: "VP" });
  expect(state.contact).toMatchObject({ title: "VP", lastInteractionAt: null, lastSpokeAt: null });
});

test("a correction keeps text that the owner added to the entry", async () => {
  const state = await updateCard(INITIAL_STATE, 1, { title: "PV" });
  const editedEntry = { ...state.entries[0], summary: `${state.entries[0].summary}. Send a card.` };
  const { entries } = await updateCard({ ...state, entries: [editedEntry] }, 5, { title: "VP" });
  expect(entries).toContainEqual(editedEntry);
});
