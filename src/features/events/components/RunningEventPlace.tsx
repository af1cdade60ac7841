import { eventCollection } from "@kithline/domain/events/event";
import { ticketCollection } from "@kithline/domain/events/ticket";
import { useEffect, useEffectEvent } from "react";
import { useCurrentPlace } from "features/places";
import { useNow } from "shared/hooks/use-now";
import { formatInstant } from "shared/utils/dates";
import type { Preference } from "store/preferences/slice";
import { usePreference } from "store/preferences/use-preference";
import { selectIsLoading } from "store/records/selectors";
import { useAppSelector } from "store/use-store";
import { selectAttendedEvents } from "../event-selectors";
import { selectHasNewTicket } from "../new-tickets";

// Each event is proposed once a day, so that a place typed over it survives a restart.
const LAST_PROPOSAL: Preference<string | null> = { key: "lastEventProposal", defaultValue: null };

/** Proposes the event that I am attending as where I meet people, until it ends. */
export function RunningEventPlace(): null {
  const now = useNow("minute");
  const nowInstant = formatInstant(now);
  const isLoading = useAppSelector(
    (state) => selectIsLoading(state, eventCollection) || selectIsLoading(state, ticketCollection),
  );
  const event = useAppSelector((state) =>
    selectAttendedEvents(state, nowInstant, nowInstant)
      // Anyone can issue me a ticket, so one that I have neither opened nor used does not count.
      .filter((attendedEvent) => !selectHasNewTicket(state, attendedEvent))
      .at(-1),
  );
  const { eventId, isoDate, rememberPlace } = useCurrentPlace();
  const [lastProposal, setLastProposal] = usePreference(LAST_PROPOSAL);
  const proposal = event ? [event.id, event.title, isoDate].join() : null;

  const applyProposal = useEffectEvent(() => {
    if (event) rememberPlace(event.title, event.id);
    else if (eventId) rememberPlace(null);
    setLastProposal(proposal);
  });
  useEffect(() => {
    if (!isLoading && proposal !== lastProposal) applyProposal();
  }, [isLoading, lastProposal, proposal]);

  return null;
}
