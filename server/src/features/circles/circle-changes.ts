import { circleCollection } from "@kithline/domain/circles/circle";
import { circleInvitationCollection } from "@kithline/domain/circles/invitation";
import { splitIntoChunks } from "@kithline/domain/objects";
import { and, eq, sql } from "drizzle-orm";
import { enqueueJob, type Job } from "../../jobs/jobs";
import { runWrite, type Write } from "../../sync/write";
import { contactsTable } from "../contacts/tables";
import { buildActiveMemberCondition, listMemberIds } from "./circle-access";
import { type CircleRow, circlesTable } from "./tables";

// Telling every member costs a row each, so a larger circle does it in a job, once per burst.
const MAX_MEMBERS_NOTIFIED_AT_ONCE = 100;
const MEMBERS_PER_TRANSACTION = 500;
const FEED_NOTIFICATION_DELAY_SECONDS = 0;
const MEMBER_NOTIFICATION_DELAY_SECONDS = 30;

export async function markCircleChanged(write: Write, circleId: string): Promise<void> {
  write.markChanged(await listMemberIds(write, circleId, ["active"]), circleCollection, [circleId]);
}

export async function markInvitationsChanged(write: Write, circleId: string): Promise<void> {
  const userIds = await listMemberIds(write, circleId, ["invited", "requested"]);
  write.markChanged(userIds, circleInvitationCollection, [circleId]);
}

export const notifyCircleMembersJob: Job<{ circleId: string }> = {
  name: "notifyCircleMembers",
  async run(context, { circleId }) {
    const memberIds = await listMemberIds(context, circleId, ["active"]);
    // A transaction locks its members' change feeds, so a long one would stall their own writes.
    for (const userIds of splitIntoChunks(memberIds, MEMBERS_PER_TRANSACTION)) {
      await runWrite(context, [], async (write) =>
        write.markChanged(userIds, circleCollection, [circleId]),
      );
    }
  },
};

async function notifyMembers(write: Write, circle: CircleRow, delaySeconds: number): Promise<void> {
  const { id: circleId, memberCount } = circle;
  if (memberCount <= MAX_MEMBERS_NOTIFIED_AT_ONCE) return markCircleChanged(write, circleId);

  // The job key makes all calls before the job starts share one run.
  await enqueueJob(
    write,
    notifyCircleMembersJob,
    { circleId },
    { getKey: () => `${circleId}:${delaySeconds}`, keyMode: "preserve_run_at", delaySeconds },
  );
}

export async function recordFeedChange(write: Write, circle: CircleRow): Promise<void> {
  await write.db
    .update(circlesTable)
    .set({ feedVersion: sql`${circlesTable.feedVersion} + 1` })
    .where(eq(circlesTable.id, circle.id));
  write.markChanged([circle.ownerId], circleCollection, [circle.id]);
  await notifyMembers(write, circle, FEED_NOTIFICATION_DELAY_SECONDS);
}

/** Tells only the owner, who alone sees invitations and requests. */
export async function advanceMembersVersion(
  write: Write,
  circle: CircleRow,
  memberCountDelta = 0,
): Promise<void> {
  await write.db
    .update(circlesTable)
    .set({
      memberCount: sql`${circlesTable.memberCount} + ${memberCountDelta}`,
      membersVersion: sql`${circlesTable.membersVersion} + 1`,
    })
    .where(eq(circlesTable.id, circle.id));
  write.markChanged([circle.ownerId], circleCollection, [circle.id]);
}

/** Records that `userId` joined or left. Their contacts are always notified immediately. */
export async function recordMemberChange(
  write: Write,
  circle: CircleRow,
  userId: string,
  memberCountDelta: number,
): Promise<void> {
  await advanceMembersVersion(write, circle, memberCountDelta);
  write.markChanged([userId], circleCollection, [circle.id]);

  const { ownerId, linkedUserId } = contactsTable;
  const contacts = await write.db
    .select({ ownerId })
    .from(contactsTable)
    .where(and(eq(linkedUserId, userId), buildActiveMemberCondition(circle.id, ownerId)));
  const contactOwnerIds = contacts.map((contact) => contact.ownerId);
  write.markChanged(contactOwnerIds, circleCollection, [circle.id]);
  await notifyMembers(write, circle, MEMBER_NOTIFICATION_DELAY_SECONDS);
}
