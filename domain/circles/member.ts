import * as z from "zod";
import { cardSchema } from "../profile/card";

/** `requested` is someone who came by link and waits for the owner of a private circle. */
export const MEMBER_STATUSES = ["invited", "requested", "active", "removed"] as const;

export const circleMemberSchema = z.object({
  circleId: z.string(),
  userId: z.string(),
  role: z.enum(["owner", "member"]),
  status: z.enum(MEMBER_STATUSES),
  joinedAt: z.string(),
  /** The member joined an event's circle themselves, so `card` is their whole card. */
  sharesCard: z.boolean(),
  card: cardSchema,
});

export type CircleMember = z.output<typeof circleMemberSchema>;
export type MemberStatus = CircleMember["status"];
