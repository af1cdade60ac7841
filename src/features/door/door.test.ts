import { ticketCollection } from "@kithline/domain/events/ticket";
import * as fc from "fast-check";
import { Settings } from "luxon";
import { expect, test } from "vitest";
import { getTable, updateTable } from "store/records/record-tables";
import { createArrivalCountsSelector } from "./arrival-counts";
import { countArrivalsByPeriod } from "./arrival-periods";
import { listGuests, searchGuests } from "./guest-list";

Settings.defaultZone = "Asia/Kathmandu";

test("the counts after any ticket changes equal a recount", () => {
  const idArbitrary = fc.nat(20).map(String);
  const ticketArbitrary = fc.record({
    id: idArbitrary,
    eventId: fc.constantFrom("event", "other"),
    status: fc.constantFrom("issued", "checked_in", "void"),
  });
  const batchArbitrary = fc.tuple(fc.array(ticketArbitrary), fc.array(idArbitrary));
  const property = fc.property(fc.array(batchArbitrary), (batches) => {
    const selectCounts = createArrivalCountsSelector("event");
    let tables = {};
    for (const [tickets, removedIds] of batches) {
      tables = updateTable(tables, ticketCollection, tickets, removedIds);
      const eventTickets = getTable(tables, ticketCollection).findBy("eventId", "event");

      expect(selectCounts({ sync: { tables } })).toEqual({
        issuedCount: eventTickets.filter(({ status }) => status !== "void").length,
        arrivedCount: eventTickets.filter(({ status }) => status === "checked_in").length,
      });
    }
  });
  fc.assert(property, { seed: 1 });
});

test("arrival periods start at round local times", () => {
  const times = ["18:34", "18:44", "18:45", "19:50"].map((time) => `2026-03-14T${time}:00+05:45`);

  const { periods } = countArrivalsByPeriod(times);

  expect(
    periods.map(({ start, arrivalCount }) => `${start.toFormat("HH:mm")} ${arrivalCount}`),
  ).toEqual(["18:30 2", "18:45 1", "19:00 0", "19:15 0", "19:30 0", "19:45 1"]);
});

test("arrivals over several days are counted by local day", () => {
  const times = ["14T09:00", "14T23:59", "16T00:00"].map((time) => `2026-03-${time}:00+05:45`);

  const { periods, unit } = countArrivalsByPeriod(times);

  expect(unit).toBe("days");
  expect(periods.map(({ arrivalCount }) => arrivalCount)).toEqual([2, 0, 1, 0, 0, 0]);
});

const guests = listGuests([
  { id: "1", holderName: "Zoë Lambert", status: "issued" },
  { id: "2", holderName: "Émile Roux", status: "checked_in" },
  { id: "3", holderName: "ben Adler", status: "issued" },
  { id: "4", holderName: "Zoe Voided", status: "void" },
]);

test.each([
  ["all", "", ["ben Adler", "Émile Roux", "Zoë Lambert"]],
  ["all", "Lambert, ZOE ", ["Zoë Lambert"]],
  ["issued", "", ["ben Adler", "Zoë Lambert"]],
  ["checked_in", "e", ["Émile Roux"]],
])("the guest list for the filter %s and the query %j", (filter, query, expectedNames) => {
  expect(searchGuests(guests, filter, query).map(({ holderName }) => holderName)).toEqual(
    expectedNames,
  );
});

test("numbered guests are listed in numeric order", () => {
  const tickets = ["Guest 10", "Guest 2"].map((id) => ({ id, holderName: id, status: "issued" }));

  expect(searchGuests(listGuests(tickets), "all").map(({ holderName }) => holderName)).toEqual([
    "Guest 2",
    "Guest 10",
  ]);
});
