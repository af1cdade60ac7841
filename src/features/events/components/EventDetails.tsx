import type { EventSummary } from "@kithline/domain/events/event";
import CalendarIcon from "lucide-react-native/icons/calendar";
import MapPinIcon from "lucide-react-native/icons/map-pin";
import type { ReactNode } from "react";
import { DetailLine } from "shared/components/DetailLine";
import { Column } from "shared/components/Stack";
import { Text } from "shared/components/Text";
import { useNow } from "shared/hooks/use-now";
import { formatPeriod } from "../event-display";

interface EventDetailsProps {
  event: EventSummary;
  titleVariant: "display" | "title";
}

export function EventDetails({ event, titleVariant }: EventDetailsProps): ReactNode {
  const now = useNow();
  return (
    <Column gap="sm">
      <Text variant={titleVariant} role="heading">
        {event.title}
      </Text>
      <DetailLine icon={CalendarIcon} text={formatPeriod(event, now)} />
      <DetailLine icon={MapPinIcon} text={event.venue} />
    </Column>
  );
}
