import { buildPage } from "@kithline/domain/api/pagination";
import { circleCollection } from "@kithline/domain/circles/circle";
import type { CirclePreview } from "@kithline/domain/circles/invitation";
import { circleRoutes } from "@kithline/domain/circles/routes";
import { assertNotEventCircle } from "@kithline/domain/circles/rules";
import { createCodeExpiredError, createNotFoundError } from "@kithline/domain/errors";
import { foldText } from "@kithline/domain/text";
import { and, desc, eq, like, type SQL } from "drizzle-orm";
import type { MemberContext } from "../../context";
import { handleRoute, type RouteHandler } from "../../http/route-handler";
import { limitCodeMisses } from "../../security/code-lookup-limits";
import { buildNotBlockedCondition } from "../profile/cards";
import { lockCircle, type MemberWrite } from "./circle-access";
import { advanceMembersVersion } from "./circle-changes";
import { activateMember, assertNotRemoved, findMembership, saveMemberships } from "./memberships";
import { circleMembersTable, circlesTable } from "./tables";
import { handleWrite } from "./write-handler";

const CIRCLES_PER_PAGE = 30;

/** A block between the viewer and the owner hides the circle. */
function selectPreviews(
  { db, userId }: MemberContext,
  condition: SQL | undefined,
  offset = 0,
): Promise<CirclePreview[]> {
  const { id, name, description, visibility, memberCount, ownerId } = circlesTable;
  const members = circleMembersTable;
  return db
    .select({ id, name, description, visibility, memberCount, status: members.status })
    .from(circlesTable)
    .leftJoin(members, and(eq(members.circleId, id), eq(members.userId, userId)))
    .where(and(condition, buildNotBlockedCondition(ownerId, userId)))
    .orderBy(desc(memberCount), id)
    .limit(CIRCLES_PER_PAGE + 1)
    .offset(offset);
}

async function getInvitePreview(viewer: MemberContext, inviteCode: string): Promise<CirclePreview> {
  const [preview] = await selectPreviews(viewer, eq(circlesTable.inviteCode, inviteCode));
  if (!preview) throw createCodeExpiredError();
  return preview;
}

/** A private circle admits only those whom its owner invited. Anyone else is left as a request. */
async function joinCircle(
  write: MemberWrite,
  circleId: string,
  inviteCode?: string,
): Promise<CirclePreview> {
  const circle = await lockCircle(write, circleId);
  const [preview] = await selectPreviews(write, eq(circlesTable.id, circleId));
  const membership = await findMembership(write, circleId, write.userId);
  const isPublic = circle?.visibility === "public";
  if (!circle || !preview || !(isPublic || membership || circle.inviteCode === inviteCode)) {
    throw createNotFoundError(circleCollection.label);
  }
  assertNotEventCircle(circle);
  assertNotRemoved(membership);
  if (membership?.status === "active") return preview;

  if (isPublic || membership?.inviterId === circle.ownerId) {
    await activateMember(write, circle, write.userId);
    return { ...preview, status: "active", memberCount: circle.memberCount + 1 };
  }
  await saveMemberships(write, circleId, [write.userId], { status: "requested", inviterId: null });
  await advanceMembersVersion(write, circle);
  return { ...preview, status: "requested" };
}

export const joinHandlers: RouteHandler[] = [
  handleRoute(circleRoutes.searchCircles, async (request) => {
    const offset = Number(request.input.cursor ?? 0);
    // Words hold only letters and digits, so none of LIKE's wildcards.
    const words = foldText(request.input.q).match(/[\p{L}\p{M}\p{N}]+/gu) ?? [];
    const isMatch = and(
      eq(circlesTable.visibility, "public"),
      ...words.map((word) => like(circlesTable.searchText, `%${word}%`)),
    );
    const previews = await selectPreviews(request, isMatch, offset);
    return buildPage(previews, CIRCLES_PER_PAGE, () => String(offset + CIRCLES_PER_PAGE));
  }),

  limitCodeMisses(
    handleRoute(circleRoutes.getInvite, (request) =>
      getInvitePreview(request, request.input.inviteCode),
    ),
  ),

  handleWrite(circleRoutes.joinCircle, (request) => joinCircle(request, request.input.id)),

  limitCodeMisses(
    handleWrite(circleRoutes.joinByInvite, async (request) => {
      const { inviteCode } = request.input;
      const { id } = await getInvitePreview(request, inviteCode);
      return joinCircle(request, id, inviteCode);
    }),
  ),
];
