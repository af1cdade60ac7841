import type { Circle } from "@kithline/domain/circles/circle";
import { circleInvitationCollection } from "@kithline/domain/circles/invitation";
import { postRoutes } from "@kithline/domain/circles/post-routes";
import { circleRoutes } from "@kithline/domain/circles/routes";
import type { ApiMember } from "../../dev/api-member";
import { putContact } from "./contact-records";
import { readWholeFeed } from "./server-state";
import type { TestServer } from "./test-server";

type CircleId = Pick<Circle, "id">;

export function fetchCircle({ api }: ApiMember, { id }: CircleId) {
  return api.call(circleRoutes.getCircle, { id });
}

export async function fetchMembers({ api }: ApiMember, { id }: CircleId) {
  return (await api.call(circleRoutes.listMembers, { id })).items;
}

export async function fetchPosts({ api }: ApiMember, { id }: CircleId) {
  return (await api.call(postRoutes.listPosts, { id })).items;
}

export async function fetchInvitations(member: ApiMember) {
  return (await readWholeFeed(member))
    .filter(({ collection }) => collection === circleInvitationCollection.name)
    .flatMap(({ records }) => records);
}

export async function inviteMember(inviter: ApiMember, { id }: CircleId, invitee: ApiMember) {
  const contact = await putContact(inviter, { linkedUserId: invitee.id });
  await inviter.api.call(circleRoutes.inviteContacts, { id, contactIds: [contact.id] });
}

export function removeMember({ api }: ApiMember, { id }: CircleId, member: ApiMember) {
  return api.call(circleRoutes.removeMember, { id, memberId: member.id });
}

export async function fileNewContact(member: ApiMember, { id }: CircleId, fields = {}) {
  const contact = await putContact(member, fields);
  await member.api.call(circleRoutes.fileContacts, { id, contactIds: [contact.id] });
  return contact;
}

/** Makes the server treat a circle as a large one, without creating its members. */
export function setMemberCount({ context }: TestServer, { id }: CircleId, memberCount: number) {
  return context.pool.query("UPDATE circles SET member_count = $2 WHERE id = $1", [
    id,
    memberCount,
  ]);
}
