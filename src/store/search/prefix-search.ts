import type { Contact } from "@kithline/domain/contacts/contact";
import type { SearchDocument, SearchDocuments } from "./contact-index";
import { buildPattern, type SearchQuery } from "./search-text";

const RANKS = { name: 0, field: 1, timeline: 2, none: 3 } as const;

/**
 * Returns matches in the name, then in other fields, then in the timeline, each group in the order
 * of `contacts`. It runs on every keystroke without a JIT, so the loops allocate nothing.
 */
function findPrefixMatches(
  documents: readonly (SearchDocument | undefined)[],
  contacts: readonly Contact[],
  { terms, phoneDigits }: SearchQuery,
): Contact[] {
  if (terms.length === 0) return [];
  const patterns = terms.map(buildPattern);
  const nameMatches: Contact[] = [];
  const fieldMatches: Contact[] = [];
  const timelineMatches: Contact[] = [];

  contacts.forEach((contact, contactIndex) => {
    const document = documents[contactIndex];
    if (!document) return;
    let rank: number = RANKS.name;
    for (let index = 0; index < patterns.length && rank !== RANKS.none; index += 1) {
      const pattern = patterns[index] as string;
      if (!document.fieldText.includes(pattern)) {
        rank = document.timelineText.includes(pattern) ? RANKS.timeline : RANKS.none;
      } else if (rank === RANKS.name && !document.nameText.includes(pattern)) {
        rank = RANKS.field;
      }
    }
    if (phoneDigits !== null && document.phoneDigits.includes(phoneDigits)) rank = RANKS.field;

    if (rank === RANKS.name) nameMatches.push(contact);
    else if (rank === RANKS.field) fieldMatches.push(contact);
    else if (rank === RANKS.timeline) timelineMatches.push(contact);
  });
  return nameMatches.concat(fieldMatches, timelineMatches);
}

/** Looks up each contact's document once, for all the queries on this list. */
export function createPrefixSearch(
  documents: SearchDocuments,
  contacts: readonly Contact[],
): (query: SearchQuery) => Contact[] {
  const contactDocuments = contacts.map((contact) => documents.get(contact.id));
  return (query) => findPrefixMatches(contactDocuments, contacts, query);
}
