import { expect, test } from "vitest";
import { iterateSendableEntries } from "./send-order";

const REFUSAL = { code: "invalid_input", message: "Refused" };

function listSendableIndexes(...entries) {
  const completeEntries = entries.map((entry, sequence) => ({
    commandName: "updateContact",
    input: {},
    sequence,
    readIds: [],
    writtenIds: [],
    insertedIds: [],
    ...entry,
  }));
  return Array.from(iterateSendableEntries(completeEntries), (entry) => entry.sequence);
}

test("writes to different records are sent side by side", () => {
  expect(listSendableIndexes({ writtenIds: ["a"] }, { writtenIds: ["b"] })).toEqual([0, 1]);
});

test("writes that only read the same record are sent side by side", () => {
  expect(listSendableIndexes({ readIds: ["a"] }, { readIds: ["a"] })).toEqual([0, 1]);
});

test("a dependency is transitive", () => {
  expect(
    listSendableIndexes(
      { writtenIds: ["a"] },
      { readIds: ["a"], writtenIds: ["b"] },
      { writtenIds: ["b"] },
    ),
  ).toEqual([0]);
});

test("a write waits for an earlier entry that read its record", () => {
  expect(listSendableIndexes({ readIds: ["a"] }, { writtenIds: ["a"] })).toEqual([0]);
});

test("a refused entry does not hold back a record that it only read", () => {
  expect(
    listSendableIndexes(
      { readIds: ["a"], writtenIds: ["b"], refusal: REFUSAL },
      { writtenIds: ["a"] },
    ),
  ).toEqual([1]);
});

test("a refused insert holds back the writes that need its record", () => {
  const refusedInsert = { writtenIds: ["a"], insertedIds: ["a"], refusal: REFUSAL };
  expect(listSendableIndexes(refusedInsert, { readIds: ["a"] })).toEqual([]);
});

test("a refused edit does not hold back the writes that use its record", () => {
  const refusedEdit = { writtenIds: ["a"], refusal: REFUSAL };
  expect(listSendableIndexes(refusedEdit, { readIds: ["a"] })).toEqual([1]);
});

test("entries with one ordering key go in order, past a refused one", () => {
  const scan = { commandName: "saveScan", input: { shareToken: "code" } };
  expect(listSendableIndexes({ ...scan, refusal: REFUSAL }, scan, scan)).toEqual([1]);
});
