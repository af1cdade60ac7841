import { type ReactNode, useEffect, useState } from "react";
import { GuestTicketSheet } from "features/events";
import { SkeletonList } from "shared/components/Skeleton";
import { isLastScannedCode, setLastScannedText } from "shared/utils/last-scan";
import { useAppSelector } from "store/use-store";
import { selectTicketByCode } from "../door-thunks";
import { useOrganizedEvent } from "../hooks/use-organized-event";
import { CheckInSheet } from "./CheckInSheet";

/** The sheet for a ticket code outside the door: a check-in for its organizer, else the ticket. */
export function TicketCodeSheet({ code }: { code: string }): ReactNode {
  const [isScanned] = useState(() => isLastScannedCode(code));
  // A link that brings the same code later is not a scan.
  useEffect(() => setLastScannedText(null), []);
  const ticket = useAppSelector((state) => selectTicketByCode(state, code));
  const { event, isLoading } = useOrganizedEvent(ticket?.eventId);

  if (isLoading) return <SkeletonList rowCount={2} />;
  if (!ticket || !event) return <GuestTicketSheet code={code} />;
  return <CheckInSheet ticket={ticket} eventTitle={event.title} isScanned={isScanned} />;
}
