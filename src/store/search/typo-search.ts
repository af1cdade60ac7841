import type { Contact } from "@kithline/domain/contacts/contact";
import { splitIntoChunks } from "@kithline/domain/objects";
import Fuse from "fuse.js";
import { createTimeSlicer } from "shared/utils/event-loop";
import type { SearchDocuments } from "./contact-index";
import { buildPattern, type SearchQuery, splitWords } from "./search-text";

const MIN_TERM_LENGTH = 4;
const MAX_MATCH_COUNT = 20;
const CONTACTS_PER_CHUNK = 50;
// Allows one wrong letter in three, near the start of a word.
const FUSE_OPTIONS = { threshold: 0.34, distance: 20, includeScore: true, isCaseSensitive: true };

export interface TypoMatch {
  contact: Contact;
  /** The query as this contact spells it. */
  query: SearchQuery;
}

interface Candidate {
  contact: Contact;
  /** The words that matched the terms so far. */
  terms: string[];
  /** Lower is closer. */
  score: number;
}

function isCorrectable(term: string): boolean {
  return term.length >= MIN_TERM_LENGTH && !/\d/.test(term);
}

/** Keeps the candidates that have `term`, or a word close to it in a short field. */
function filterByTerm(
  documents: SearchDocuments,
  candidates: readonly Candidate[],
  term: string,
): Candidate[] {
  const pattern = buildPattern(term);
  const wordLists = candidates.map(({ contact: { name, company, title, place } }) =>
    isCorrectable(term) ? splitWords([name, company, title, place].join(" ")) : [],
  );
  const closeWords = new Fuse([...new Set(wordLists.flat())], FUSE_OPTIONS).search(term);

  return candidates.flatMap(({ contact, terms, score }, index) => {
    const document = documents.get(contact.id);
    if (document?.fieldText.includes(pattern) || document?.timelineText.includes(pattern)) {
      return { contact, terms: [...terms, term], score };
    }
    const closest = closeWords.find(({ item }) => wordLists[index]?.includes(item));
    if (!closest) return [];
    return { contact, terms: [...terms, closest.item], score: score + (closest.score ?? 0) };
  });
}

/** Finds the contacts that match only with a corrected spelling. Works in time slices. */
export async function findTypoMatches(
  documents: SearchDocuments,
  contacts: readonly Contact[],
  { terms }: SearchQuery,
  signal?: AbortSignal,
): Promise<TypoMatch[]> {
  if (!terms.some(isCorrectable)) return [];
  const yieldIfDue = createTimeSlicer();
  const matches: Candidate[] = [];
  for (const chunk of splitIntoChunks(contacts, CONTACTS_PER_CHUNK)) {
    let candidates = chunk.map((contact): Candidate => ({ contact, terms: [], score: 0 }));
    for (const term of terms) {
      if (candidates.length > 0) candidates = filterByTerm(documents, candidates, term);
    }
    matches.push(...candidates.filter((match) => match.terms.join() !== terms.join()));
    await yieldIfDue();
    if (signal?.aborted) return [];
  }
  return matches
    .sort((first, second) => first.score - second.score)
    .slice(0, MAX_MATCH_COUNT)
    .map((match) => ({ contact: match.contact, query: { terms: match.terms, phoneDigits: null } }));
}
