import type { RouteInput } from "@kithline/domain/api/route";
import { doorRoutes, type CheckInOutcome, type TicketScan } from "@kithline/domain/door/routes";
import type { EventRecord } from "@kithline/domain/events/event";
import { eventRoutes } from "@kithline/domain/events/routes";
import type { Ticket } from "@kithline/domain/events/ticket";
import { createId } from "@kithline/domain/ids";
import type { ApiMember } from "./api-member";

/** A negative `minuteCount` gives an instant in the future. */
export function getInstantMinutesAgo(minuteCount: number): string {
  return new Date(Date.now() - minuteCount * 60_000).toISOString();
}

/** Creates an event that began an hour ago. */
export function createRunningEvent(
  { api }: ApiMember,
  fields: Partial<RouteInput<typeof eventRoutes.createEvent>> = {},
): Promise<EventRecord> {
  return api.call(eventRoutes.createEvent, {
    id: createId(),
    title: "Fieldnote Open Studio",
    startAt: getInstantMinutesAgo(60),
    endAt: getInstantMinutesAgo(-180),
    ...fields,
  });
}

/** Returns the tickets in the order of `holderNames`. */
export async function issueNamedTickets(
  { api }: ApiMember,
  eventId: string,
  holderNames: readonly string[],
): Promise<Ticket[]> {
  const tickets = holderNames.map((holderName) => ({ id: createId(), holderName }));
  return (await api.call(eventRoutes.issueTickets, { id: eventId, tickets })).items;
}

/** A scan defaults to a new id and the current time. */
export async function uploadScans(
  { api }: ApiMember,
  eventId: string,
  partialScans: readonly (Partial<TicketScan> & { code: string })[],
): Promise<CheckInOutcome[]> {
  const at = new Date().toISOString();
  const scans = partialScans.map((scan) => ({ id: createId(), at, ...scan }));
  return (await api.call(doorRoutes.checkInTickets, { eventId, scans })).items;
}
