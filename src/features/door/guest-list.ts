import type { Ticket } from "@kithline/domain/events/ticket";
import { foldText } from "@kithline/domain/text";

export type GuestFilter = "all" | "issued" | "checked_in";

interface Guest {
  ticket: Ticket;
  foldedName: string;
}

function compareGuests(first: Guest, second: Guest): number {
  // Namesakes keep a fixed order, so that checking one in does not swap their rows.
  if (first.foldedName === second.foldedName) return first.ticket.id < second.ticket.id ? -1 : 1;
  return first.foldedName < second.foldedName ? -1 : 1;
}

/** Lists the holders of the tickets that are not void, sorted by name. */
export function listGuests(tickets: readonly Ticket[]): Guest[] {
  return tickets
    .filter((ticket) => ticket.status !== "void")
    .map((ticket) => ({ ticket, foldedName: foldText(ticket.holderName) }))
    .sort(compareGuests);
}

/** Keeps the guests whose name contains every word of `query`, in any order. */
export function searchGuests(guests: readonly Guest[], filter: GuestFilter, query = ""): Ticket[] {
  const words = foldText(query).split(/[\s,]+/);
  return guests
    .filter(({ ticket }) => filter === "all" || ticket.status === filter)
    .filter(({ foldedName }) => words.every((word) => foldedName.includes(word)))
    .map(({ ticket }) => ticket);
}
