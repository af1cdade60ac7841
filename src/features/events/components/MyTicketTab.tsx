import type { EventRecord } from "@kithline/domain/events/event";
import { isActiveTicket, type Ticket } from "@kithline/domain/events/ticket";
import { type ReactNode, useEffect } from "react";
import { useFullBrightness } from "features/exchange";
import { Skeleton } from "shared/components/Skeleton";
import { Column } from "shared/components/Stack";
import { useAppDispatch, useAppSelector } from "store/use-store";
import { selectHeldTicket } from "../event-selectors";
import { markTicketViewed } from "../new-tickets";
import { AttendeeSummary } from "./AttendeeSummary";
import { CircleAction } from "./CircleAction";
import { type EventTabProps, EventTabScroll } from "./EventTabScroll";
import { TicketPanel } from "./TicketPanel";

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
