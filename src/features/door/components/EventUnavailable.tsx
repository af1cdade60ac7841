import TicketIcon from "lucide-react-native/icons/ticket";
import type { ReactNode } from "react";
import { MissingRecordPage } from "shared/components/MissingRecordPage";

/** Stands in for an organizer's page while its event loads, or when it is someone else's. */
export function EventUnavailable({
  title,
  isLoading,
}: {
  title: string;
  isLoading: boolean;
}): ReactNode {
  return (
    <MissingRecordPage
      pageTitle={title}
      isLoading={isLoading}
      icon={TicketIcon}
      title="Not one of your events"
      message="Only an event's organizer can check its guests in."
      tabName="Events"
    />
  );
}
