import type { ServerFeature } from "../../feature";
import { listOwnMemberships, removeFromCircles } from "./account-data";
import { notifyCircleMembersJob } from "./circle-changes";
import { circleHandlers } from "./circle-handlers";
import { circleRepository, mutualCirclesRepository } from "./circle-repository";
import { invitationHandlers, invitationRepository } from "./invitations";
import { registerInvitePage } from "./invite-page";
import { joinHandlers } from "./join-handlers";
import { memberHandlers } from "./member-handlers";
import { buildVisiblePostCondition, ownPostRepository, postHandlers } from "./posts";
import { circlePostsTable } from "./tables";

export const circleFeature: ServerFeature = {
  repositories: [
    circleRepository,
    mutualCirclesRepository,
    invitationRepository,
    ownPostRepository,
  ],
  handlers: [
    ...circleHandlers,
    ...joinHandlers,
    ...invitationHandlers,
    ...memberHandlers,
    ...postHandlers,
  ],
  jobs: [notifyCircleMembersJob],
  mediaUses: [
    { mediaIdColumn: circlePostsTable.mediaId, buildViewerCondition: buildVisiblePostCondition },
  ],
  registerRawRoutes: async (app, context) => registerInvitePage(app, context),
  beforeAccountDeletion: removeFromCircles,
  exportUnsyncedData: async (context) => ({ circleMemberships: await listOwnMemberships(context) }),
};
