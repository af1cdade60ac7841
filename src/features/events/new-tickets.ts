import type { EventRecord } from "@kithline/domain/events/event";
import { ticketCollection } from "@kithline/domain/events/ticket";
import { type Preference, preferenceChanged, selectPreference } from "store/preferences/slice";
import { selectTable } from "store/records/selectors";
import type { AppThunk, RootState } from "store/types";
import { selectHeldTicket } from "./event-selectors";

const VIEWED_TICKET_IDS: Preference<string[]> = { key: "viewedTicketIds", defaultValue: [] };

/** Whether I hold a usable ticket to `event` that I have not opened on this device. */
export function selectHasNewTicket(state: RootState, event: EventRecord): boolean {
  const ticket = selectHeldTicket(state, event);
  if (event.cancelledAt || ticket?.status !== "issued") return false;
  return !selectPreference(state, VIEWED_TICKET_IDS).includes(ticket.id);
}

export function markTicketViewed(ticketId: string): AppThunk<void> {
  return (dispatch, getState) => {
    const viewedIds = selectPreference(getState(), VIEWED_TICKET_IDS);
    if (viewedIds.includes(ticketId)) return;
    const tickets = selectTable(getState(), ticketCollection);
    const value = [...viewedIds.filter((id) => tickets.get(id)), ticketId];
    dispatch(preferenceChanged({ key: VIEWED_TICKET_IDS.key, value }));
  };
}
