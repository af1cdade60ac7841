import { eventCollection, type EventRecord } from "@kithline/domain/events/event";
import { isActiveTicket, type Ticket, ticketCollection } from "@kithline/domain/events/ticket";
import { compareNewestFirst } from "@kithline/domain/instants";
import { createSelector } from "@reduxjs/toolkit";
import { selectTable } from "store/records/selectors";
import { selectUser } from "store/session/slice";
import type { RootState } from "store/types";

/** My active ticket to `event`, else a void one. The organizer has none. */
export function selectHeldTicket(state: RootState, event: EventRecord): Ticket | undefined {
  if (event.organizerId === selectUser(state)?.id) return undefined;
  const tickets = selectTable(state, ticketCollection).findBy("eventId", event.id);
  return tickets.find(isActiveTicket) ?? tickets[0];
}

export function selectIsAttending(state: RootState, event: EventRecord): boolean {
  const ticket = selectHeldTicket(state, event);
  return !event.cancelledAt && (!ticket || isActiveTicket(ticket));
}

/** My events, earliest start first. */
export const selectEvents = createSelector(
  (state: RootState) => selectTable(state, eventCollection),
  (table): readonly EventRecord[] =>
    [...table.list()].sort((first, second) => compareNewestFirst(second.startAt, first.startAt)),
);

/** The events that I attend and that overlap a period. The array is new: compare it shallowly. */
export function selectAttendedEvents(state: RootState, from: string, to: string): EventRecord[] {
  return selectEvents(state).filter(
    (event) => event.startAt <= to && event.endAt > from && selectIsAttending(state, event),
  );
}
