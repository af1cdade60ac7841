import { isActiveTicket, type Ticket } from "@kithline/domain/events/ticket";
import { buildSearchRows, type SearchRow, searchRows } from "shared/utils/text-search";

export type GuestFilter = "all" | "issued" | "checked_in";

/** Lists the tickets that are not void, sorted by their holders' names. */
export function listGuests(tickets: readonly Ticket[]): SearchRow<Ticket>[] {
  return buildSearchRows(tickets.filter(isActiveTicket), (ticket) => ticket.holderName);
}

export function searchGuests(
  guests: readonly SearchRow<Ticket>[],
  filter: GuestFilter,
  query = "",
): Ticket[] {
  return searchRows(guests, query).filter(({ status }) => filter === "all" || status === filter);
}
