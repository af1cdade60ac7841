import { type Contact, listEmails, listPhones } from "@kithline/domain/contacts/contact";
import { getOrInsert } from "@kithline/domain/objects";
import type { TimelineEntry } from "@kithline/domain/timeline/entry";
import { createTimeSlicer } from "shared/utils/event-loop";
import type { RecordTable } from "store/records/record-table";
import type { AppThunk } from "store/types";
import { buildSearchText, extractDigits } from "./search-text";

/** One contact's searchable text, in `buildSearchText` format. */
export interface SearchDocument {
  nameText: string;
  /** Every text field, the name included. */
  fieldText: string;
  timelineText: string;
  phoneDigits: string;
}

export type SearchDocuments = ReadonlyMap<string, SearchDocument>;

/** Its identity changes whenever `documents` has been updated. */
interface IndexSnapshot {
  documents: SearchDocuments;
  isComplete: boolean;
}

/** Keeps a search document per contact. An update costs only the records that changed. */
export class ContactSearchIndex {
  private readonly documents = new Map<string, SearchDocument>();
  private readonly listeners = new Set<() => void>();
  private snapshot: IndexSnapshot = { documents: this.documents, isComplete: false };
  private indexedContacts: RecordTable<Contact> | undefined;
  private indexedEntries: RecordTable<TimelineEntry> | undefined;
  private nextUpdate: (() => Promise<void>) | undefined;
  private lastUpdate: Promise<void> = Promise.resolve();

  readonly getSnapshot = (): IndexSnapshot => this.snapshot;

  readonly subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  /** Works in time slices. Of the updates that wait behind a running one, only the last runs. */
  update(contacts: RecordTable<Contact>, entries: RecordTable<TimelineEntry>): Promise<void> {
    this.nextUpdate = () => this.applyChanges(contacts, entries);
    this.lastUpdate = this.lastUpdate.then(() => this.nextUpdate?.());
    return this.lastUpdate;
  }

  private async applyChanges(
    contacts: RecordTable<Contact>,
    entries: RecordTable<TimelineEntry>,
  ): Promise<void> {
    if (contacts === this.indexedContacts && entries === this.indexedEntries) return;
    const addedIds = await this.indexContacts(contacts);
    // Names become searchable before the much larger timeline is read.
    if (addedIds.length > 0) this.publishSnapshot(false);
    await this.indexTimelines(entries, addedIds);
    this.publishSnapshot(true);
  }

  /** Returns the ids of the contacts that had no document. */
  private async indexContacts(contacts: RecordTable<Contact>): Promise<string[]> {
    const yieldIfDue = createTimeSlicer();
    const changes = this.indexedContacts
      ? contacts.listChangesSince(this.indexedContacts)
      : contacts.list();
    const addedIds: string[] = [];
    for (const { id } of changes) {
      const contact = contacts.get(id);
      const previous = this.documents.get(id);
      if (!previous) addedIds.push(id);
      if (contact) this.documents.set(id, buildDocument(contact, previous?.timelineText ?? ""));
      else this.documents.delete(id);
      await yieldIfDue();
    }
    this.indexedContacts = contacts;
    return addedIds;
  }

  private async indexTimelines(
    entries: RecordTable<TimelineEntry>,
    addedIds: readonly string[],
  ): Promise<void> {
    const yieldIfDue = createTimeSlicer();
    const staleIds = new Set(addedIds);
    const changes = this.indexedEntries ? entries.listChangesSince(this.indexedEntries) : [];
    for (const { before, after } of changes) {
      if (before) staleIds.add(before.contactId);
      if (after) staleIds.add(after.contactId);
    }
    for (const id of staleIds) {
      const document = this.documents.get(id);
      if (!document) continue;
      const texts = entries
        .findBy("contactId", id)
        .flatMap((entry) => [entry.summary, entry.place]);
      document.timelineText = buildSearchText(texts);
      await yieldIfDue();
    }
    this.indexedEntries = entries;
  }

  private publishSnapshot(isComplete: boolean): void {
    this.snapshot = { documents: this.documents, isComplete };
    for (const listener of this.listeners) listener();
  }
}

function buildDocument(contact: Contact, timelineText: string): SearchDocument {
  const { name, company, title, place, notes } = contact;
  return {
    nameText: buildSearchText([name]),
    fieldText: buildSearchText([name, company, title, ...listEmails(contact), place, notes]),
    timelineText,
    phoneDigits: listPhones(contact).map(extractDigits).join(" "),
  };
}

const indexesByEngine = new WeakMap<object, ContactSearchIndex>();

/** Every screen shares the session's index, which is released with its sync engine at sign-out. */
export function getContactSearchIndex(): AppThunk<ContactSearchIndex> {
  return (_dispatch, _getState, { engine }) =>
    getOrInsert(indexesByEngine, engine ?? {}, () => new ContactSearchIndex());
}
