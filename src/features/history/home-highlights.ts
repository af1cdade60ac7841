import type { Contact } from "@kithline/domain/contacts/contact";
import { compareNewestFirst } from "@kithline/domain/instants";
import { isMeetingOrigin } from "@kithline/domain/timeline/origin";
import type { DateTime } from "luxon";
import { formatInstant } from "shared/utils/dates";

const ANNIVERSARY_TOLERANCE = { days: 3 };

/** Returns the newest `limit` contacts in one pass, without sorting the rest. */
export function listNewestContacts(contacts: readonly Contact[], limit: number): Contact[] {
  const newestContacts: Contact[] = [];
  for (const contact of contacts) {
    if (contact.connectedAt <= (newestContacts[limit - 1]?.connectedAt ?? "")) continue;
    newestContacts.push(contact);
    newestContacts.sort((first, second) =>
      compareNewestFirst(first.connectedAt, second.connectedAt),
    );
    newestContacts.splice(limit);
  }
  return newestContacts;
}

/** Lists the people met in the week around this day last year. */
export function listAnniversaryContacts(contacts: readonly Contact[], now: DateTime): Contact[] {
  const yearAgo = now.minus({ years: 1 });
  const from = formatInstant(yearAgo.minus(ANNIVERSARY_TOLERANCE).startOf("day"));
  const to = formatInstant(yearAgo.plus(ANNIVERSARY_TOLERANCE).endOf("day"));
  return contacts.filter(
    (contact) =>
      contact.connectedAt >= from && contact.connectedAt <= to && isMeetingOrigin(contact),
  );
}
