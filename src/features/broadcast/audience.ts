import { type Contact, listEmails } from "@kithline/domain/contacts/contact";
import { deduplicateBy } from "@kithline/domain/objects";
import type { Card } from "@kithline/domain/profile/card";
import { buildContactCard } from "store/chat/selectors";

export interface UnreachablePerson {
  person: Card;
  reason: string;
  email?: string;
}

export interface Audience {
  /** Each member once, never the sender. */
  recipients: Card[];
  unreachable: UnreachablePerson[];
}

interface AudienceSources {
  senderId: string;
  contacts: readonly Contact[];
  members: readonly Card[];
  blockedIds: ReadonlySet<string>;
}

function describeContactWithoutAccount(contact: Contact): UnreachablePerson {
  const [email] = listEmails(contact);
  return { person: contact, email, reason: `No account · ${email ?? "no email address"}` };
}

/** A member who is also a contact appears under the contact's name. */
export function buildAudience({
  senderId,
  contacts,
  members,
  blockedIds,
}: AudienceSources): Audience {
  const contactCards = contacts.flatMap((contact) =>
    contact.linkedUserId ? buildContactCard(contact.linkedUserId, contact) : [],
  );
  const cards = deduplicateBy([...contactCards, ...members], ({ id }) => id);
  const blockedCards = cards.filter(({ id }) => blockedIds.has(id));
  return {
    recipients: cards.filter(({ id }) => id !== senderId && !blockedIds.has(id)),
    unreachable: [
      ...contacts.filter((contact) => !contact.linkedUserId).map(describeContactWithoutAccount),
      ...blockedCards.map((person) => ({ person, reason: "You blocked them" })),
    ],
  };
}
