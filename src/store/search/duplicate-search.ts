import type { Contact } from "@kithline/domain/contacts/contact";
import {
  DuplicateIndex,
  type DuplicateMatch,
  listBlockingKeys,
  type MatchablePerson,
} from "@kithline/domain/contacts/duplicates";
import { createTimeSlicer } from "shared/utils/event-loop";

export interface DuplicatePair extends DuplicateMatch<Contact> {
  /** The same for either order of the two contacts. */
  key: string;
  contact: Contact;
}

async function visitInSlices(
  contacts: readonly Contact[],
  signal: AbortSignal | undefined,
  visit: (contact: Contact) => void,
): Promise<void> {
  const yieldIfDue = createTimeSlicer();
  for (const contact of contacts) {
    if (signal?.aborted) return;
    visit(contact);
    await yieldIfDue();
  }
}

/** Fills the cache of match keys, which is most of the work of the first search. */
export function prepareDuplicateSearch(
  contacts: readonly Contact[],
  signal?: AbortSignal,
): Promise<void> {
  return visitInSlices(contacts, signal, listBlockingKeys);
}

/** Finds the contacts who may be `candidate`, strongest match first. */
export async function findDuplicateMatches(
  contacts: readonly Contact[],
  candidate: MatchablePerson,
  region: string | null,
  signal?: AbortSignal,
): Promise<DuplicateMatch<Contact>[]> {
  const candidateKeys = new Set(listBlockingKeys(candidate));
  const index = new DuplicateIndex<Contact>(region);
  await visitInSlices(contacts, signal, (contact) => {
    if (listBlockingKeys(contact).some((key) => candidateKeys.has(key))) index.add(contact);
  });
  return index.findMatches(candidate);
}

/** Pairs each contact with its strongest match earlier in `contacts`. Certain pairs come first. */
export async function findDuplicatePairs(
  contacts: readonly Contact[],
  region: string | null,
  dismissedKeys: ReadonlySet<string>,
  signal?: AbortSignal,
): Promise<DuplicatePair[]> {
  const keyCounts = new Map<string, number>();
  await visitInSlices(contacts, signal, (contact) => {
    for (const key of listBlockingKeys(contact)) keyCounts.set(key, (keyCounts.get(key) ?? 0) + 1);
  });

  const index = new DuplicateIndex<Contact>(region);
  const pairs: DuplicatePair[] = [];
  await visitInSlices(contacts, signal, (contact) => {
    if (listBlockingKeys(contact).every((key) => keyCounts.get(key) === 1)) return;
    const pair = index
      .findMatches(contact)
      .map((match) => ({ ...match, contact, key: [contact.id, match.person.id].sort().join() }))
      .find(({ key }) => !dismissedKeys.has(key));
    if (pair) pairs.push(pair);
    index.add(contact);
  });
  return [...pairs.filter((pair) => pair.isCertain), ...pairs.filter((pair) => !pair.isCertain)];
}
