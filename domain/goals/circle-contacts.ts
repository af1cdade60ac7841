import { type Circle, isContactInCircle } from "../circles/circle";
import type { Contact } from "../contacts/contact";
import { compareNewestFirst } from "../instants";

// More than one, so that deleting the newest interaction falls back to the one before it.
const RECENT_CONTACT_COUNT = 20;

type CircleContact = Pick<
  Contact,
  "id" | "linkedUserId" | "circleIds" | "lastInteractionAt" | "deletedAt"
>;

/** Returns the contacts whose interactions a new goal for `circle` starts from. */
export function listRecentContactIds(contacts: readonly CircleContact[], circle: Circle): string[] {
  return contacts
    .filter((contact) => contact.lastInteractionAt && !contact.deletedAt)
    .filter((contact) => isContactInCircle(contact, circle))
    .sort((first, second) =>
      compareNewestFirst(first.lastInteractionAt ?? "", second.lastInteractionAt ?? ""),
    )
    .slice(0, RECENT_CONTACT_COUNT)
    .map((contact) => contact.id);
}
