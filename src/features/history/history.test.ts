import { buildContact, contactCollection } from "@kithline/domain/contacts/contact";
import { timelineCollection } from "@kithline/domain/timeline/entry";
import fc from "fast-check";
import { DateTime } from "luxon";
import { afterEach, expect, test, vi } from "vitest";
import { RecordTable } from "store/records/record-table";
import { EMPTY_HISTORY_FILTER } from "./history-filter";
import { buildHistoryIndex } from "./history-index";
import { buildHistoryRows } from "./history-rows";
import { computeHistoryTotals } from "./history-totals";
import { listAnniversaryContacts, listNewestContacts } from "./home-highlights";
import { buildPlaceRows } from "./place-rows";

const MARCH_2026 = 2026 * 12 + 2;

function getInstant(dayOfMarch, hour = 10) {
  return new Date(Date.UTC(2026, 2, dayOfMarch, hour, 30)).toISOString();
}

function createContact(id, dayOfMarch, fields = {}) {
  return buildContact(
    { ownerId: "owner", now: getInstant(dayOfMarch) },
    { id, name: id, ...fields },
  );
}

function createEntry(id, contactId, dayOfMarch, fields = {}) {
  return {
    id,
    contactId,
    kind: "call",
    at: getInstant(dayOfMarch, 12),
    summary: id,
    place: null,
    ...fields,
  };
}

function createSource(contacts, entries = []) {
  const createTable = (collection, records) =>
    RecordTable.createEmpty(collection).applyUpdates(
      new Map(records.map((record) => [record.id, record])),
    );
  return {
    contacts: createTable(contactCollection, contacts),
    entries: createTable(timelineCollection, entries),
    zoneName: "UTC",
  };
}

async function listRowLabels(index, filter = {}) {
  const { rows } = await buildHistoryRows(index, {
    filter: { ...EMPTY_HISTORY_FILTER, ...filter },
    rowLimit: 100,
  });
  return rows
    .filter((row) => row.type !== "heading")
    .map((row) =>
      row.type === "group"
        ? row.group.items
            .map(({ id }) => id)
            .sort()
            .join("+")
        : row.key,
    );
}

const contacts = [
  createContact("ben", 1, { place: "Café Summit", source: "qr", originEntryId: "origin" }),
  createContact("ivy", 2, { place: "cafe summit" }),
  createContact("omar", 2, { place: "Café Summit", source: "event" }),
  createContact("deleted", 2, { place: "Café Summit", deletedAt: getInstant(9) }),
];
const source = createSource(contacts, [
  createEntry("origin", "ben", 1, { kind: "scan", summary: "Mentioned a pilot" }),
  createEntry("rescan", "ben", 2, { kind: "scan", place: "Café Summit" }),
  createEntry("call", "ivy", 5),
  createEntry("hidden", "deleted", 5),
]);
const index = await buildHistoryIndex(source);

test.each([
  [{}, ["call", "ivy+rescan", "omar", "ben"]],
  [{ kind: "call" }, ["call"]],
  [{ kind: "scan" }, ["rescan", "ben"]],
  [{ source: "event" }, ["omar"]],
  [{ place: "CAFE" }, ["ivy+rescan", "omar", "ben"]],
  [
    { dateRange: { from: getInstant(2, 23), to: getInstant(5, 0) } },
    ["call", "ivy+rescan", "omar"],
  ],
  [{ query: "pilot BEN summit" }, ["ben"]],
])("the filter %j lists %j", async (filter, expectedLabels) => {
  expect(await listRowLabels(index, filter)).toEqual(expectedLabels);
});

test.each([
  [6, true],
  [7, false],
])("a limit of %i out of 7 rows gives hasMore %s", async (rowLimit, hasMore) => {
  expect(await buildHistoryRows(index, { filter: EMPTY_HISTORY_FILTER, rowLimit })).toMatchObject({
    rows: { length: rowLimit },
    hasMore,
  });
});

test("totals leave out deleted contacts and count a first scan as a connection", async () => {
  const totals = await computeHistoryTotals(index, MARCH_2026);
  expect(totals).toMatchObject({ interactionCount: 2, placeCount: 1, hasEarlierItems: false });
  expect(totals.connectionCounts.at(-1)).toBe(3);
});

afterEach(() => vi.unstubAllEnvs());

test("a change of zone moves a late connection into the previous month", async () => {
  const lateSource = createSource([createContact("ben", 1, { connectedAt: getInstant(1, 7) })]);
  const utcIndex = await buildHistoryIndex(lateSource);
  vi.stubEnv("TZ", "America/Los_Angeles");
  const localIndex = await buildHistoryIndex(
    { ...lateSource, zoneName: "America/Los_Angeles" },
    utcIndex,
  );
  expect((await computeHistoryTotals(localIndex, MARCH_2026)).connectionCounts.slice(-2)).toEqual([
    1, 0,
  ]);
});

test("a place lists each person once across its days and spellings", async () => {
  const place = await buildPlaceRows(index, "CAFE SUMMIT");
  expect(place.contacts.map(({ id }) => id)).toEqual(["ben", "ivy", "omar"]);
  expect(place.dayCount).toBe(2);
});

test("an incrementally updated index equals a rebuilt one", async () => {
  const update = fc.tuple(
    fc.constantFrom("call", "rescan", "first", "second"),
    fc.option(fc.integer({ min: 1, max: 6 })),
  );
  await fc.assert(
    fc.asyncProperty(fc.array(update), async (updates) => {
      let [updatedIndex, { entries }] = [index, source];
      for (const [id, day] of updates) {
        entries = entries.applyUpdates(
          new Map([[id, day ? createEntry(id, "ivy", day) : undefined]]),
        );
        updatedIndex = await buildHistoryIndex({ ...source, entries }, updatedIndex);
      }
      expect(await listRowLabels(updatedIndex)).toEqual(
        await listRowLabels(await buildHistoryIndex({ ...source, entries })),
      );
    }),
    { seed: 1 },
  );
});

test("the newest contacts come first, up to the limit", () => {
  const unsortedContacts = [3, 9, 1, 7].map((day) => createContact(String(day), day));
  expect(listNewestContacts(unsortedContacts, 2).map(({ id }) => id)).toEqual(["9", "7"]);
});

test("an anniversary needs a meeting within three days of this day last year", () => {
  expect(listAnniversaryContacts(contacts.slice(0, 3), DateTime.utc(2027, 3, 5))).toMatchObject([
    { id: "ivy" },
  ]);
});
