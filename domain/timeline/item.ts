import type { Contact } from "../contacts/contact";
import { compareNewestFirst } from "../instants";
import { foldText } from "../text";
import type { EntryKind, TimelineEntry } from "./entry";

export type ItemKind = EntryKind | "connection";

/** What a timeline displays: an entry, or a contact's origin combined with its first scan. */
export interface TimelineItem {
  /** The entry's id, or the contact's id for a connection. */
  id: string;
  kind: ItemKind;
  /** The kind of the underlying entry. `null` for a connection that has none. */
  entryKind: EntryKind | null;
  at: string;
  summary: string;
  place: string | null;
  contact: Contact;
}

export function buildConnectionItem(contact: Contact, originEntry?: TimelineEntry): TimelineItem {
  const { id, connectedAt: at, place } = contact;
  return {
    id,
    kind: "connection",
    entryKind: originEntry?.kind ?? null,
    at,
    summary: originEntry?.summary ?? "",
    place,
    contact,
  };
}

export function buildEntryItem(contact: Contact, entry: TimelineEntry): TimelineItem {
  const { id, kind, at, summary, place } = entry;
  return { id, kind, entryKind: kind, at, summary, place, contact };
}

/** Orders newest first. On equal instants a connection is older, then name and id decide. */
export function compareItems(first: TimelineItem, second: TimelineItem): number {
  return (
    compareNewestFirst(first.at, second.at) ||
    Number(first.kind === "connection") - Number(second.kind === "connection") ||
    (first.contact.name + first.id < second.contact.name + second.id ? -1 : 1)
  );
}

/** Splits `query` into folded terms, all of which an item must contain. */
export function parseSearchTerms(query: string): string[] {
  return foldText(query).split(/\s+/).filter(Boolean);
}
