import { deduplicateLinks } from "../profile/social-links";
import { joinNonEmpty } from "../text";
import type { Contact } from "./contact";
import { combineContactMethods } from "./contact-methods";
import type { ContactPatch } from "./routes";

function combineNotes(savedNotes: string, newNotes: string): string {
  if (newNotes.includes(savedNotes)) return newNotes;
  return savedNotes.includes(newNotes) ? savedNotes : joinNonEmpty([savedNotes, newNotes], "\n\n");
}

/**
 * Adapts a patch that was made under an alias of `contact`. Its author saw only the retired
 * record, so its notes, phones, emails and links are added to the contact's and replace none.
 */
export function buildAdditivePatch(contact: Contact, patch: ContactPatch): ContactPatch {
  return {
    ...patch,
    ...combineContactMethods(contact, patch),
    socialLinks: deduplicateLinks([...contact.socialLinks, ...(patch.socialLinks ?? [])]),
    notes: combineNotes(contact.notes, patch.notes ?? ""),
  };
}
