import { DateTime } from "luxon";
import { expect, test } from "vitest";
import { formatNextDate } from "./goal-text";

const NOW = DateTime.fromISO("2026-03-14T12:00:00Z");

test.each([
  ["2026-03-13T09:00:00Z", true, "Due:\u00A0Yesterday"],
  ["2026-03-14T09:00:00Z", true, undefined],
  ["2026-03-15T09:00:00Z", true, "Next:\u00A0Tomorrow"],
  ["2026-03-15T09:00:00Z", false, undefined],
])("dueAt %s with active %s is formatted as %s", (dueAt, active, expectedText) => {
  expect(formatNextDate({ dueAt, active }, NOW)).toBe(expectedText);
});
