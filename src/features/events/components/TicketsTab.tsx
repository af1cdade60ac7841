import { isActiveTicket, type Ticket, ticketCollection } from "@kithline/domain/events/ticket";
import { useIsFocused } from "@react-navigation/native";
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
import { selectTable } from "store/records/selectors";
import { useIsLoading } from "store/records/use-records";
import { useAppSelector } from "store/use-store";
import { describeDelivery, describeTicketCount, TICKET_BADGES } from "../event-display";
import { EventTabList } from "./EventTabList";
import type { EventTabProps } from "./EventTabScroll";
import { IssuedTicketSheet } from "./IssuedTicketSheet";

function getSearchText(ticket: Ticket): string {
  return ticket.holderName;
}

export function TicketsTab({ event, header }: EventTabProps): ReactNode {
  const { openDrawer } = useDrawer();
  const isFocused = useIsFocused();
  const isLoading = useIsLoading(ticketCollection);
  // While the door covers this page, a check-in must not sort the list again.
  const table = useAppSelector(
    (state) => selectTable(state, ticketCollection),
    (previous, next) => previous === next || !isFocused,
  );
  const tickets = table.findBy("eventId", event.id);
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
      emptyState={isLoading ? <SkeletonList rowCount={4} /> : noTickets}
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
