import { expect, test } from "vitest";
import { countDayMessages } from "./chat-days";

const MONDAY = "2027-01-04T12:00:00.000Z";
const TUESDAY = "2027-01-05T12:00:00.000Z";

function buildMessages(firstSequence: number, instants: string[]) {
  return instants.map((createdAt, index) => ({ sequence: firstSequence + index, createdAt }));
}

test("counts the first day of a conversation", () => {
  expect(countDayMessages(buildMessages(1, [MONDAY, MONDAY, TUESDAY]), MONDAY)).toBe(2);
});

test("counts a day that starts after the oldest cached message", () => {
  expect(countDayMessages(buildMessages(40, [MONDAY, TUESDAY, TUESDAY]), TUESDAY)).toBe(2);
});

test("gives no count for a day that may have uncached messages", () => {
  expect(countDayMessages(buildMessages(40, [MONDAY, TUESDAY]), MONDAY)).toBeUndefined();
});
