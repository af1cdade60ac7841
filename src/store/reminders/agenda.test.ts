import { createId } from "@kithline/domain/ids";
import { buildReminder } from "@kithline/domain/reminders/reminder";
import * as fc from "fast-check";
import { DateTime } from "luxon";
import { expect, test } from "vitest";
import { buildAgenda } from "./agenda";
import { buildAlert, listSoonest } from "./alerts";

const NOW = DateTime.fromISO("2027-05-10T12:00:00Z");

function buildTestAlert(dueAt, fields = {}) {
  return buildAlert(buildReminder({ id: createId(), ownerId: "", title: "", dueAt, ...fields }));
}

test.each([
  ["2027-05-09T23:59:59.999Z", "overdue"],
  ["2027-05-10T00:00:00.000Z", "today"],
  ["2027-05-10T23:59:59.999Z", "today"],
  ["2027-05-11T00:00:00.000Z", "upcoming"],
])("a reminder due at %s is in the section %s", (dueAt, sectionName) => {
  expect(buildAgenda([buildTestAlert(dueAt)], NOW, 1)[sectionName].totalCount).toBe(1);
});

test("older overdue goals do not displace the owner's own reminder", () => {
  const ownAlert = buildTestAlert("2027-05-09T09:00:00.000Z");
  const goalAlert = buildTestAlert("2027-01-01T09:00:00.000Z", { goalId: createId() });

  expect(buildAgenda([goalAlert, ownAlert], NOW, 1).overdue).toEqual({
    reminders: [ownAlert.reminder],
    totalCount: 2,
  });
});

test("listSoonest equals the start of the fully sorted list", () => {
  const property = fc.property(fc.array(fc.nat(20)), fc.nat(6), (times, maxCount) => {
    const alerts = times.map((time) => buildTestAlert(new Date(time).toISOString()));
    const expectedTimes = times.toSorted((first, second) => first - second).slice(0, maxCount);
    expect(listSoonest(alerts, maxCount).map(({ time }) => time)).toEqual(expectedTimes);
  });
  fc.assert(property, { seed: 1 });
});
