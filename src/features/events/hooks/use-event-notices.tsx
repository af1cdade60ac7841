import type { ReactElement } from "react";
import { shallowEqual } from "react-redux";
import { useNow } from "shared/hooks/use-now";
import { formatInstant } from "shared/utils/dates";
import { useAppSelector } from "store/use-store";
import { EventNoticeRow } from "../components/EventNoticeRow";
import { selectEvents, selectIsAttending } from "../event-selectors";
import { selectHasNewTicket } from "../new-tickets";

/** Returns a row for each of today's events, and for each later one with a new ticket. */
export function useEventNotices(): ReactElement[] {
  const now = useNow("minute");
  const nowInstant = formatInstant(now);
  const endOfDay = formatInstant(now.endOf("day"));
  const events = useAppSelector(
    (state) =>
      selectEvents(state).filter((event) =>
        event.startAt > endOfDay
          ? selectHasNewTicket(state, event)
          : event.endAt > nowInstant && selectIsAttending(state, event),
      ),
    shallowEqual,
  );
  return events.map((event) => <EventNoticeRow key={event.id} event={event} now={now} />);
}
