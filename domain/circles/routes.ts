import * as z from "zod";
import { createPageSchema, pageQuerySchema } from "../api/pagination";
import type { Route } from "../api/route";
import { createCodeSchema } from "../codes/schemas";
import { LIMITS } from "../limits";
import { profileRoutes } from "../profile/routes";
import { createTextSchema, idListSchema, idParamsSchema, idSchema } from "../validation";
import { CIRCLE_VISIBILITIES, circleSchema } from "./circle";
import { circlePreviewSchema } from "./invitation";
import { circleMemberSchema } from "./member";

export const circleFieldsSchema = z.object({
  name: createTextSchema("Name", LIMITS.circleNameLength).min(1, "Enter a name."),
  description: createTextSchema("Description", LIMITS.textLength),
  visibility: z.enum(CIRCLE_VISIBILITIES),
});

export const lostCircleNameSchema = circleFieldsSchema.shape.name
  .optional()
  .describe("Names my private copy, if I lost the circle before this write arrived.");

const searchTextSchema = createTextSchema("The search", LIMITS.shortTextLength).default("");
const contactIdsSchema = z.object({ contactIds: idListSchema });
const inviteParamsSchema = z.object({ inviteCode: createCodeSchema("circle") });
const circleResource = { path: "/circles/:id", params: idParamsSchema };
const memberResource = {
  path: "/circles/:id/members/:memberId",
  params: idParamsSchema.extend({ memberId: idSchema }),
};

export const circleRoutes = {
  listCircles: {
    method: "GET",
    path: "/circles",
    summary: "List my circles",
    query: pageQuerySchema,
    response: createPageSchema(circleSchema),
  },
  getCircle: { ...circleResource, method: "GET", summary: "Read a circle", response: circleSchema },
  createCircle: {
    ...circleResource,
    method: "PUT",
    summary: "Create a circle under the client's id",
    body: circleFieldsSchema.partial({ description: true, visibility: true }),
    response: circleSchema,
  },
  updateCircle: {
    ...circleResource,
    method: "PATCH",
    summary: "Change fields of a circle that I own",
    body: circleFieldsSchema.partial(),
    response: circleSchema,
  },
  deleteCircle: { ...circleResource, method: "DELETE", summary: "Delete a circle that I own" },
  fileContacts: {
    method: "POST",
    path: "/circles/:id/file",
    summary: "File my contacts into a circle. It is private and invites nobody",
    params: idParamsSchema,
    body: contactIdsSchema.extend({
      circleName: lostCircleNameSchema,
    }),
  },
  unfileContacts: {
    method: "POST",
    path: "/circles/:id/unfile",
    summary: "Take my filed contacts out of a circle",
    params: idParamsSchema,
    body: contactIdsSchema,
  },
  searchCircles: {
    method: "GET",
    path: "/public-circles",
    summary: "Search public circles by name or description, largest first",
    query: profileRoutes.searchMembers.query.extend({ q: searchTextSchema }),
    response: createPageSchema(circlePreviewSchema),
  },
  joinCircle: {
    method: "POST",
    path: "/circles/:id/join",
    summary: "Join a public circle, or accept an invitation",
    params: idParamsSchema,
    response: circlePreviewSchema,
  },
  leaveCircle: {
    method: "POST",
    path: "/circles/:id/leave",
    summary: "Leave a circle. Its owner names the next owner",
    params: idParamsSchema,
    body: z.object({ nextOwnerId: idSchema.optional() }),
  },
  getInvite: {
    method: "GET",
    path: "/circle-invites/:inviteCode",
    summary: "Preview the circle behind an invite code",
    params: inviteParamsSchema,
    response: circlePreviewSchema,
  },
  joinByInvite: {
    method: "POST",
    path: "/circle-invites/:inviteCode/join",
    summary: "Join a public circle by its invite code, or ask to join a private one",
    params: inviteParamsSchema,
    response: circlePreviewSchema,
  },
  resetInviteCode: {
    method: "POST",
    path: "/circles/:id/invite-code",
    summary: "Replace the invite code of a circle that I own",
    params: idParamsSchema,
    response: circleSchema,
  },
  inviteContacts: {
    method: "POST",
    path: "/circles/:id/invitations",
    summary: "Invite those of these contacts who have an account",
    params: idParamsSchema,
    body: contactIdsSchema,
  },
  declineInvitation: {
    method: "DELETE",
    path: "/circles/:id/invitation",
    summary: "Decline my invitation, or withdraw my request to join",
    params: idParamsSchema,
  },
  listMembers: {
    method: "GET",
    path: "/circles/:id/members",
    summary: "List a circle's members by name, owner first. Only the owner lists those who wait",
    params: idParamsSchema,
    query: pageQuerySchema.extend({
      status: z.enum(["active", "invited", "requested"]).default("active"),
      q: searchTextSchema,
    }),
    response: createPageSchema(circleMemberSchema),
  },
  admitMember: { ...memberResource, method: "PUT", summary: "Admit someone who asked to join" },
  removeMember: {
    ...memberResource,
    method: "DELETE",
    summary: "Remove a member, refuse a request or cancel an invitation",
  },
} satisfies Record<string, Route>;
