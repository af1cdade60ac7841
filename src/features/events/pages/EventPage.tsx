import type { EventRecord } from "@kithline/domain/events/event";
import EllipsisIcon from "lucide-react-native/icons/ellipsis";
import { type ReactNode, useState } from "react";
import { useDrawer } from "core/drawer/use-drawer";
import { Slot } from "core/features/Slot";
import type { PageProps } from "core/navigation/routes";
import { IconButton } from "shared/components/IconButton";
import { Page } from "shared/components/Page";
import { PillTabs } from "shared/components/PillTabs";
import { Column, Row } from "shared/components/Stack";
import { useNow } from "shared/hooks/use-now";
import { formatInstant } from "shared/utils/dates";
import { useUser } from "store/session/use-user";
import { AboutTab } from "../components/AboutTab";
import { AttendeesTab } from "../components/AttendeesTab";
import { EventHeader } from "../components/EventHeader";
import { EventLoader } from "../components/EventLoader";
import { EventMenu } from "../components/EventMenu";
import { type EventTabProps, EventTabScroll } from "../components/EventTabScroll";
import { MyTicketTab } from "../components/MyTicketTab";
import { TicketsTab } from "../components/TicketsTab";
import { useAttendeeRefresh } from "../hooks/use-attendee-refresh";

const GUEST_TABS = [
  { label: "Ticket", value: MyTicketTab },
  { label: "Attendees", value: AttendeesTab },
  { label: "About", value: AboutTab },
];
// A fourth tab would not fit a small phone, so the organizer's header has the description.
const ORGANIZER_TABS = [
  { label: "Tickets", value: TicketsTab },
  { label: "Check-ins", value: CheckInsTab },
  { label: "Attendees", value: AttendeesTab },
];

function CheckInsTab({ event, header }: EventTabProps): ReactNode {
  return (
    <EventTabScroll header={header}>
      <Slot name="eventCheckIns" eventId={event.id} />
    </EventTabScroll>
  );
}

/** After an event, who came matters more than the tickets. */
function chooseInitialTab(isOrganizer: boolean, hasEnded: boolean): typeof AboutTab {
  if (isOrganizer) return hasEnded ? CheckInsTab : TicketsTab;
  return hasEnded ? AttendeesTab : MyTicketTab;
}

function EventView({ event }: { event: EventRecord }): ReactNode {
  const { openDrawer } = useDrawer();
  const isOrganizer = useUser().id === event.organizerId;
  const hasEnded = event.endAt <= formatInstant(useNow("minute"));
  const [Tab, setTab] = useState(() => chooseInitialTab(isOrganizer, hasEnded));
  useAttendeeRefresh(event.circleId);

  const header = (
    <Column gap="md">
      <EventHeader event={event} isOrganizer={isOrganizer} />
      <Row gutter>
        <PillTabs
          label="Sections"
          options={isOrganizer ? ORGANIZER_TABS : GUEST_TABS}
          value={Tab}
          onChange={(tab) => setTab(() => tab)}
        />
      </Row>
    </Column>
  );
  const openMenu = (): void => openDrawer(<EventMenu event={event} isOrganizer={isOrganizer} />);

  return (
    <Page title="Event" right={<IconButton icon={EllipsisIcon} label="More" onPress={openMenu} />}>
      <Tab event={event} header={header} />
    </Page>
  );
}

export function EventPage({ route }: PageProps<"Event">): ReactNode {
  return <EventLoader {...route.params}>{(event) => <EventView event={event} />}</EventLoader>;
}
