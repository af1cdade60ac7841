import type { Ticket } from "@kithline/domain/events/ticket";
import { useMutation } from "@tanstack/react-query";
import TicketIcon from "lucide-react-native/icons/ticket";
import { type ReactNode, useEffect } from "react";
import { useDrawer } from "core/drawer/use-drawer";
import { useAppNavigation } from "core/navigation/use-app-navigation";
import { Button } from "shared/components/Button";
import { Sheet } from "shared/components/Sheet";
import { Row } from "shared/components/Stack";
import { useAppDispatch } from "store/use-store";
import { scanTicket } from "../door-thunks";
import { useAnnounceVerdict } from "../hooks/use-announce-verdict";
import { useUndoCheckIn } from "../hooks/use-undo-check-in";
import {
  describeCheckInFailure,
  describeCheckInResult,
  type VerdictDisplay,
} from "../verdict-display";
import { VerdictBanner } from "./VerdictBanner";

const STATUS_HEADLINES: Record<Ticket["status"], string> = {
  issued: "Not arrived yet",
  checked_in: "Arrived",
  void: "Void ticket",
};

interface CheckInSheetProps {
  ticket: Ticket;
  eventTitle: string;
  /** A scanned ticket is checked in at once. One opened from a link waits for a tap. */
  isScanned: boolean;
}

export function CheckInSheet({ ticket, eventTitle, isScanned }: CheckInSheetProps): ReactNode {
  const dispatch = useAppDispatch();
  const { closeDrawer } = useDrawer();
  const { openPage, replacePage } = useAppNavigation();
  const announceVerdict = useAnnounceVerdict();
  const undoCheckIn = useUndoCheckIn(ticket.id);
  const { eventId, code, status, holderName } = ticket;
  const {
    mutate: checkIn,
    data: verdictDisplay,
    isPending,
    reset,
  } = useMutation({
    mutationFn: () =>
      dispatch(scanTicket(eventId, code)).then(describeCheckInResult, describeCheckInFailure),
    onSuccess: announceVerdict,
  });
  useEffect(() => {
    if (isScanned) checkIn();
  }, [checkIn, isScanned]);

  function openDoor(): void {
    closeDrawer();
    if (isScanned) replacePage("Door", { eventId });
    else openPage("Door", { eventId });
  }

  const statusDisplay: VerdictDisplay = {
    tone: "neutral",
    icon: TicketIcon,
    headline: STATUS_HEADLINES[status],
    guestName: holderName,
  };
  return (
    <Sheet title={eventTitle}>
      <VerdictBanner display={verdictDisplay ?? statusDisplay} />
      <Row gap="sm">
        {status === "checked_in" && verdictDisplay?.isAdmission && (
          <Button fill variant="secondary" label="Undo" onPress={() => undoCheckIn().then(reset)} />
        )}
        <Button fill variant="secondary" label="Scan tickets" onPress={openDoor} />
      </Row>
      {status === "issued" && !verdictDisplay ? (
        <Button label="Check in" isLoading={isPending} onPress={() => checkIn()} />
      ) : (
        <Button label="Done" onPress={closeDrawer} />
      )}
    </Sheet>
  );
}
