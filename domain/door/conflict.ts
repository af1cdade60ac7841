import type { Ticket } from "../events/ticket";
import type { Collection } from "../sync/collection";

/** A ticket that doors let in when they should not have. Only the organizer receives it. */
export interface CheckInConflict {
  /** The ticket's id. */
  id: string;
  eventId: string;
  kind: "repeat_entry" | "entry_after_void";
  /** When a door let the ticket in, oldest first. */
  admissionTimes: string[];
}

export const conflictCollection: Collection<CheckInConflict, "eventId"> = {
  name: "checkInConflicts",
  label: "check-in",
  indexes: ["eventId"],
  bucketCount: 4,
};

export function findConflict(
  { id, eventId, voidedAt }: Pick<Ticket, "id" | "eventId" | "voidedAt">,
  admissionTimes: string[],
): CheckInConflict | undefined {
  if (voidedAt && admissionTimes.some((time) => time >= voidedAt)) {
    return { id, eventId, kind: "entry_after_void", admissionTimes };
  }
  if (admissionTimes.length > 1) return { id, eventId, kind: "repeat_entry", admissionTimes };
  return undefined;
}
