import { eventCollection, type EventRecord } from "@kithline/domain/events/event";
import { ticketCollection } from "@kithline/domain/events/ticket";
import { useIsLoading, useRecord } from "store/records/use-records";
import { useUser } from "store/session/use-user";

interface OrganizedEvent {
  /** `undefined` unless the signed-in member organizes the event, and its tickets are loaded. */
  event: EventRecord | undefined;
  isLoading: boolean;
}

export function useOrganizedEvent(eventId: string | undefined): OrganizedEvent {
  const user = useUser();
  const event = useRecord(eventCollection, eventId);
  const areEventsLoading = useIsLoading(eventCollection);
  const isLoading = useIsLoading(ticketCollection) || areEventsLoading;
  return { event: !isLoading && event?.organizerId === user.id ? event : undefined, isLoading };
}
