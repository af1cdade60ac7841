import { type Contact, contactCollection } from "@kithline/domain/contacts/contact";
import { compareNewestFirst } from "@kithline/domain/instants";
import { groupBy } from "@kithline/domain/objects";
import { foldText } from "@kithline/domain/text";
import type { RecordTable } from "store/records/record-table";
import { selectActiveContacts, selectTable } from "store/records/selectors";
import type { RootState } from "store/types";

export type ContactOrder = "name" | "connectedAt" | "lastContactAt";

// Above this many changes, sorting again is cheaper than moving each contact.
const MAX_INCREMENTAL_CHANGES = 200;

const nameCollator = new Intl.Collator();

/** For someone I have never spoken to, the time without contact starts when we connected. */
export function getLastContactAt(contact: Contact): string {
  return contact.lastSpokeAt ?? contact.connectedAt;
}

interface Ordering {
  compare: (first: Contact, second: Contact) => number;
  /** Approximates `compare` with the engine's native string sort, which is far faster. */
  presort: (contacts: readonly Contact[]) => Contact[];
}

function sortByKey(contacts: readonly Contact[], getKey: (contact: Contact) => string): Contact[] {
  const groups = groupBy(contacts, getKey);
  return [...groups.keys()].sort().flatMap((key) => groups.get(key) ?? []);
}

function compareNames(first: Contact, second: Contact): number {
  return nameCollator.compare(first.name, second.name) || (first.id < second.id ? -1 : 1);
}

const ORDERINGS: Record<ContactOrder, Ordering> = {
  name: {
    compare: compareNames,
    presort: (contacts) => sortByKey(contacts, ({ name }) => foldText(name)),
  },
  connectedAt: {
    compare: (first, second) =>
      compareNewestFirst(first.connectedAt, second.connectedAt) || compareNames(first, second),
    presort: (contacts) => sortByKey(contacts, ({ connectedAt }) => connectedAt).reverse(),
  },
  lastContactAt: {
    compare: (first, second) =>
      compareNewestFirst(getLastContactAt(second), getLastContactAt(first)) ||
      compareNames(first, second),
    presort: (contacts) => sortByKey(contacts, getLastContactAt),
  },
};

/** A binary insertion that tries the end first, so presorted input costs one comparison each. */
function insertSorted(sorted: Contact[], contact: Contact, { compare }: Ordering): void {
  let [low, high] = [0, sorted.length];
  for (let probe = high - 1; low < high; probe = Math.floor((low + high) / 2)) {
    if (compare(sorted[probe] as Contact, contact) < 0) low = probe + 1;
    else high = probe;
  }
  sorted.splice(low, 0, contact);
}

function createSortedSelector(ordering: Ordering): (state: RootState) => readonly Contact[] {
  let sortedTable: RecordTable<Contact> | undefined;
  let sorted: Contact[] = [];
  return (state) => {
    const table = selectTable(state, contactCollection);
    if (table === sortedTable) return sorted;
    const changes = sortedTable && table.listChangesSince(sortedTable);
    sortedTable = table;

    if (!changes || changes.length > MAX_INCREMENTAL_CHANGES) {
      sorted = [];
      const contacts = ordering.presort(selectActiveContacts(state));
      for (const contact of contacts) insertSorted(sorted, contact, ordering);
      return sorted;
    }
    sorted = sorted.slice();
    for (const { before, after } of changes) {
      if (before && !before.deletedAt) sorted.splice(sorted.indexOf(before), 1);
      if (after && !after.deletedAt) insertSorted(sorted, after, ordering);
    }
    return sorted;
  };
}

const SORTED_SELECTORS = {
  name: createSortedSelector(ORDERINGS.name),
  connectedAt: createSortedSelector(ORDERINGS.connectedAt),
  lastContactAt: createSortedSelector(ORDERINGS.lastContactAt),
};

/** The contacts that are not deleted. After a write, only the changed contacts are moved. */
export function selectSortedContacts(state: RootState, order: ContactOrder): readonly Contact[] {
  return SORTED_SELECTORS[order](state);
}
