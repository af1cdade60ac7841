import { createConflictError, DomainError } from "../errors";
import type { Circle } from "./circle";

export function assertCircleOwner(circle: Pick<Circle, "ownerId">, userId: string): void {
  if (circle.ownerId !== userId) {
    throw new DomainError(403, "not_owner", "Only the circle's owner can do that.");
  }
}

export function assertNotEventCircle(circle: Pick<Circle, "eventId">): void {
  if (circle.eventId) {
    throw createConflictError("event_circle", "This circle is managed from its event.");
  }
}

export function assertNotDetached(circle: Pick<Circle, "isDetached">): void {
  if (circle.isDetached) {
    throw createConflictError("detached_circle", "You're no longer a member of that circle.");
  }
}

/** False for a detached circle, and for a new one until the server has stored it. */
export function isCircleShared(circle: Pick<Circle, "inviteCode" | "eventId">): boolean {
  return circle.inviteCode !== null || circle.eventId !== null;
}
