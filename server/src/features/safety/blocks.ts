import { circleInvitationCollection } from "@kithline/domain/circles/invitation";
import { createNotFoundError } from "@kithline/domain/errors";
import { suggestionCollection } from "@kithline/domain/exchange/suggestion";
import { blockedMemberCollection } from "@kithline/domain/safety/blocked-member";
import { blockMember, unblockMember } from "@kithline/domain/safety/commands";
import { and, eq } from "drizzle-orm";
import { handleCommand } from "../../sync/command-handler";
import type { Write } from "../../sync/write";
import { saveCardBeforeBlock } from "../chat/participants";
import { circleMembersTable } from "../circles/tables";
import { suggestionsTable } from "../exchange/tables";
import { cardGrantsTable, usersTable } from "../profile/tables";
import { blockedMembersTable } from "./tables";

/** Ends the viewer's access to the member's card. Unblocking does not restore it. */
async function revokeCardAccess(write: Write, viewerId: string, memberId: string): Promise<void> {
  await saveCardBeforeBlock({ ...write, userId: viewerId }, memberId);
  await write.db
    .delete(cardGrantsTable)
    .where(and(eq(cardGrantsTable.viewerId, viewerId), eq(cardGrantsTable.memberId, memberId)));
  const [suggestion] = await write.db
    .delete(suggestionsTable)
    .where(and(eq(suggestionsTable.ownerId, viewerId), eq(suggestionsTable.memberId, memberId)))
    .returning({ id: suggestionsTable.id });
  if (suggestion) write.markChanged([viewerId], suggestionCollection, [suggestion.id]);
}

/** The invitation repository withholds these during a block, so they change when one starts or ends. */
async function markInvitationsChanged(
  write: Write,
  inviteeId: string,
  inviterId: string,
): Promise<void> {
  const members = circleMembersTable;
  const rows = await write.db
    .select({ circleId: members.circleId })
    .from(members)
    .where(
      and(
        eq(members.userId, inviteeId),
        eq(members.inviterId, inviterId),
        eq(members.status, "invited"),
      ),
    );
  const circleIds = rows.map((row) => row.circleId);
  write.markChanged([inviteeId], circleInvitationCollection, circleIds);
}

export const blockHandler = handleCommand(blockMember, {
  // Holding both locks means that no message or share-back can commit across the block.
  prepare: async ({ input }) => [input.memberId],
  async execute(request) {
    const { db, userId, records, input } = request;
    const memberCount = await db.$count(usersTable, eq(usersTable.id, input.memberId));
    if (memberCount === 0) throw createNotFoundError("member");

    await blockMember.apply(records, input);
    await revokeCardAccess(request, userId, input.memberId);
    await revokeCardAccess(request, input.memberId, userId);
    await markInvitationsChanged(request, userId, input.memberId);
    await markInvitationsChanged(request, input.memberId, userId);
  },
});

export const unblockHandler = handleCommand(unblockMember, {
  async execute(request) {
    const { userId, records, input } = request;
    await unblockMember.apply(records, input);
    await markInvitationsChanged(request, userId, input.memberId);
    await markInvitationsChanged(request, input.memberId, userId);
  },
});

export async function markBlocksRemoved(write: Write, deletedUserId: string): Promise<void> {
  const rows = await write.db
    .select()
    .from(blockedMembersTable)
    .where(eq(blockedMembersTable.memberId, deletedUserId));
  for (const { id, ownerId } of rows) write.markChanged([ownerId], blockedMemberCollection, [id]);
}
