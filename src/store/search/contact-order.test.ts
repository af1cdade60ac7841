import { contactCollection } from "@kithline/domain/contacts/contact";
import { array, assert, boolean, constantFrom, integer, property, record } from "fast-check";
import { expect, test } from "vitest";
import { getTable, updateTable } from "store/records/record-tables";
import { buildTestContact, getInstantDaysAgo } from "../../../test/support/contact-records";
import { selectSortedContacts } from "./contact-order";

function listSortedNames(tables, order) {
  return selectSortedContacts({ sync: { tables } }, order).map((contact) => contact.name);
}

const tables = updateTable({}, contactCollection, [
  buildTestContact({ name: "Zoe", connectedAt: getInstantDaysAgo(30) }),
  buildTestContact({
    name: "Émile",
    connectedAt: getInstantDaysAgo(90),
    lastSpokeAt: getInstantDaysAgo(1),
  }),
  buildTestContact({
    name: "de Vries",
    connectedAt: getInstantDaysAgo(60),
    lastInteractionAt: getInstantDaysAgo(0),
  }),
]);

test.each([
  ["name", ["de Vries", "Émile", "Zoe"]],
  ["connectedAt", ["Zoe", "de Vries", "Émile"]],
  ["lastContactAt", ["de Vries", "Zoe", "Émile"]],
])("sorts by %s", (order, expectedNames) => {
  expect(listSortedNames(tables, order)).toEqual(expectedNames);
});

test("incremental updates give the same order as a full sort", () => {
  const write = record({
    id: integer({ min: 0, max: 12 }).map(String),
    name: constantFrom("Ana", "ana", "Åsa", "Ben", "9 Lives", "Łukasz", "O'Neil", "山田"),
    deletedAt: boolean().map((isDeleted) => (isDeleted ? "2026-01-02T00:00:00.000Z" : null)),
  });
  const matchesFullSort = property(array(array(write)), (batches) => {
    let updatedTables = {};
    for (const batch of batches) {
      updatedTables = updateTable(updatedTables, contactCollection, batch.map(buildTestContact));
      const expectedNames = getTable(updatedTables, contactCollection)
        .list()
        .flatMap((contact) => (contact.deletedAt ? [] : contact.name))
        .sort(new Intl.Collator().compare);
      expect(listSortedNames(updatedTables, "name")).toEqual(expectedNames);
    }
  });
  assert(matchesFullSort, { seed: 1, numRuns: 50 });
});
