import { postRoutes } from "@kithline/domain/circles/post-routes";
import { circleRoutes } from "@kithline/domain/circles/routes";
import { createId } from "@kithline/domain/ids";
import { putCircle, putPost } from "../../../dev/circle-actions";
import { fileNewContact } from "../../support/circle-state";
import { createImage } from "../../support/test-media";
import { defineRouteCase, PRIVATE_TEXT, type RouteCaseContext } from "./route-case";

async function createPrivateCircle({ owner }: RouteCaseContext) {
  const circle = await putCircle(owner, [], { name: PRIVATE_TEXT });
  const contact = await fileNewContact(owner, circle, { name: PRIVATE_TEXT });
  return { id: circle.id, name: "Other", contactIds: [contact.id], memberId: owner.id };
}

async function createPrivatePost({ owner }: RouteCaseContext) {
  return putPost(owner, await putCircle(owner), await createImage().toBuffer(), PRIVATE_TEXT);
}

async function createResetInvite({ owner }: RouteCaseContext) {
  const { id, inviteCode } = await putCircle(owner, [], { name: PRIVATE_TEXT });
  await owner.api.call(circleRoutes.resetInviteCode, { id });
  return { inviteCode: inviteCode! };
}

const invitePageRoute = {
  ...circleRoutes.getInvite,
  path: "/c/:inviteCode",
  isPublic: true,
} as const;

export const cases = [
  ...[
    circleRoutes.getCircle,
    circleRoutes.createCircle,
    circleRoutes.updateCircle,
    circleRoutes.deleteCircle,
    circleRoutes.fileContacts,
    circleRoutes.joinCircle,
    circleRoutes.leaveCircle,
    circleRoutes.resetInviteCode,
    circleRoutes.inviteContacts,
    circleRoutes.declineInvitation,
    circleRoutes.listMembers,
    circleRoutes.admitMember,
    circleRoutes.removeMember,
    postRoutes.listPosts,
  ].map((route) => defineRouteCase(route, 404, createPrivateCircle)),
  defineRouteCase(circleRoutes.listCircles, 200, createPrivateCircle),
  defineRouteCase(circleRoutes.searchCircles, 200, createPrivateCircle),
  defineRouteCase(circleRoutes.unfileContacts, 204, createPrivateCircle),
  defineRouteCase(circleRoutes.getInvite, 410, createResetInvite),
  defineRouteCase(circleRoutes.joinByInvite, 410, createResetInvite),
  defineRouteCase(invitePageRoute, 410, createResetInvite),
  defineRouteCase(postRoutes.deletePost, 404, createPrivatePost),
  defineRouteCase(postRoutes.createPost, 404, async (context) => ({
    ...(await createPrivatePost(context)),
    id: createId(),
  })),
];
