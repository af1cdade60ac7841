import { randomBytes } from "node:crypto";
import { isDeepStrictEqual } from "node:util";
import { generateCode } from "@kithline/domain/codes/codes";
import { buildCard } from "@kithline/domain/profile/card";
import { updateProfile } from "@kithline/domain/profile/commands";
import { profileRoutes } from "@kithline/domain/profile/routes";
import { type User, userCollection } from "@kithline/domain/profile/user";
import { and, arrayContains } from "drizzle-orm";
import type { MemberContext } from "../../context";
import type { ServerFeature } from "../../feature";
import { handleRoute } from "../../http/route-handler";
import { enqueueJob } from "../../jobs/jobs";
import { limitCodeMisses } from "../../security/code-lookup-limits";
import { type CommandRequest, handleCommand, respondWithRecord } from "../../sync/command-handler";
import { runWrite } from "../../sync/write";
import { updateLinkedContactsJob } from "../contacts/linked-contacts";
import { getOwnMedia } from "../media/media-access";
import { signMediaUrl } from "../media/media-urls";
import { refreshCardCopiesJob } from "./card-copies";
import { buildNotBlockedCondition, getCardByShareToken } from "./cards";
import { searchMembers } from "./member-search";
import { usersTable } from "./tables";
import { getUser, userRepository } from "./user-repository";

async function executeProfileUpdate(
  request: CommandRequest<typeof updateProfile.route>,
): Promise<string> {
  const { records, userId } = request;
  const patch = { ...request.input };
  if (patch.photoUrl) {
    const photo = await getOwnMedia(request, patch.photoUrl, "image");
    patch.photoUrl = signMediaUrl(request, photo.id);
  }
  const before = await records.getOrThrow(userCollection, userId);
  await updateProfile.apply(records, patch);
  const after = await records.getOrThrow(userCollection, userId);

  if (!isDeepStrictEqual(buildCard(before, "full"), buildCard(after, "full"))) {
    await enqueueJob(request, updateLinkedContactsJob, { memberId: userId });
    await enqueueJob(request, refreshCardCopiesJob, { memberId: userId });
  }
  return userId;
}

function refreshShareToken(context: MemberContext): Promise<User> {
  return runWrite(context, [context.userId], async (write) => {
    const records = await write.lockRecords(context.userId);
    const user = await records.getOrThrow(userCollection, context.userId);
    const updatedUser = { ...user, shareToken: generateCode("profile", randomBytes) };
    records.put(userCollection, updatedUser);
    return updatedUser;
  });
}

export const profileFeature: ServerFeature = {
  repositories: [userRepository],
  jobs: [refreshCardCopiesJob],
  handlers: [
    handleRoute(profileRoutes.getProfile, getUser),
    handleCommand(updateProfile, {
      execute: executeProfileUpdate,
      respond: respondWithRecord(userCollection),
    }),
    handleRoute(profileRoutes.refreshShareToken, refreshShareToken),
    limitCodeMisses(
      handleRoute(profileRoutes.getCard, (request) =>
        getCardByShareToken(request, request.input.shareToken),
      ),
    ),
    handleRoute(profileRoutes.searchMembers, (request) =>
      searchMembers(request, request.input.q, Number(request.input.cursor ?? 0)),
    ),
  ],
  mediaUses: [
    {
      mediaIdColumn: usersTable.photoMediaId,
      buildViewerCondition: (viewerId) =>
        and(
          arrayContains(usersTable.sharedFields, ["photoUrl"]),
          buildNotBlockedCondition(usersTable.id, viewerId),
        ),
    },
  ],
};
