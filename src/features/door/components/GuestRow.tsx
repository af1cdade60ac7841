import { conflictCollection } from "@kithline/domain/door/conflict";
import type { Ticket } from "@kithline/domain/events/ticket";
import type { ReactNode } from "react";
import { Button } from "shared/components/Button";
import { PersonRow } from "shared/components/PersonRow";
import { Text } from "shared/components/Text";
import { showErrorToast, showToast } from "shared/components/Toast";
import { formatTime } from "shared/utils/dates";
import { useAsyncAction } from "shared/hooks/use-async-action";
import { sleep } from "shared/utils/event-loop";
import { useRecord } from "store/records/use-records";
import { useAppDispatch } from "store/use-store";
import { scanTicket } from "../door-thunks";
import { useAnnounceVerdict } from "../hooks/use-announce-verdict";
import { useUndoCheckIn } from "../hooks/use-undo-check-in";
import { describeCheckInResult, formatConflict } from "../verdict-display";

const CODE_SUFFIX_LENGTH = 4;
const DOUBLE_TAP_INTERVAL_MS = 600;

function GuestStatus({ ticket }: { ticket: Ticket }): ReactNode {
  const conflict = useRecord(conflictCollection, ticket.id);
  // The end of the code tells namesakes apart.
  if (!ticket.checkedInAt) {
    return (
      <Text variant="small" color="secondary">
        Ticket ends in {ticket.code.slice(-CODE_SUFFIX_LENGTH)}
      </Text>
    );
  }
  return (
    <Text variant="small" color={conflict ? "amber" : "accent"}>
      {conflict ? formatConflict(conflict) : `Checked in at ${formatTime(ticket.checkedInAt)}`}
    </Text>
  );
}

export function GuestRow({ ticket }: { ticket: Ticket }): ReactNode {
  const dispatch = useAppDispatch();
  const announceVerdict = useAnnounceVerdict();
  const undoCheckIn = useUndoCheckIn(ticket.id);
  const name = ticket.holderName;

  const checkIn = useAsyncAction(async () => {
    const display = describeCheckInResult(await dispatch(scanTicket(ticket.eventId, ticket.code)));
    announceVerdict(display);
    if (display.isAdmission)
      showToast(`${name} checked in.`, { label: "Undo", onPress: undoCheckIn });
    else showToast(display.headline);
    // Undo replaces this button, and stays disabled until a second tap can no longer reach it.
    await sleep(DOUBLE_TAP_INTERVAL_MS);
  }, showErrorToast);

  const action = ticket.checkedInAt ? (
    <Button
      variant="link"
      label="Undo"
      aria-label={`Undo check-in of ${name}`}
      disabled={checkIn.isPending}
      onPress={undoCheckIn}
    />
  ) : (
    <Button
      variant="secondary"
      size="small"
      label="Check in"
      aria-label={`Check in ${name}`}
      onPress={() => checkIn.run()}
    />
  );
  return (
    <PersonRow person={{ name }} subtitle={<GuestStatus ticket={ticket} />} actions={action} />
  );
}
