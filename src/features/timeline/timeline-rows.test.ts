import { buildContact } from "@kithline/domain/contacts/contact";
import { getLastSpokeAt } from "@kithline/domain/timeline/origin";
import { expect, test } from "vitest";
import { getDayNumber } from "shared/utils/day-numbers";
import {
  buildTimelineRows,
  EMPTY_TIMELINE_FILTER,
  listTimelineItems,
  summarizeConversations,
} from "./timeline-rows";

const contact = buildContact(
  { ownerId: "owner", now: "2025-12-01T10:00:00.000Z" },
  { id: "origin", name: "Ben", source: "qr", originEntryId: "scan" },
);
const entries = Object.entries({
  scan: "2025-12-01",
  call: "2026-07-01",
  meeting: "2026-01-01",
  note: "2026-08-01",
  role_change: "2026-03-15",
}).map(([kind, date]) => ({
  id: kind,
  kind,
  at: `${date}T10:00:00.000Z`,
  summary: `Café ${kind}`,
  place: null,
}));
const items = listTimelineItems(contact, entries);

function listRowLabels(filter = {}, today = "2026-08-02") {
  const rows = buildTimelineRows(
    items,
    { ...EMPTY_TIMELINE_FILTER, ...filter },
    getDayNumber(today),
  );
  return rows.map((row) => (row.type === "gap" ? row.dayCount : row.key));
}

test("the first scan and the origin are one item", () => {
  expect(items.filter((item) => item.summary === "Café scan")).toMatchObject([
    { kind: "connection" },
  ]);
});

test("an origin from a shared-back card is not a scan", () => {
  const originItems = listTimelineItems(contact, [{ ...entries[0], kind: "meeting" }]);
  expect(originItems).toMatchObject([{ kind: "connection", entryKind: "meeting" }]);
});

test("a gap spans entries that are not conversations", () => {
  expect(listRowLabels()).toEqual([
    "year/2026",
    "note",
    "call",
    "role_change",
    181,
    "meeting",
    "year/2025",
    "origin",
  ]);
});

test("the time since the last conversation is a gap too", () => {
  expect(listRowLabels({}, "2026-12-01").slice(0, 4)).toEqual(["year/2026", "note", 153, "call"]);
});

test("a kind filter shows no gaps", () => {
  expect(listRowLabels({ kind: "scan" })).toEqual(["year/2025", "origin"]);
});

test("a search ignores case, accents and word order", () => {
  expect(listRowLabels({ query: "MEET cafe" })).toEqual(["year/2026", "meeting"]);
});

test("the summary counts only conversations", () => {
  expect(summarizeConversations(items)).toEqual({
    lastSpokeAt: "2026-07-01T10:00:00.000Z",
    intervalDays: 106,
  });
});

test.each(["import", "event"])("a contact with source %s has not been spoken to", (source) => {
  const originItems = listTimelineItems(
    { ...contact, source, place: "Summit", originEntryId: null },
    [],
  );
  expect(summarizeConversations(originItems).lastSpokeAt).toBeNull();
});

test.each([
  ["a typed contact with a place", { source: "manual", place: "Summit", originEntryId: null }, []],
  [
    "a scanned contact whose source was changed",
    { source: "event", lastSpokeAt: contact.connectedAt },
    [entries[0]],
  ],
])("the timeline and the lists agree on when I last spoke to %s", (_name, fields, ownEntries) => {
  const editedContact = { ...contact, ...fields };
  const { lastSpokeAt } = summarizeConversations(listTimelineItems(editedContact, ownEntries));

  expect(lastSpokeAt).toBe(contact.connectedAt);
  expect(getLastSpokeAt(editedContact)).toBe(lastSpokeAt);
});
