import { eq, or } from "drizzle-orm";
import type { MemberContext } from "../../context";
import type { Write } from "../../sync/write";
import { lockCircle } from "./circle-access";
import { recordFeedChange } from "./circle-changes";
import { deleteCircleRow } from "./circle-rows";
import { endMembership, findMembership } from "./memberships";
import { circleMembersTable, circlePostsTable } from "./tables";

/** Deletes the member's circles, and ends their memberships and the invitations that they sent. */
export async function removeFromCircles(write: Write, deletedUserId: string): Promise<void> {
  const members = circleMembersTable;
  const memberships = await write.db
    .select()
    .from(members)
    .where(or(eq(members.userId, deletedUserId), eq(members.inviterId, deletedUserId)))
    .orderBy(members.circleId);

  for (const { circleId, userId } of memberships) {
    const circle = await lockCircle(write, circleId);
    // Read again under the lock, because an invitation may have been accepted meanwhile.
    const membership = await findMembership(write, circleId, userId);
    if (circle?.ownerId === deletedUserId) await deleteCircleRow(write, circle);
    else if (circle && [userId, membership?.inviterId].includes(deletedUserId)) {
      await endMembership(write, circle, userId);
    }
  }

  const feeds = await write.db
    .selectDistinct({ circleId: circlePostsTable.circleId })
    .from(circlePostsTable)
    .where(eq(circlePostsTable.authorId, deletedUserId));
  for (const { circleId } of feeds) {
    const circle = await lockCircle(write, circleId);
    if (circle) await recordFeedChange(write, circle);
  }
}

export function listOwnMemberships({ db, userId }: MemberContext): Promise<object[]> {
  const { circleId, status, sharesCard, joinedAt } = circleMembersTable;
  return db
    .select({ circleId, status, sharesCard, joinedAt })
    .from(circleMembersTable)
    .where(eq(circleMembersTable.userId, userId));
}
