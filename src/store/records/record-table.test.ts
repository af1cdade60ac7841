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
