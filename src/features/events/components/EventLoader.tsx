import { eventCollection, type EventRecord } from "@kithline/domain/events/event";
import CalendarXIcon from "lucide-react-native/icons/calendar-x";
import type { ReactNode } from "react";
import { useAppNavigation } from "core/navigation/use-app-navigation";
import { Button } from "shared/components/Button";
import { EmptyState } from "shared/components/EmptyState";
import { ScrollPage } from "shared/components/ScrollPage";
import { SkeletonList } from "shared/components/Skeleton";
import { useIsLoading, useRecord } from "store/records/use-records";

interface EventLoaderProps {
  eventId: string;
  children: (event: EventRecord) => ReactNode;
}

/** Renders a page about one event, or the page for an event that is loading or gone. */
export function EventLoader({ eventId, children }: EventLoaderProps): ReactNode {
  const { openTab } = useAppNavigation();
  const event = useRecord(eventCollection, eventId);
  const isLoading = useIsLoading(eventCollection);

  if (event) return children(event);
  return (
    <ScrollPage title="Event">
      {isLoading ? (
        <SkeletonList />
      ) : (
        <EmptyState
          icon={CalendarXIcon}
          title="Event not found"
          message="It was deleted, or you are no longer a guest. The people you met there are still in your contacts."
        >
          <Button variant="secondary" label="Go to Events" onPress={() => openTab("Events")} />
        </EmptyState>
      )}
    </ScrollPage>
  );
}
