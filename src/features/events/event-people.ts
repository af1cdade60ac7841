import type { Contact } from "@kithline/domain/contacts/contact";
import type { EventRecord } from "@kithline/domain/events/event";
import type { TimelineEntry } from "@kithline/domain/timeline/entry";
import { isMeetingOrigin } from "@kithline/domain/timeline/origin";

export interface EventPeople {
  /** Contacts made at the event, and those whom I scanned or met again while it ran. */
  met: Contact[];
  /** The other contacts that came from the event's circle. */
  added: Contact[];
}

export function listEventPeople(
  { id, startAt, endAt }: EventRecord,
  contacts: readonly Contact[],
  listEntries: (contactId: string) => readonly TimelineEntry[],
): EventPeople {
  const isMeetingAtEvent = ({ kind, at }: TimelineEntry): boolean =>
    (kind === "scan" || kind === "meeting") && at >= startAt && at <= endAt;

  const people: EventPeople = { met: [], added: [] };
  for (const contact of contacts) {
    const isFromEvent = contact.eventId === id;
    const mayHaveMet = (contact.lastInteractionAt ?? "") >= startAt;
    const hasMet =
      (isFromEvent && isMeetingOrigin(contact)) ||
      (mayHaveMet && listEntries(contact.id).some(isMeetingAtEvent));
    if (hasMet) people.met.push(contact);
    else if (isFromEvent) people.added.push(contact);
  }
  return people;
}
