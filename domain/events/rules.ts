import { createConflictError, createValidationError } from "../errors";
import { formatLimit, LIMITS } from "../limits";
import type { EventRecord } from "./event";

export const END_BEFORE_START_MESSAGE = "The end must be after the start.";

export function isValidPeriod({ startAt, endAt }: Pick<EventRecord, "startAt" | "endAt">): boolean {
  return endAt > startAt;
}

export function isEventOver(
  event: Pick<EventRecord, "endAt" | "cancelledAt">,
  now: string,
): boolean {
  return event.cancelledAt !== null || event.endAt <= now;
}

export function assertValidPeriod(event: Pick<EventRecord, "startAt" | "endAt">): void {
  if (!isValidPeriod(event)) throw createValidationError(END_BEFORE_START_MESSAGE);
}

export function assertNotCancelled({ cancelledAt }: Pick<EventRecord, "cancelledAt">): void {
  if (cancelledAt) throw createConflictError("event_cancelled", "This event was cancelled.");
}

function getRemainingCapacity(
  { capacity }: Pick<EventRecord, "capacity">,
  activeTicketCount: number,
): number {
  return Math.max(0, (capacity ?? LIMITS.ticketsPerEvent) - activeTicketCount);
}

/** Explains why `requestedCount` more tickets do not fit. Returns `null` when they do. */
export function getIssueError(
  event: Pick<EventRecord, "capacity">,
  activeTicketCount: number,
  requestedCount: number,
): string | null {
  const remainingCount = getRemainingCapacity(event, activeTicketCount);
  if (requestedCount <= remainingCount) return null;
  if (event.capacity === null) {
    return `An event has at most ${formatLimit(LIMITS.ticketsPerEvent)} tickets.`;
  }
  if (remainingCount === 0) return "This event is full.";
  return `Only ${formatLimit(remainingCount)} ${remainingCount === 1 ? "place is" : "places are"} left.`;
}

/** Explains why `capacity` is too low for the active tickets. Returns `null` when it is not. */
export function getCapacityError(
  capacity: number | null,
  activeTicketCount: number,
): string | null {
  if (capacity === null || capacity >= activeTicketCount) return null;
  return `Capacity can't be below the ${formatLimit(activeTicketCount)} tickets already issued.`;
}
