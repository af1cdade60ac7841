import { circleCollection } from "@kithline/domain/circles/circle";
import { createNotFoundError } from "@kithline/domain/errors";
import { LIMITS } from "@kithline/domain/limits";
import type { Write } from "../../sync/write";
import { lockCircle } from "./circle-access";
import { deleteCircleRow, insertCircleRow, updateCircleRow } from "./circle-rows";
import {
  activateMember,
  assertNotRemoved,
  deleteRemovals,
  endMembership,
  findMembership,
} from "./memberships";

/** An event's title can be longer than a circle's name. */
function buildCircleName(title: string): string {
  if (title.length <= LIMITS.circleNameLength) return title;
  const prefix = title.slice(0, LIMITS.circleNameLength - 1).replace(/\p{Surrogate}$/u, "");
  return `${prefix.trimEnd()}…`;
}

/** The organizer owns the circle, and shares their card only after `addEventCircleMember`. */
export function createEventCircle(
  write: Write,
  event: { id: string; circleId: string; organizerId: string; title: string },
): Promise<void> {
  return insertCircleRow(write, {
    id: event.circleId,
    ownerId: event.organizerId,
    eventId: event.id,
    name: buildCircleName(event.title),
  });
}

export function renameEventCircle(write: Write, circleId: string, title: string): Promise<void> {
  return updateCircleRow(write, circleId, { name: buildCircleName(title) });
}

/** Does nothing when the circle is gone, as it is during its organizer's account deletion. */
export async function deleteEventCircle(write: Write, circleId: string): Promise<void> {
  const circle = await lockCircle(write, circleId);
  if (circle) await deleteCircleRow(write, circle);
}

/**
 * Call it only for the member's own choice to join, because it shares their whole card with the
 * circle. It refuses someone whom the organizer removed.
 */
export async function addEventCircleMember(
  write: Write,
  circleId: string,
  userId: string,
): Promise<void> {
  const circle = await lockCircle(write, circleId);
  if (!circle) throw createNotFoundError(circleCollection.label);
  assertNotRemoved(await findMembership(write, circleId, userId));
  await activateMember(write, circle, userId);
}

/** Lets those of `userIds` whom the organizer removed join again. It adds nobody. */
export async function allowEventCircleRejoin(
  write: Write,
  circleId: string,
  userIds: readonly string[],
): Promise<void> {
  if (userIds.length === 0) return;
  await lockCircle(write, circleId);
  await deleteRemovals(write, circleId, userIds);
}

/** The guest may join again later. It does nothing for the organizer or for a non-member. */
export async function removeEventCircleMember(
  write: Write,
  circleId: string,
  userId: string,
): Promise<void> {
  const circle = await lockCircle(write, circleId);
  if (circle && circle.ownerId !== userId) await endMembership(write, circle, userId);
}
