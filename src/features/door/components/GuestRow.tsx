import { conflictCollection } from "@kithline/domain/door/conflict";
import type { Ticket } from "@kithline/domain/events/ticket";
import type { ReactNode } from "react";
import { Button } from "shared/components/Button";
import { PersonRow } from "shared/components/PersonRow";
import { Text } from "shared/components/Text";
import { showErrorToast, showToast } from "shared/components/Toast";
import { formatTime } from "shared/utils/dates";
import { useRecord } from "store/records/use-records";
import { useAppDispatch } from "store/use-store";
import { scanTicket } from "../door-thunks";
import { useAnnounceVerdict } from "../hooks/use-announce-verdict";
import { useUndoCheckIn } from "../hooks/use-undo-check-in";
import { describeCheckInResult, formatConflict } from "../verdict-display";

const CODE_SUFFIX_LENGTH = 4;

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

  async function checkIn(): Promise<void> {
    const display = describeCheckInResult(await dispatch(scanTicket(ticket.eventId, ticket.code)));
    announceVerdict(display);
    if (display.isAdmission)
      showToast(`${name} checked in.`, { label: "Undo", onPress: undoCheckIn });
    else showToast(display.headline);
  }

  const action = ticket.checkedInAt ? (
    <Button
      variant="link"
      label="Undo"
      aria-label={`Undo check-in of ${name}`}
      onPress={undoCheckIn}
    />
  ) : (
    <Button
      variant="secondary"
      size="small"
      label="Check in"
      aria-label={`Check in ${name}`}
      onPress={() => checkIn().catch(showErrorToast)}
    />
  );
  return (
    <PersonRow person={{ name }} subtitle={<GuestStatus ticket={ticket} />} actions={action} />
  );
}
