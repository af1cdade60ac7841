import { isActiveTicket, type Ticket, ticketCollection } from "@kithline/domain/events/ticket";
import TicketIcon from "lucide-react-native/icons/ticket";
import type { ReactNode } from "react";
import { useDrawer } from "core/drawer/use-drawer";
import { Badge } from "shared/components/Badge";
import { EmptyState } from "shared/components/EmptyState";
import { PersonRow } from "shared/components/PersonRow";
import { ProgressBar } from "shared/components/ProgressBar";
import { SkeletonList } from "shared/components/Skeleton";
import { Column } from "shared/components/Stack";
import { Text } from "shared/components/Text";
import { useIsLoading } from "store/records/use-records";
import { describeDelivery, describeTicketCount, TICKET_BADGES } from "../event-display";
import { useEventTickets } from "../hooks/use-event-tickets";
import { EventTabList } from "./EventTabList";
import type { EventTabProps } from "./EventTabScroll";
import { IssuedTicketSheet } from "./IssuedTicketSheet";

function getSearchText(ticket: Ticket): string {
  return ticket.holderName;
}

export function TicketsTab({ event, header }: EventTabProps): ReactNode {
  const { openDrawer } = useDrawer();
  const isLoading = useIsLoading(ticketCollection);
  const tickets = useEventTickets(event.id);
  const activeCount = tickets.filter(isActiveTicket).length;

  const summary = tickets.length > 0 && (
    <Column gap="sm">
      <Text variant="small" weight="semibold" role="heading">
        {describeTicketCount(event, activeCount)}
      </Text>
      {event.capacity !== null && (
        <ProgressBar label="Places taken" fraction={activeCount / event.capacity} />
      )}
    </Column>
  );
  const noTickets = (
    <EmptyState
      icon={TicketIcon}
      title="No tickets yet"
      message="Issue tickets to your contacts, or share the join code and let guests take their own."
    />
  );

  return (
    <EventTabList
      header={header}
      summary={summary}
      items={tickets}
      getSearchText={getSearchText}
      searchLabel="Search tickets"
      footer={tickets.length === 0 && (isLoading ? <SkeletonList rowCount={4} /> : noTickets)}
      renderItem={(ticket) => (
        <PersonRow
          person={{ name: ticket.holderName }}
          subtitle={describeDelivery(ticket)}
          trailing={<Badge {...TICKET_BADGES[ticket.status]} />}
          onPress={() => openDrawer(<IssuedTicketSheet ticketId={ticket.id} />)}
        />
      )}
    />
  );
}
