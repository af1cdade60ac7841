import { type Contact, listEmails, listPhones } from "@kithline/domain/contacts/contact";
import { compareNewestFirst } from "@kithline/domain/instants";
import type { TimelineEntry } from "@kithline/domain/timeline/entry";
import { buildPattern, buildSearchText, extractDigits, type SearchQuery } from "./search-text";

const WORDS_BEFORE_MATCH = 3;
const EXCERPT_WORD_COUNT = 24;

interface ExcerptWord {
  text: string;
  isMatch: boolean;
}

export interface MatchReason {
  field: "company" | "title" | "email" | "phone" | "place" | "notes" | "timeline";
  excerpt: ExcerptWord[];
}

type FieldValue = readonly [field: MatchReason["field"], value: string | null];

function countMatches(value: string | null, patterns: readonly string[]): number {
  if (!value) return 0;
  const searchText = buildSearchText([value]);
  return patterns.filter((pattern) => searchText.includes(pattern)).length;
}

function buildExcerpt(value: string, patterns: readonly string[]): ExcerptWord[] {
  const words = value.split(/\s+/);
  const matchIndex = words.findIndex((word) => countMatches(word, patterns) > 0);
  const startIndex = Math.max(0, matchIndex - WORDS_BEFORE_MATCH);
  return words.slice(startIndex, startIndex + EXCERPT_WORD_COUNT).map((word, index) => ({
    text: startIndex > 0 && index === 0 ? `…${word}` : word,
    isMatch: countMatches(word, patterns) > 0,
  }));
}

function listFieldValues(contact: Contact, entries: readonly TimelineEntry[]): FieldValue[] {
  const entryTexts = [...entries]
    .sort((first, second) => compareNewestFirst(first.at, second.at))
    .flatMap((entry) => [entry.summary, entry.place]);
  return [
    ["company", contact.company],
    ["title", contact.title],
    ["place", contact.place],
    ...listEmails(contact).map((email) => ["email", email] as const),
    ["notes", contact.notes],
    ...entryTexts.map((text) => ["timeline", text] as const),
  ];
}

/** Returns the value that best explains a match, or `null` when the name alone does. */
export function explainMatch(
  contact: Contact,
  entries: readonly TimelineEntry[],
  { terms, phoneDigits }: SearchQuery,
): MatchReason | null {
  const phone = listPhones(contact).find(
    (value) => phoneDigits !== null && extractDigits(value).includes(phoneDigits),
  );
  if (phone) return { field: "phone", excerpt: [{ text: phone, isMatch: true }] };

  const patterns = terms.map(buildPattern);
  const unexplained = patterns.filter((pattern) => countMatches(contact.name, [pattern]) === 0);
  if (unexplained.length === 0) return null;

  const fieldValues = listFieldValues(contact, entries);
  const findValue = (minCount: number): FieldValue | undefined =>
    fieldValues.find(([, value]) => countMatches(value, unexplained) >= minCount);
  const [field, value] = findValue(unexplained.length) ?? findValue(1) ?? [];
  return field && value ? { field, excerpt: buildExcerpt(value, patterns) } : null;
}
