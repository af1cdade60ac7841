import { expect, test } from "vitest";
import { writeCalendarFile } from "./calendar-file";

const NOW = "2027-01-08T10:00:00.000Z";
const event = {
  id: "5f0c7c1e-8a44-4f0e-9d55-0d6f1f3f7a10",
  organizerName: "Ana Reyes",
  title: "Dinner",
  startAt: "2027-01-21T18:30:00.000Z",
  endAt: "2027-01-21T22:00:00.000Z",
  venue: "",
  description: "",
  cancelledAt: null,
};

test("times are written in UTC", () => {
  expect(writeCalendarFile(event, NOW)).toContain(
    "DTSTART:20270121T183000Z\r\nDTEND:20270121T220000Z\r\n",
  );
});

test("text cannot start a property of its own", () => {
  expect(writeCalendarFile({ ...event, venue: "A, B; C\\\r\nEND:VEVENT" }, NOW)).toContain(
    String.raw`LOCATION:A\, B\; C\\\nEND:VEVENT`,
  );
});

test("long text folds at 75 bytes without splitting a character", () => {
  const description = "Café 🎉 東京".repeat(40);
  const file = Buffer.from(writeCalendarFile({ ...event, description }, NOW)).toString();
  expect(file.split("\r\n").filter((line) => Buffer.byteLength(line) > 75)).toEqual([]);
  expect(file.replaceAll("\r\n ", "")).toContain(`DESCRIPTION:${description}\r\n`);
});
