import { eventRoutes } from "@kithline/domain/events/routes";
import { createRunningEvent, issueNamedTickets } from "../../dev/door-actions";
import type { TestServer } from "./test-server";

export const UNKNOWN_TICKET_CODE = "T7HK4PX2M9QWD5RTB";

/** Creates an organizer whose event has tickets for Sofia Marin and Ben Adler. */
export async function setUpDoor(server: TestServer) {
  const organizer = await server.createMember({ name: "Ana Reyes" });
  const event = await createRunningEvent(organizer);
  const [ticket, secondTicket] = await issueNamedTickets(organizer, event.id, [
    "Sofia Marin",
    "Ben Adler",
  ]);
  async function fetchTicket(id = ticket!.id) {
    const { items } = await organizer.api.call(eventRoutes.listTickets, { id: event.id });
    return items.find((item) => item.id === id)!;
  }
  const voidTicket = () => organizer.api.call(eventRoutes.voidTicket, { id: ticket!.id });
  return {
    organizer,
    event,
    ticket: ticket!,
    secondTicket: secondTicket!,
    fetchTicket,
    voidTicket,
  };
}
