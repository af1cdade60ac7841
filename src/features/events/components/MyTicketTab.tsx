import type { EventRecord } from "@kithline/domain/events/event";
import { eventRoutes } from "@kithline/domain/events/routes";
import { isActiveTicket, type Ticket } from "@kithline/domain/events/ticket";
import UsersIcon from "lucide-react-native/icons/users";
import { type ReactNode, useEffect } from "react";
import { useFullBrightness } from "features/exchange";
import { Avatar } from "shared/components/Avatar";
import { IconBadge } from "shared/components/IconBadge";
import { Skeleton } from "shared/components/Skeleton";
import { Column, Row } from "shared/components/Stack";
import { Text } from "shared/components/Text";
import { useRouteQuery } from "store/sync/use-route-query";
import { useAppDispatch, useAppSelector } from "store/use-store";
import { describeAttendeeCount } from "../event-display";
import { selectHeldTicket } from "../event-selectors";
import { markTicketViewed } from "../new-tickets";
import { CircleAction } from "./CircleAction";
import { type EventTabProps, EventTabScroll } from "./EventTabScroll";
import { TicketPanel } from "./TicketPanel";

const AVATAR_COUNT = 3;

function AttendeeSummary({ eventId }: { eventId: string }): ReactNode {
  const { data } = useRouteQuery(eventRoutes.listAttendees, { id: eventId, limit: AVATAR_COUNT });
  return (
    <Row gap="md">
      <Row gap="xs">
        {data?.totalCount ? (
          data.items.map((card) => <Avatar key={card.id} person={card} size={32} />)
        ) : (
          <IconBadge icon={UsersIcon} size={32} />
        )}
      </Row>
      <Text variant="small" color="secondary">
        {data?.totalCount
          ? describeAttendeeCount(data.totalCount)
          : "Guests swap cards in the event circle"}
      </Text>
    </Row>
  );
}

function ValidTicket({ event, ticket }: { event: EventRecord; ticket: Ticket }): ReactNode {
  const dispatch = useAppDispatch();
  useFullBrightness();
  useEffect(() => dispatch(markTicketViewed(ticket.id)), [dispatch, ticket.id]);
  return (
    <>
      <TicketPanel ticket={ticket} />
      <AttendeeSummary eventId={event.id} />
      <CircleAction event={event} />
    </>
  );
}

function HeldTicket({ event }: { event: EventRecord }): ReactNode {
  const ticket = useAppSelector((state) => selectHeldTicket(state, event));
  if (!ticket) return <Skeleton height={340} />;
  if (event.cancelledAt) {
    return <TicketPanel ticket={ticket} invalidMessage="You won't need this ticket." />;
  }
  if (!isActiveTicket(ticket)) {
    const message = `${event.organizerName} voided this ticket. Ask them for a new one.`;
    return <TicketPanel ticket={ticket} invalidMessage={message} />;
  }
  return <ValidTicket event={event} ticket={ticket} />;
}

export function MyTicketTab({ event, header }: EventTabProps): ReactNode {
  return (
    <EventTabScroll header={header}>
      <Column gutter gap="lg">
        <HeldTicket event={event} />
      </Column>
    </EventTabScroll>
  );
}
