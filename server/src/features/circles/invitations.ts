import { declineInvitation, inviteContacts } from "@kithline/domain/circles/commands";
import {
  type CircleInvitation,
  circleInvitationCollection,
} from "@kithline/domain/circles/invitation";
import { createNotFoundError } from "@kithline/domain/errors";
import { and, eq, isNull, ne, or } from "drizzle-orm";
import { equalsAny } from "../../db/columns";
import type { RouteHandler } from "../../http/route-handler";
import { consumeRateLimit, type RateLimit } from "../../security/rate-limits";
import { handleCommand } from "../../sync/command-handler";
import type { Repository } from "../../sync/repository";
import { buildNotBlockedCondition, loadCards } from "../profile/cards";
import { usersTable } from "../profile/tables";
import { lockCircle, lockJoinedCircle, type MemberWrite } from "./circle-access";
import { advanceMembersVersion } from "./circle-changes";
import { endMembership, findMembership, saveMemberships } from "./memberships";
import { circleMembersTable, type CircleRow, circlesTable } from "./tables";

const INVITATION_BATCHES_PER_ACCOUNT: RateLimit = {
  name: "circle-invitations",
  maxCount: 100,
  windowSeconds: 60 * 60,
  message: "You've sent a lot of invitations.",
};

export const invitationRepository: Repository<CircleInvitation> = {
  collection: circleInvitationCollection,
  async load(viewer, ids) {
    const { id, name, description, visibility } = circlesTable;
    const { circleId, userId, status, inviterId, joinedAt } = circleMembersTable;
    const rows = await viewer.db
      .select({ circle: { id, name, description, visibility }, status, inviterId, joinedAt })
      .from(circleMembersTable)
      .innerJoin(circlesTable, eq(id, circleId))
      .where(and(eq(userId, viewer.userId), equalsAny(circleId, ids)));
    const inviterIds = rows.flatMap((row) => row.inviterId ?? []);
    const cards = await loadCards(viewer, inviterIds, "public");

    return rows.flatMap((row) => {
      if (row.status !== "invited" && row.status !== "requested") return [];
      const inviterName = row.inviterId && cards.get(row.inviterId)?.name;
      // A block withholds the inviter's card, and with it the invitation.
      if (inviterName === undefined) return [];
      return { ...row.circle, status: row.status, inviterName, sentAt: row.joinedAt };
    });
  },
};

/** Only the owner can invite someone who already has a row, such as a removed member. */
async function filterInvitableIds(
  { db, userId: inviterId }: MemberWrite,
  circle: CircleRow,
  userIds: readonly string[],
): Promise<string[]> {
  const { circleId, userId, status } = circleMembersTable;
  const rows = await db
    .select({ id: usersTable.id })
    .from(usersTable)
    .leftJoin(circleMembersTable, and(eq(circleId, circle.id), eq(userId, usersTable.id)))
    .where(
      and(
        equalsAny(usersTable.id, userIds),
        or(isNull(status), circle.ownerId === inviterId ? ne(status, "active") : undefined),
        buildNotBlockedCondition(usersTable.id, inviterId),
        buildNotBlockedCondition(usersTable.id, circle.ownerId),
      ),
    );
  return rows.map((row) => row.id);
}

export const invitationHandlers: RouteHandler[] = [
  // The response is the same whoever was skipped, so that it reveals no block.
  handleCommand(inviteContacts, {
    prepare: (request) => consumeRateLimit(request, INVITATION_BATCHES_PER_ACCOUNT, request.userId),
    async execute(request) {
      const circle = await lockJoinedCircle(request, request.input.id);
      const contactUserIds = await inviteContacts.apply(request.records, request.input);
      const userIds = await filterInvitableIds(request, circle, contactUserIds);
      if (userIds.length === 0) return;
      const fields = { status: "invited", inviterId: request.userId } as const;
      await saveMemberships(request, circle.id, userIds, fields);
      await advanceMembersVersion(request, circle);
    },
  }),

  handleCommand(declineInvitation, {
    async execute(request) {
      const circle = await lockCircle(request, request.input.id);
      const membership = await findMembership(request, request.input.id, request.userId);
      if (!circle || !membership || membership.status === "active") {
        throw createNotFoundError(circleInvitationCollection.label);
      }
      await endMembership(request, circle, request.userId);
    },
  }),
];
