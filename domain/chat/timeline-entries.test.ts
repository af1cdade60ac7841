import { expect, test } from "vitest";
import { getLocalDate } from "./timeline-entries";

test.each([
  ["UTC", "2026-03-04"],
  ["America/Los_Angeles", "2026-03-03"],
  ["Pacific/Auckland", "2026-03-04"],
])("a message's day follows the member's zone, %s", (timeZone, expectedDate) => {
  expect(getLocalDate("2026-03-04T02:00:00.000Z", timeZone)).toBe(expectedDate);
});
