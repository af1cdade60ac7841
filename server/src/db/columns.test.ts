import { expect, test } from "vitest";
import { parseInstant } from "./columns";

test.each([
  ["2026-03-01 09:05:00+00", "2026-03-01T09:05:00.000Z"],
  ["2026-03-01 09:05:00.5+00", "2026-03-01T09:05:00.500Z"],
  ["2026-03-01 09:05:00.999999+00", "2026-03-01T09:05:00.999Z"],
  ["2026-03-01 03:05:00.25+05:30", "2026-02-28T21:35:00.250Z"],
  ["1920-03-01 09:05:00+00:19:32", "1920-03-01T08:45:28.000Z"],
])("the timestamp %s reads as %s", (text, expected) => {
  expect(parseInstant(text)).toBe(expected);
});
