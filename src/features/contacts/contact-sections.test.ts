import { DateTime } from "luxon";
import { expect, test } from "vitest";
import { buildTestContact, getInstantDaysAgo } from "../../../test/support/contact-records";
import { buildSectionItems } from "./contact-sections";

function listHeadings(order, contactFields) {
  const items = buildSectionItems(contactFields.map(buildTestContact), order, DateTime.now());
  return items.flatMap((item) => item.heading ?? []);
}

test("letter headings ignore case and accents", () => {
  const names = ["3M Desk", "eli", "Émile", "Eva", "Łukasz", "Иван"];
  expect(
    listHeadings(
      "name",
      names.map((name) => ({ name })),
    ),
  ).toEqual(["#", "E", "L", "И"]);
});

test("month headings change at the start of a month", () => {
  const instants = [
    "2026-03-20T10:00:00.000Z",
    "2026-03-01T00:00:00.000Z",
    "2026-02-28T23:59:00.000Z",
  ];
  const contacts = instants.map((connectedAt) => ({ connectedAt }));
  expect(listHeadings("connectedAt", contacts)).toEqual(["March 2026", "February 2026"]);
});

test("inactivity headings follow the last conversation", () => {
  const contacts = [400, 200, 3].map((dayCount) => ({ lastSpokeAt: getInstantDaysAgo(dayCount) }));
  expect(listHeadings("lastContactAt", contacts)).toEqual([
    "Over a year",
    "Over 6 months",
    "Under a month",
  ]);
});
