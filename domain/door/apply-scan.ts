import type { TicketScan } from "./routes";
import {
  buildRejection,
  decideVerdict,
  type DoorEvent,
  setCheckInTime,
  type TicketState,
  type Verdict,
} from "./verdict";

interface AppliedScan<Item> {
  verdict: Verdict;
  isAdmitted: boolean;
  /** Omitted when the scan leaves the ticket as it is. */
  changedTicket?: Item;
}

/** A guest whom the door turned away is not checked in, whatever the verdict is by now. */
export function applyScan<Item extends TicketState>(
  event: DoorEvent,
  ticket: Item | undefined,
  scan: Pick<TicketScan, "at" | "isAdmitted">,
): AppliedScan<Item> {
  const verdict = decideVerdict(event, ticket, scan.at);
  const isValid = verdict.outcome === "checked_in";
  const isAdmitted = scan.isAdmitted ?? isValid;
  if (!ticket || !isValid) return { verdict, isAdmitted };
  if (!isAdmitted) return { verdict: buildRejection("turned_away"), isAdmitted };
  return { verdict, isAdmitted, changedTicket: setCheckInTime(ticket, scan.at) };
}
