import type { Contact } from "@kithline/domain/contacts/contact";
import type { SearchDocument, SearchDocuments } from "./contact-index";
import { buildPattern, type SearchQuery } from "./search-text";

const RANKS = { name: 0, field: 1, timeline: 2, none: 3 } as const;

interface Candidate {
  contact: Contact;
  document: SearchDocument;
}

/** It runs for every contact on a keystroke, without a JIT, so it allocates nothing. */
function rankDocument(
  document: SearchDocument,
  patterns: readonly string[],
  phoneDigits: string | null,
): number {
  if (phoneDigits !== null && document.phoneDigits.includes(phoneDigits)) return RANKS.field;
  let rank: number = RANKS.name;
  for (let index = 0; index < patterns.length; index += 1) {
    const pattern = patterns[index] as string;
    if (!document.fieldText.includes(pattern)) {
      if (!document.timelineText.includes(pattern)) return RANKS.none;
      rank = RANKS.timeline;
    } else if (rank === RANKS.name && !document.nameText.includes(pattern)) {
      rank = RANKS.field;
    }
  }
  return rank;
}

/**
 * The returned function lists matches in the name, then in other fields, then in the timeline, each
 * group in the order of `contacts`. A query that extends the previous one reads only its matches.
 */
export function createPrefixSearch(
  documents: SearchDocuments,
  contacts: readonly Contact[],
): (query: SearchQuery) => Contact[] {
  const allCandidates = contacts
    .map((contact) => ({ contact, document: documents.get(contact.id) }))
    .filter((candidate): candidate is Candidate => candidate.document !== undefined);
  let previous = { patterns: [] as string[], matches: allCandidates };

  return ({ terms, phoneDigits }) => {
    if (terms.length === 0) return [];
    const patterns = terms.map(buildPattern);
    const isNarrower =
      phoneDigits === null &&
      previous.patterns.every((pattern, index) => patterns[index]?.startsWith(pattern));
    const contactsByRank: Contact[][] = [[], [], []];
    const matches = (isNarrower ? previous.matches : allCandidates).filter((candidate) => {
      const rank = rankDocument(candidate.document, patterns, phoneDigits);
      contactsByRank[rank]?.push(candidate.contact);
      return rank !== RANKS.none;
    });
    previous = { patterns, matches };
    return ([] as Contact[]).concat(...contactsByRank);
  };
}
