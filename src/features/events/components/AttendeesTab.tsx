import type { Card } from "@kithline/domain/profile/card";
import LockIcon from "lucide-react-native/icons/lock";
import UsersIcon from "lucide-react-native/icons/users";
import { type ReactNode, useEffect } from "react";
import { SavedListFooter, StaleListNotice } from "features/saved-lists";
import { EmptyState } from "shared/components/EmptyState";
import { loadNextPage } from "shared/components/PagedListFooter";
import { Text } from "shared/components/Text";
import { formatHeadline } from "shared/utils/format";
import { useAppSelector } from "store/use-store";
import { describeAttendeeCount } from "../event-display";
import { selectHeldTicket } from "../event-selectors";
import { useAttendees } from "../hooks/use-attendees";
import { AttendeeRow } from "./AttendeeRow";
import { CircleAction } from "./CircleAction";
import { EventTabList } from "./EventTabList";
import { type EventTabProps, EventTabScroll } from "./EventTabScroll";

const NO_CARDS: readonly Card[] = [];

function getSearchText(card: Card): string {
  return `${card.name} ${formatHeadline(card)}`;
}

function AttendeeList({ event, header }: EventTabProps): ReactNode {
  const attendees = useAttendees(event.id);
  const cards = attendees.items ?? NO_CARDS;
  // Sorting and searching need the whole list.
  useEffect(() => loadNextPage(attendees.query), [attendees.query]);

  const footer = (
    <SavedListFooter list={attendees}>
      {cards.length === 0 && (
        <EmptyState
          icon={UsersIcon}
          title="No cards yet"
          message="Guests appear here when they join the event circle."
        />
      )}
    </SavedListFooter>
  );
  const summary = (
    <>
      <CircleAction event={event} />
      {cards.length > 0 && !attendees.hasMore && (
        <Text variant="small" weight="semibold" role="heading">
          {describeAttendeeCount(cards.length)}
        </Text>
      )}
    </>
  );
  return (
    <EventTabList
      header={
        <>
          {header}
          <StaleListNotice list={attendees} />
        </>
      }
      summary={summary}
      items={cards}
      getSearchText={getSearchText}
      searchLabel="Search attendees"
      renderItem={(card) => <AttendeeRow event={event} card={card} />}
      footer={footer}
    />
  );
}

export function AttendeesTab({ event, header }: EventTabProps): ReactNode {
  const ticket = useAppSelector((state) => selectHeldTicket(state, event));
  if (ticket?.status !== "void") return <AttendeeList event={event} header={header} />;
  return (
    <EventTabScroll header={header}>
      <EmptyState
        icon={LockIcon}
        title="For guests only"
        message="Ask the organizer for a new ticket to see who is going."
      />
    </EventTabScroll>
  );
}
