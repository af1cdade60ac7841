import { circleRoutes } from "@kithline/domain/circles/routes";
import { assertNotEventCircle } from "@kithline/domain/circles/rules";
import { createNotFoundError, createValidationError } from "@kithline/domain/errors";
import { handleRoute, type RouteHandler } from "../../http/route-handler";
import { lockJoinedCircle, lockOwnedCircle, type MemberWrite } from "./circle-access";
import { updateCircleRow } from "./circle-rows";
import { listMembers } from "./member-list";
import { activateMember, endMembership, findMembership, saveRemoval } from "./memberships";
import type { CircleRow } from "./tables";
import { handleWrite } from "./write-handler";

async function transferOwnership(
  write: MemberWrite,
  circle: CircleRow,
  nextOwnerId: string | undefined,
): Promise<void> {
  assertNotEventCircle(circle);
  const nextOwner = nextOwnerId ? await findMembership(write, circle.id, nextOwnerId) : undefined;
  if (nextOwner?.status !== "active" || nextOwner.userId === circle.ownerId) {
    throw createValidationError("Choose another member to own the circle before you leave.");
  }
  await updateCircleRow(write, circle.id, { ownerId: nextOwner.userId });
}

export const memberHandlers: RouteHandler[] = [
  handleRoute(circleRoutes.listMembers, (request) => listMembers(request, request.input)),

  handleWrite(circleRoutes.leaveCircle, async (request) => {
    const { input, userId } = request;
    const circle = await lockJoinedCircle(request, input.id);
    if (circle.ownerId === userId) await transferOwnership(request, circle, input.nextOwnerId);
    await endMembership(request, circle, userId);
  }),

  handleWrite(circleRoutes.admitMember, async (request) => {
    const { id, memberId } = request.input;
    const circle = await lockOwnedCircle(request, id);
    const membership = await findMembership(request, id, memberId);
    if (membership?.status === "active") return;
    if (membership?.status !== "requested") throw createNotFoundError("request");
    await activateMember(request, circle, memberId);
  }),

  handleWrite(circleRoutes.removeMember, async (request) => {
    const { id, memberId } = request.input;
    const circle = await lockOwnedCircle(request, id);
    if (memberId === circle.ownerId) {
      throw createValidationError("You own this circle. Leave it or delete it instead.");
    }
    const membership = await findMembership(request, id, memberId);
    await endMembership(request, circle, memberId);
    if (membership?.status === "active") await saveRemoval(request, id, memberId);
  }),
];
