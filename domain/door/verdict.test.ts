import { expect, test } from "vitest";
import { applyScan } from "./apply-scan";
import { findConflict } from "./conflict";
import { decideVerdict } from "./verdict";

const [EARLY, MIDDLE, LATE] = ["18:00", "18:30", "19:00"].map(
  (time) => `2026-03-14T${time}:00.000Z`,
);
const event = { id: "event", cancelledAt: null };
const issued = {
  id: "ticket",
  eventId: "event",
  status: "issued",
  checkedInAt: null,
  voidedAt: null,
};
const checkedIn = { ...issued, status: "checked_in", checkedInAt: MIDDLE };
const voided = { ...issued, status: "void", voidedAt: MIDDLE };

test.each([
  ["an issued ticket", issued, LATE, { outcome: "checked_in", checkedInAt: LATE }],
  ["a later scan", checkedIn, LATE, { outcome: "already_checked_in", checkedInAt: MIDDLE }],
  ["a scan at the same instant", checkedIn, MIDDLE, { outcome: "already_checked_in" }],
  ["an earlier scan", checkedIn, EARLY, { outcome: "checked_in", checkedInAt: EARLY }],
  ["a void ticket", voided, LATE, { outcome: "rejected", reason: "void" }],
  ["a used, then voided ticket", { ...voided, checkedInAt: EARLY }, LATE, { reason: "void" }],
  [
    "another event's ticket",
    { ...checkedIn, eventId: "other" },
    LATE,
    { reason: "other_event", checkedInAt: null },
  ],
  ["no ticket", undefined, LATE, { outcome: "rejected", reason: "unknown" }],
])("the verdict for %s", (_name, ticket, at, expected) => {
  expect(decideVerdict(event, ticket, at)).toMatchObject(expected);
});

test("a cancelled event admits nobody", () => {
  expect(decideVerdict({ ...event, cancelledAt: EARLY }, issued, LATE).reason).toBe("cancelled");
});

test("a guest whom the door turned away is not checked in", () => {
  expect(applyScan(event, issued, { at: LATE, isAdmitted: false })).toEqual({
    verdict: { outcome: "rejected", reason: "turned_away", checkedInAt: null },
    isAdmitted: false,
  });
});

test.each([
  ["one entry", issued, [EARLY], undefined],
  ["two entries", issued, [EARLY, LATE], "repeat_entry"],
  ["an entry before the ticket was voided", voided, [EARLY], undefined],
  ["an entry after the ticket was voided", voided, [LATE], "entry_after_void"],
])("the conflict of %s", (_name, ticket, admissionTimes, expectedKind) => {
  expect(findConflict(ticket, admissionTimes)?.kind).toBe(expectedKind);
});
