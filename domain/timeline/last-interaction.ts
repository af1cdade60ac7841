import { type Contact, contactCollection } from "../contacts/contact";
import { getLaterInstant } from "../instants";
import { groupBy } from "../objects";
import type { RecordChange, RecordTransaction } from "../sync/record-transaction";
import {
  isConversationKind,
  isInteractionKind,
  timelineCollection,
  type TimelineEntry,
} from "./entry";

type LastInstants = Pick<Contact, "lastInteractionAt" | "lastSpokeAt">;

const NO_INSTANTS: LastInstants = { lastInteractionAt: null, lastSpokeAt: null };

function advanceInstants(initial: LastInstants, entries: readonly TimelineEntry[]): LastInstants {
  let { lastInteractionAt, lastSpokeAt } = initial;
  for (const { kind, at } of entries) {
    if (isInteractionKind(kind)) lastInteractionAt = getLaterInstant(lastInteractionAt, at);
    if (isConversationKind(kind)) lastSpokeAt = getLaterInstant(lastSpokeAt, at);
  }
  return { lastInteractionAt, lastSpokeAt };
}

/** Returns the contact whose newest entry may have been removed or re-dated by `change`. */
function listInvalidatedContactIds({ before, after }: RecordChange<TimelineEntry>): string[] {
  const isInvalidating = before && (before.at !== after?.at || before.kind !== after.kind);
  return isInvalidating ? [before.contactId] : [];
}

/** Keeps each contact's last instants current. A new entry never reads the rest of the timeline. */
export async function updateLastInteractions(records: RecordTransaction): Promise<void> {
  const changes = records.listChanges(timelineCollection);
  if (changes.length === 0) return;

  const invalidatedIds = new Set(changes.flatMap(listInvalidatedContactIds));
  const entries = [
    ...changes.flatMap((change) => change.after ?? []),
    ...(await records.findBy(timelineCollection, "contactId", [...invalidatedIds])),
  ];
  const entriesByContactId = groupBy(entries, (entry) => entry.contactId);
  const contactIds = [...invalidatedIds, ...entriesByContactId.keys()];

  for (const contact of await records.getMany(contactCollection, contactIds)) {
    const initial = invalidatedIds.has(contact.id) ? NO_INSTANTS : contact;
    const instants = advanceInstants(initial, entriesByContactId.get(contact.id) ?? []);
    records.put(contactCollection, { ...contact, ...instants });
  }
}
