import { eventRoutes } from "@kithline/domain/events/routes";
import { LIMITS } from "@kithline/domain/limits";
import type { Card } from "@kithline/domain/profile/card";
import LockIcon from "lucide-react-native/icons/lock";
import UsersIcon from "lucide-react-native/icons/users";
import { type ReactElement, type ReactNode, useEffect } from "react";
import { EmptyState } from "shared/components/EmptyState";
import { ErrorState } from "shared/components/ErrorState";
import { SkeletonList } from "shared/components/Skeleton";
import { Text } from "shared/components/Text";
import { formatHeadline } from "shared/utils/format";
import { usePagedRouteQuery } from "store/sync/use-route-query";
import { useAppSelector } from "store/use-store";
import { describeAttendeeCount } from "../event-display";
import { selectHeldTicket } from "../event-selectors";
import { AttendeeRow } from "./AttendeeRow";
import { CircleAction } from "./CircleAction";
import { EventTabList } from "./EventTabList";
import { type EventTabProps, EventTabScroll } from "./EventTabScroll";

const NO_CARDS: readonly Card[] = [];

function getSearchText(card: Card): string {
  return `${card.name} ${formatHeadline(card)}`;
}

function AttendeeList({ event, header }: EventTabProps): ReactNode {
  const { data, error, hasNextPage, isFetching, fetchNextPage, refetch } = usePagedRouteQuery(
    eventRoutes.listAttendees,
    { id: event.id, limit: LIMITS.pageSize },
  );
  // Sorting and searching need the whole list.
  useEffect(() => {
    if (hasNextPage && !isFetching && !error) void fetchNextPage();
  }, [error, fetchNextPage, hasNextPage, isFetching]);

  function renderEmptyState(): ReactElement {
    if (error) return <ErrorState error={error} onRetry={refetch} />;
    if (!data) return <SkeletonList rowCount={4} />;
    return (
      <EmptyState
        icon={UsersIcon}
        title="No cards yet"
        message="Guests appear here when they join the event circle."
      />
    );
  }

  const summary = (
    <>
      <CircleAction event={event} />
      {data && data.length > 0 && (
        <Text variant="small" weight="semibold" role="heading">
          {describeAttendeeCount(data.length)}
        </Text>
      )}
    </>
  );
  return (
    <EventTabList
      header={header}
      summary={summary}
      items={data ?? NO_CARDS}
      getSearchText={getSearchText}
      searchLabel="Search attendees"
      renderItem={(card) => <AttendeeRow event={event} card={card} />}
      emptyState={renderEmptyState()}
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
