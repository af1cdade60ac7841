import { dequal } from "dequal/lite";
import { createConflictError, type DomainError } from "../errors";
import { LIMITS } from "../limits";
import { applyPatch } from "../objects";
import type { Card } from "../profile/card";
import { deduplicateLinks } from "../profile/social-links";
import { type Contact, FOLLOWED_FIELDS, type FollowedField } from "./contact";
import { combineContactMethods } from "./contact-methods";

// Removing one of these from a card is the same as no longer sharing it: the saved value stays.
const RETAINED_FIELDS: readonly FollowedField[] = ["phone", "email", "socialLinks"];

export function createDifferentMembersError(): DomainError {
  return createConflictError("different_members", "These are two different Kithline members.");
}

function hasValue(value: Contact[FollowedField] | undefined): boolean {
  return Boolean(value?.length);
}

/** Copies the card's fields to its contact, except those that the owner has edited. */
export function followCard(contact: Contact, card: Card): Contact {
  const updatedFields = FOLLOWED_FIELDS.filter(
    (field) =>
      !contact.editedFields.includes(field) &&
      (hasValue(card[field]) || !RETAINED_FIELDS.includes(field)),
  );
  const cardValues = Object.fromEntries(updatedFields.map((field) => [field, card[field]]));
  const cardRole = applyPatch(contact.cardRole ?? { title: null, company: null }, {
    title: card.title,
    company: card.company,
  });
  return applyPatch(contact, { ...cardValues, linkedUserId: card.id, cardRole });
}

/** Adds the card's phones, emails and links after the contact's own. */
export function addCardValues(contact: Contact, card: Card): Contact {
  const links = deduplicateLinks([...contact.socialLinks, ...(card.socialLinks ?? [])]);
  return {
    ...contact,
    ...combineContactMethods(contact, card),
    socialLinks: links.slice(0, LIMITS.valuesPerField),
  };
}

export function hasAllCardValues(contact: Contact, card: Card): boolean {
  return dequal(addCardValues(contact, card), contact);
}

/** Links a contact that the owner made earlier. The owner's values stay, with the card's beside. */
export function linkToCard(contact: Contact, card: Card): Contact {
  const combinedContact = addCardValues(contact, card);
  const editedFields = FOLLOWED_FIELDS.filter(
    (field) => hasValue(combinedContact[field]) && !dequal(combinedContact[field], card[field]),
  );
  return followCard({ ...combinedContact, editedFields }, card);
}

/** Marks the followed fields that differ between `before` and `after` as the owner's own. */
export function markEditedFields(before: Contact, after: Contact): Contact {
  if (!after.linkedUserId) return after;
  const editedFields = FOLLOWED_FIELDS.filter(
    (field) => before.editedFields.includes(field) || !dequal(before[field], after[field]),
  );
  return { ...after, editedFields };
}
