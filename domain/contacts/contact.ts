import * as z from "zod";
import { formatLimit, LIMITS } from "../limits";
import { applyPatch } from "../objects";
import { cardFieldsSchema, SHAREABLE_FIELDS } from "../profile/card";
import type { Collection } from "../sync/collection";
import type { RecordTransaction } from "../sync/record-transaction";

export const CONTACT_SOURCES = ["qr", "manual", "discover", "event", "import"] as const;

/** The fields that a linked contact takes from the member's card. */
export const FOLLOWED_FIELDS = ["name", ...SHAREABLE_FIELDS] as const;

export const contactSchema = cardFieldsSchema.extend({
  id: z.string(),
  ownerId: z.string(),
  linkedUserId: z.string().nullable(),
  otherPhones: z.array(z.string()),
  otherEmails: z.array(z.string()),
  notes: z.string(),
  connectedAt: z.string(),
  source: z.enum(CONTACT_SOURCES),
  /** Where we met. For an event this is a copy of its title, which outlives the event. */
  place: z.string().nullable(),
  eventId: z.string().nullable(),
  introducedById: z.string().nullable(),
  /** The timeline entry of the scan that made this contact. It is shown as part of the origin. */
  originEntryId: z.string().nullable(),
  /** The circles that the owner has filed this contact into. */
  circleIds: z.array(z.string()),
  lastInteractionAt: z.string().nullable(),
  /** Like `lastInteractionAt`, without notes. */
  lastSpokeAt: z.string().nullable(),
  /** Followed fields that the owner has overridden. */
  editedFields: z.array(z.enum(FOLLOWED_FIELDS)),
  /** The title and company last seen on the card, which the owner's edits do not change. */
  cardRole: z.object({ title: z.string().nullable(), company: z.string().nullable() }).nullable(),
  deletedAt: z.string().nullable(),
});

export type Contact = z.output<typeof contactSchema>;
export type ContactSource = Contact["source"];
export type FollowedField = (typeof FOLLOWED_FIELDS)[number];

export const contactCollection: Collection<Contact, "linkedUserId" | "introducedById"> = {
  name: "contacts",
  label: "contact",
  indexes: ["linkedUserId", "introducedById"],
  bucketCount: 256,
  contactReferences: [{ field: "introducedById", onPurge: "clear" }],
  limit: {
    maxCount: LIMITS.contactsPerAccount,
    message: `An account holds at most ${formatLimit(LIMITS.contactsPerAccount)} contacts, counting recently deleted ones.`,
  },
};

export function buildContact(
  { ownerId, now }: Pick<RecordTransaction, "ownerId" | "now">,
  fields: Pick<Contact, "id" | "name"> & Partial<Contact>,
): Contact {
  const defaults: Contact = {
    id: fields.id,
    ownerId,
    linkedUserId: null,
    name: fields.name,
    title: null,
    company: null,
    phone: null,
    email: null,
    otherPhones: [],
    otherEmails: [],
    bio: null,
    photoUrl: null,
    socialLinks: [],
    notes: "",
    connectedAt: now,
    source: "manual",
    place: null,
    eventId: null,
    introducedById: null,
    originEntryId: null,
    circleIds: [],
    lastInteractionAt: null,
    lastSpokeAt: null,
    editedFields: [],
    cardRole: null,
    deletedAt: null,
  };
  return applyPatch(defaults, fields);
}

export function listPhones(contact: Partial<Pick<Contact, "phone" | "otherPhones">>): string[] {
  return [...(contact.phone ? [contact.phone] : []), ...(contact.otherPhones ?? [])];
}

export function listEmails(contact: Partial<Pick<Contact, "email" | "otherEmails">>): string[] {
  return [...(contact.email ? [contact.email] : []), ...(contact.otherEmails ?? [])];
}
