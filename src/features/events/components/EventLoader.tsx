import { eventCollection, type EventRecord } from "@kithline/domain/events/event";
import CalendarXIcon from "lucide-react-native/icons/calendar-x";
import type { ReactNode } from "react";
import { MissingRecordPage } from "shared/components/MissingRecordPage";
import { useIsLoading, useRecord } from "store/records/use-records";

interface EventLoaderProps {
  eventId: string;
  children: (event: EventRecord) => ReactNode;
}

/** Renders a page about one event, or the page for an event that is loading or gone. */
export function EventLoader({ eventId, children }: EventLoaderProps): ReactNode {
  const event = useRecord(eventCollection, eventId);
  const isLoading = useIsLoading(eventCollection);

  if (event) return children(event);
  return (
    <MissingRecordPage
      pageTitle="Event"
      isLoading={isLoading}
      icon={CalendarXIcon}
      title="Event not found"
      message="It was deleted, or you are no longer a guest. The people you met there are still in your contacts."
      tabName="Events"
    />
  );
}
