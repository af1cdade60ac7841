import { createValidationError } from "../errors";
import { getLaterInstant } from "../instants";
import { formatLimit, LIMITS } from "../limits";
import { applyPatch } from "../objects";
import { deduplicateLinks } from "../profile/social-links";
import type { RecordTransaction } from "../sync/record-transaction";
import { foldText } from "../text";
import { addContactAlias } from "./aliases";
import { buildContact, type Contact, contactCollection } from "./contact";
import { combineContactMethods } from "./contact-methods";
import { createDifferentMembersError, markEditedFields } from "./linking";
import { moveContactReferences } from "./references";

const SINGLE_VALUE_LABELS = {
  name: "Also saved as",
  title: "Other title",
  company: "Other company",
  bio: "Other bio",
  place: "Also met at",
} as const;

/** Returns the result of a merge. Where only one value fits, the other goes to the notes. */
export function combineContacts(primary: Contact, duplicate: Contact): Contact {
  const [earlier, later] =
    duplicate.connectedAt < primary.connectedAt ? [duplicate, primary] : [primary, duplicate];
  const linked = duplicate.linkedUserId ? duplicate : primary;
  // The place of a later scan or event belongs to that day, not to the earlier connection.
  const isLaterPlaceDated = later.originEntryId !== null || later.source === "event";
  const placeOwner = earlier.place || isLaterPlaceDated ? earlier : later;
  const introducerId = [earlier.introducedById, later.introducedById].find(
    (id) => id && id !== primary.id && id !== duplicate.id,
  );
  const combined: Contact = {
    ...primary,
    ...combineContactMethods(primary, duplicate),
    linkedUserId: linked.linkedUserId,
    cardRole: linked.cardRole,
    title: primary.title ?? duplicate.title,
    company: primary.company ?? duplicate.company,
    bio: primary.bio ?? duplicate.bio,
    photoUrl: primary.photoUrl ?? duplicate.photoUrl,
    socialLinks: deduplicateLinks([...primary.socialLinks, ...duplicate.socialLinks]),
    connectedAt: earlier.connectedAt,
    source: earlier.source,
    originEntryId: earlier.originEntryId,
    place: placeOwner.place,
    eventId: placeOwner.eventId,
    introducedById: introducerId ?? null,
    circleIds: [...new Set([...primary.circleIds, ...duplicate.circleIds])],
    lastInteractionAt: getLaterInstant(primary.lastInteractionAt, duplicate.lastInteractionAt),
    lastSpokeAt: getLaterInstant(primary.lastSpokeAt, duplicate.lastSpokeAt),
    deletedAt: primary.deletedAt && duplicate.deletedAt,
  };
  const notes = [
    primary.notes,
    duplicate.notes,
    describeDisplacedValues(primary, combined),
    describeDisplacedValues(duplicate, combined),
  ].reduce(combineNotes);
  return markEditedFields(linked, { ...combined, notes });
}

/** Merges loose `details` into `contact`: they fill its gaps and replace none of its values. */
export function addMissingDetails(contact: Contact, details: Partial<Contact>): Contact {
  const { id, ownerId, name, connectedAt } = contact;
  const blankContact = buildContact({ ownerId, now: connectedAt }, { id, name });
  const combinedContact = combineContacts(contact, applyPatch(blankContact, details));
  assertMergeWithinLimits(combinedContact);
  return { ...combinedContact, deletedAt: contact.deletedAt };
}

function combineNotes(savedNotes: string, newNotes: string): string {
  if (newNotes.includes(savedNotes)) return newNotes;
  return savedNotes.includes(newNotes) ? savedNotes : `${savedNotes}\n\n${newNotes}`;
}

function describeDisplacedValues(source: Contact, combined: Contact): string {
  const fields = Object.keys(SINGLE_VALUE_LABELS) as (keyof typeof SINGLE_VALUE_LABELS)[];
  return fields
    .filter((field) => source[field] && foldText(source[field]) !== foldText(combined[field] ?? ""))
    .map((field) => `${SINGLE_VALUE_LABELS[field]}: ${source[field]}`)
    .join("\n");
}

function assertMergeWithinLimits({ notes, otherPhones, otherEmails, socialLinks }: Contact): void {
  if (notes.length > LIMITS.notesLength) {
    throw createValidationError(
      `Together their notes are over ${formatLimit(LIMITS.notesLength)} characters. Shorten one first.`,
    );
  }
  if (
    [otherPhones, otherEmails, socialLinks].some(({ length }) => length > LIMITS.valuesPerField)
  ) {
    throw createValidationError(
      `Together they have over ${LIMITS.valuesPerField} phones, emails or links. Remove some first.`,
    );
  }
}

export async function mergeContactRecords(
  records: RecordTransaction,
  primary: Contact,
  duplicate: Contact,
): Promise<Contact> {
  if (primary.linkedUserId && duplicate.linkedUserId) throw createDifferentMembersError();
  const mergedContact = combineContacts(primary, duplicate);
  assertMergeWithinLimits(mergedContact);

  records.remove(contactCollection, duplicate);
  records.put(contactCollection, mergedContact);
  await moveContactReferences(records, duplicate.id, primary.id);
  addContactAlias(records, duplicate.id, primary.id);
  return mergedContact;
}
