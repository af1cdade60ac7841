import * as z from "zod";
import type { Collection } from "../sync/collection";
import { circleSchema } from "./circle";
import { MEMBER_STATUSES } from "./member";

/** What an outsider sees of a public circle, or of one whose invite code they hold. */
export const circlePreviewSchema = circleSchema
  .pick({ id: true, name: true, description: true, visibility: true, memberCount: true })
  .extend({ status: z.enum(MEMBER_STATUSES).nullable() });

export type CirclePreview = z.output<typeof circlePreviewSchema>;

/** A circle that I am invited to, or that I asked to join. `id` is the circle's. */
export interface CircleInvitation extends Omit<CirclePreview, "memberCount"> {
  status: "invited" | "requested";
  inviterName: string | null;
  sentAt: string;
}

export const circleInvitationCollection: Collection<CircleInvitation, never> = {
  name: "circleInvitations",
  label: "invitation",
  indexes: [],
  bucketCount: 1,
};
