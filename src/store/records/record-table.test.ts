import * as fc from "fast-check";
import { expect, test } from "vitest";
import { RecordTable } from "./record-table";

const emptyTable = RecordTable.createEmpty({
  name: "items",
  label: "item",
  indexes: ["groupId"],
  bucketCount: 4,
});
const GROUP_IDS = ["first", "second", "third"];

const updateArbitrary = fc
  .tuple(fc.nat(20).map(String), fc.constantFrom(...GROUP_IDS, null, undefined))
  .map(([id, groupId]) => [id, groupId === undefined ? undefined : { id, groupId }]);
const batchesArbitrary = fc.array(fc.array(updateArbitrary).map((updates) => new Map(updates)));

function applyToMap(recordsById, updates) {
  for (const [id, record] of updates) {
    if (record) recordsById.set(id, record);
    else recordsById.delete(id);
  }
}

test("a table and its index hold what a plain map holds", () => {
  const property = fc.property(batchesArbitrary, (batches) => {
    const recordsById = new Map();
    for (const updates of batches) applyToMap(recordsById, updates);
    const table = batches.reduce((current, updates) => current.applyUpdates(updates), emptyTable);

    const expectedRecords = [...recordsById.values()];
    expect(table.size).toBe(expectedRecords.length);
    expect(new Set(table.list())).toEqual(new Set(expectedRecords));
    for (const groupId of GROUP_IDS) {
      const expectedIds = expectedRecords
        .filter((record) => record.groupId === groupId)
        .map(({ id }) => id);
      expect(
        table
          .findBy("groupId", groupId)
          .map(({ id }) => id)
          .sort(),
      ).toEqual(expectedIds.sort());
    }
  });
  fc.assert(property, { seed: 1 });
});

test("following listChangesSince reproduces the table", () => {
  const property = fc.property(batchesArbitrary, (batches) => {
    const followerRecords = new Map();
    let table = emptyTable;
    for (const updates of batches) {
      const nextTable = table.applyUpdates(updates);
      applyToMap(
        followerRecords,
        nextTable.listChangesSince(table).map(({ id, after }) => [id, after]),
      );
      table = nextTable;
    }
    expect(new Set(followerRecords.values())).toEqual(new Set(table.list()));
  });
  fc.assert(property, { seed: 1 });
});

test("each version of a table finds its own records, whichever version is read first", () => {
  const property = fc.property(batchesArbitrary, fc.boolean(), (batches, isNewestFirst) => {
    let table = emptyTable;
    const versions = batches.map((updates) => (table = table.applyUpdates(updates)));

    for (const version of isNewestFirst ? versions.reverse() : versions) {
      for (const record of GROUP_IDS.flatMap((groupId) => version.findBy("groupId", groupId))) {
        expect(record).toBe(version.get(record.id));
      }
    }
  });
  fc.assert(property, { seed: 1 });
});

test("a group keeps its identity when a record of another group changes", () => {
  const putRecord = (table, id, groupId) => table.applyUpdates(new Map([[id, { id, groupId }]]));
  const table = putRecord(putRecord(emptyTable, "1", "first"), "1", "first");

  const nextTable = putRecord(table, "2", "second");

  expect(nextTable.findBy("groupId", "first")).toBe(table.findBy("groupId", "first"));
});
