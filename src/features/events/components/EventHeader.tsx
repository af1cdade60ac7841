import type { EventRecord } from "@kithline/domain/events/event";
import CalendarXIcon from "lucide-react-native/icons/calendar-x";
import ScanLineIcon from "lucide-react-native/icons/scan-line";
import TicketPlusIcon from "lucide-react-native/icons/ticket-plus";
import UsersIcon from "lucide-react-native/icons/users";
import type { ReactNode } from "react";
import { useDrawer } from "core/drawer/use-drawer";
import { useAppNavigation } from "core/navigation/use-app-navigation";
import { Button } from "shared/components/Button";
import { ExpandableText } from "shared/components/ExpandableText";
import { Notice } from "shared/components/Notice";
import { Column, Row } from "shared/components/Stack";
import { useNow } from "shared/hooks/use-now";
import { countDaysSince, formatInstant } from "shared/utils/dates";
import { formatCount } from "shared/utils/format";
import { useEventPeople } from "../hooks/use-event-people";
import { useEventTickets } from "../hooks/use-event-tickets";
import { EventDetails } from "./EventDetails";
import { IssueTicketsSheet } from "./IssueTicketsSheet";

function PeopleNotice({ event }: { event: EventRecord }): ReactNode {
  const { openPage } = useAppNavigation();
  const { met, added } = useEventPeople(event);
  if (met.length + added.length === 0) return null;
  const count = formatCount(met.length || added.length, "person", "people");
  return (
    <Notice
      tone="accent"
      icon={UsersIcon}
      message={met.length > 0 ? `You met ${count}.` : `You added ${count}.`}
      action={{
        label: "People I met",
        onPress: () => openPage("EventPeople", { eventId: event.id }),
      }}
    />
  );
}

export function EventHeader({
  event,
  isOrganizer,
}: {
  event: EventRecord;
  isOrganizer: boolean;
}): ReactNode {
  const { openDrawer } = useDrawer();
  const { openPage } = useAppNavigation();
  const now = useNow("minute");
  const hasStarted = event.startAt <= formatInstant(now);
  const hasTickets = useEventTickets(event.id).length > 0;
  const isTimeToScan = hasTickets && countDaysSince(event.startAt, now) >= 0;
  return (
    <Column gutter gap="md">
      <EventDetails event={event} titleVariant="display" />
      {isOrganizer && <ExpandableText text={event.description} />}
      {event.cancelledAt !== null && (
        <Notice icon={CalendarXIcon} message="This event was cancelled." />
      )}
      {hasStarted && !event.cancelledAt && <PeopleNotice event={event} />}
      {isOrganizer && !event.cancelledAt && (
        <Row gap="sm">
          <Button
            fill
            variant={isTimeToScan ? "secondary" : "primary"}
            icon={TicketPlusIcon}
            label="Issue tickets"
            onPress={() => openDrawer(<IssueTicketsSheet eventId={event.id} />)}
          />
          <Button
            fill
            variant={isTimeToScan ? "primary" : "secondary"}
            icon={ScanLineIcon}
            label="Scan tickets"
            onPress={() => openPage("Door", { eventId: event.id })}
          />
        </Row>
      )}
    </Column>
  );
}
