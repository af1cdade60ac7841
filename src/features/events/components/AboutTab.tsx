import TicketIcon from "lucide-react-native/icons/ticket";
import UserIcon from "lucide-react-native/icons/user";
import type { ReactNode } from "react";
import { DetailLine } from "shared/components/DetailLine";
import { Panel } from "shared/components/Panel";
import { Column } from "shared/components/Stack";
import { Text } from "shared/components/Text";
import { formatCount } from "shared/utils/format";
import { AttendanceMenuItems } from "./AttendanceMenuItems";
import { type EventTabProps, EventTabScroll } from "./EventTabScroll";

export function AboutTab({ event, header }: EventTabProps): ReactNode {
  return (
    <EventTabScroll header={header}>
      <Column gutter gap="lg">
        {event.description !== "" && <Text selectable>{event.description}</Text>}
        <Panel>
          <DetailLine icon={UserIcon} text={`Organized by ${event.organizerName}`} />
          <DetailLine
            icon={TicketIcon}
            text={event.capacity ? formatCount(event.capacity, "place") : "No set capacity"}
          />
        </Panel>
      </Column>
      <Column>
        <AttendanceMenuItems event={event} />
      </Column>
    </EventTabScroll>
  );
}
