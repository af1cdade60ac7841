import type { RouteInput } from "@kithline/domain/api/route";
import { contactRoutes } from "@kithline/domain/contacts/routes";
import type { EventRecord } from "@kithline/domain/events/event";
import { eventRoutes } from "@kithline/domain/events/routes";
import { createId } from "@kithline/domain/ids";
import type { ApiMember } from "../../dev/api-member";

/** A two-hour period. A negative `hoursFromNow` starts it in the past. */
export function buildPeriod(hoursFromNow: number) {
  const getInstant = (hours: number) => new Date(Date.now() + hours * 3_600_000).toISOString();
  return { startAt: getInstant(hoursFromNow), endAt: getInstant(hoursFromNow + 2) };
}

export function createTestEvent(
  { api }: ApiMember,
  fields: Partial<RouteInput<typeof eventRoutes.createEvent>> = {},
) {
  const defaults = { id: createId(), title: "Product Leaders Dinner", ...buildPeriod(48) };
  return api.call(eventRoutes.createEvent, { ...defaults, ...fields });
}

export function joinByCode({ api }: ApiMember, event: EventRecord, { joinCircle = true } = {}) {
  return api.call(eventRoutes.joinEvent, { joinCode: event.joinCode ?? "", joinCircle });
}

export async function issueTicket({ api }: ApiMember, { id }: EventRecord, contactId?: string) {
  const tickets = [{ id: createId(), contactId }];
  const [ticket] = (await api.call(eventRoutes.issueTickets, { id, tickets })).items;
  if (!ticket) throw new Error("issueTickets returned no ticket");
  return ticket;
}

export async function issueToNewContact(
  organizer: ApiMember,
  event: EventRecord,
  fields: { name?: string; email?: string; linkedUserId?: string },
) {
  const input = { id: createId(), name: "Sofia Marin", ...fields };
  const contact = await organizer.api.call(contactRoutes.createContact, input);
  return issueTicket(organizer, event, contact.id);
}

export async function listTickets({ api }: ApiMember, { id }: EventRecord) {
  return (await api.call(eventRoutes.listTickets, { id })).items;
}
