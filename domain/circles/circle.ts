import * as z from "zod";
import type { Contact } from "../contacts/contact";
import { getOrInsert } from "../objects";
import type { Collection } from "../sync/collection";

export const CIRCLE_VISIBILITIES = ["private", "public"] as const;

/** A circle as one of its active members sees it. */
export const circleSchema = z.object({
  id: z.string(),
  ownerId: z.string(),
  name: z.string(),
  description: z.string(),
  visibility: z.enum(CIRCLE_VISIBILITIES),
  eventId: z.string().nullable(),
  createdAt: z.string(),
  /** Active members, with the viewer. */
  memberCount: z.number(),
  /** The user ids of the active members whom the viewer has as contacts. */
  contactUserIds: z.array(z.string()),
  /** People waiting to be admitted. It is 0 for everyone but the owner. */
  requestCount: z.number(),
  /** `null` where nobody can be invited: in an event's circle and in a detached one. */
  inviteCode: z.string().nullable(),
  /** Whether the viewer gave their whole card to this event's circle. */
  sharesCard: z.boolean(),
  /** The viewer's private copy of a circle that they lost. It has filed contacts and no feed. */
  isDetached: z.boolean(),
  /** Changes whenever the feed does. */
  feedVersion: z.number(),
  /** Changes whenever the member list does. */
  membersVersion: z.number(),
});

export type Circle = z.output<typeof circleSchema>;

/** The circles that I am an active member of, and my detached ones. */
export const circleCollection: Collection<Circle, never> = {
  name: "circles",
  label: "circle",
  indexes: [],
  bucketCount: 4,
};

export function buildCircle(
  fields: Pick<Circle, "id" | "ownerId" | "name" | "createdAt"> & Partial<Circle>,
): Circle {
  return {
    description: "",
    visibility: "private",
    eventId: null,
    memberCount: 1,
    contactUserIds: [],
    requestCount: 0,
    inviteCode: null,
    sharesCard: false,
    isDetached: false,
    feedVersion: 0,
    membersVersion: 0,
    ...fields,
  };
}

// Filtering every contact by a large circle would otherwise be quadratic.
const userIdSets = new WeakMap<readonly string[], Set<string>>();

export function isContactMember(
  { linkedUserId }: Pick<Contact, "linkedUserId">,
  { contactUserIds }: Pick<Circle, "contactUserIds">,
): boolean {
  if (!linkedUserId) return false;
  return getOrInsert(userIdSets, contactUserIds, () => new Set(contactUserIds)).has(linkedUserId);
}

/** True for a contact who is a member of the circle or is filed into it. */
export function isContactInCircle(
  contact: Pick<Contact, "linkedUserId" | "circleIds">,
  circle: Pick<Circle, "id" | "contactUserIds">,
): boolean {
  return contact.circleIds.includes(circle.id) || isContactMember(contact, circle);
}
