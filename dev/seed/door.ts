import type { EventRecord } from "@kithline/domain/events/event";
import { eventRoutes } from "@kithline/domain/events/routes";
import type { Ticket } from "@kithline/domain/events/ticket";
import { createId } from "@kithline/domain/ids";
import type { ApiMember } from "../api-member";
import { issueNamedTickets, uploadScans } from "../door-actions";
import { getInstantDaysAgo, type SeedStep } from "./seed-step";

/** Each guest's arrivals, in minutes after the start. */
const ARRIVAL_MINUTES: Record<string, number[]> = {
  "Sofia Marin": [],
  "Chidi Eze": [],
  "Zoë Lambert": [],
  "Henrik Dahl": [],
  "Yuki Tanabe": [],
  "Rafael Costa": [],
  "Maeve Doyle": [],
  "Ben Adler": [2],
  "Noor Rahimi": [6],
  "Carla Vidal": [11, 34],
  "Jonas Weber": [13],
  "Amara Diallo": [16],
  "Felix Moreau": [18],
  "Ingrid Solberg": [21],
  "Kenji Mori": [22],
  "Lucía Ortega": [24],
  "Owen Pryce": [25],
  "Tara Singh": [27],
  "Marek Novak": [29],
  "Dalia Mansour": [32],
  "Pieter de Wit": [37],
  "Grace Mbeki": [43],
  "Elias Berg": [48],
};

/** Issues the sample guests' tickets, and checks most of them in. One gets in twice. */
export async function seedArrivals(organizer: ApiMember, event: EventRecord): Promise<Ticket[]> {
  const tickets = await issueNamedTickets(organizer, event.id, Object.keys(ARRIVAL_MINUTES));
  const scans = tickets.flatMap(({ code, holderName }) =>
    (ARRIVAL_MINUTES[holderName] ?? []).map((minutes) => ({
      code,
      at: new Date(Date.parse(event.startAt) + minutes * 60_000).toISOString(),
      isAdmitted: true,
    })),
  );
  await uploadScans(organizer, event.id, scans);
  return tickets;
}

export const seedDoor: SeedStep = async ({ ana }) => {
  const event = await ana.api.call(eventRoutes.createEvent, {
    id: createId(),
    title: "Fieldnote Open Studio",
    venue: "Fieldnote, 4 Tannery Yard",
    startAt: getInstantDaysAgo(3, 18),
    endAt: getInstantDaysAgo(3, 21),
    capacity: 30,
  });
  await seedArrivals(ana, event);
};
