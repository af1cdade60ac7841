import type { ReactNode } from "react";
import type { CodeSheetProps } from "core/features/feature";
import { GuestTicketSheet } from "features/events";
import { SkeletonList } from "shared/components/Skeleton";
import { useAppSelector } from "store/use-store";
import { selectTicketByCode } from "../door-thunks";
import { useOrganizedEvent } from "../hooks/use-organized-event";
import { CheckInSheet } from "./CheckInSheet";

/** The sheet for a ticket code outside the door: a check-in for its organizer, else the ticket. */
export function TicketCodeSheet({ code, isScanned }: CodeSheetProps): ReactNode {
  const ticket = useAppSelector((state) => selectTicketByCode(state, code));
  const { event, isLoading } = useOrganizedEvent(ticket?.eventId);

  if (isLoading) return <SkeletonList rowCount={2} />;
  if (!ticket || !event) return <GuestTicketSheet code={code} />;
  return <CheckInSheet ticket={ticket} eventTitle={event.title} isScanned={isScanned} />;
}
