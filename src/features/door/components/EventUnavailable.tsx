import TicketIcon from "lucide-react-native/icons/ticket";
import type { ReactNode } from "react";
import { EmptyState } from "shared/components/EmptyState";
import { Page } from "shared/components/Page";
import { SkeletonList } from "shared/components/Skeleton";

/** Stands in for an organizer's page while its event loads, or when it is someone else's. */
export function EventUnavailable({
  title,
  isLoading,
}: {
  title: string;
  isLoading: boolean;
}): ReactNode {
  return (
    <Page title={title}>
      {isLoading ? (
        <SkeletonList />
      ) : (
        <EmptyState
          icon={TicketIcon}
          title="Not one of your events"
          message="Only an event's organizer can check its guests in."
        />
      )}
    </Page>
  );
}
