import type { RouteInput } from "@kithline/domain/api/route";
import type { Circle } from "@kithline/domain/circles/circle";
import type { CirclePost } from "@kithline/domain/circles/post";
import { postRoutes } from "@kithline/domain/circles/post-routes";
import { circleRoutes } from "@kithline/domain/circles/routes";
import { createId } from "@kithline/domain/ids";
import type { ApiMember } from "./api-member";

type CircleFields = Partial<RouteInput<typeof circleRoutes.createCircle>>;

export async function askToJoin({ api }: ApiMember, circle: Circle): Promise<void> {
  await api.call(circleRoutes.joinByInvite, { inviteCode: circle.inviteCode ?? "" });
}

/** Creates a circle through the API, with `members` admitted. */
export async function putCircle(
  owner: ApiMember,
  members: readonly ApiMember[] = [],
  fields: CircleFields = {},
): Promise<Circle> {
  const id = createId();
  const circle = await owner.api.call(circleRoutes.createCircle, {
    name: "Founders",
    ...fields,
    id,
  });
  for (const member of members) {
    await askToJoin(member, circle);
    await owner.api.call(circleRoutes.admitMember, { id, memberId: member.id });
  }
  return circle;
}

export async function putPost(
  { api }: ApiMember,
  circle: Circle,
  file: Buffer,
  caption = "",
): Promise<CirclePost> {
  const { url: mediaUrl, mediaType } = await api.uploadMedia({
    body: new Blob([new Uint8Array(file)]),
    signal: new AbortController().signal,
    onProgress: () => undefined,
  });
  const post = { id: createId(), circleId: circle.id, mediaUrl, mediaType, caption };
  return api.call(postRoutes.createPost, post);
}
