import type { Contact } from "@kithline/domain/contacts/contact";
import { getOrInsert } from "@kithline/domain/objects";
import { foldText } from "@kithline/domain/text";
import type { DateTime } from "luxon";
import { formatInstant, parseInstant } from "shared/utils/dates";
import { type ContactOrder, getLastContactAt } from "store/search/contact-order";
import type { SearchQuery } from "store/search/search-text";
import type { TypoMatch } from "store/search/typo-search";
import { formatCount } from "shared/utils/format";

export type ContactListItem =
  | { type: "heading"; key: string; title: string }
  | { type: "contact"; key: string; contact: Contact; query?: SearchQuery };

type GetHeading = (contact: Contact) => string;

const letterCollator = new Intl.Collator(undefined, { sensitivity: "base" });

/** É files under E, while Å keeps its own heading where the locale treats it as a letter. */
function formatLetterHeading(initial: string): string {
  if (!/\p{L}/u.test(initial)) return "#";
  const folded = foldText(initial);
  const letter = letterCollator.compare(initial, folded) === 0 ? folded.charAt(0) : initial;
  return letter.toUpperCase();
}

function createLetterHeadings(): GetHeading {
  const headings = new Map<string, string>();
  return ({ name }) =>
    getOrInsert(headings, name.charAt(0), () => formatLetterHeading(name.charAt(0)));
}

/** Relies on newest-first order, so that a date is parsed once per month and not per contact. */
function createMonthHeadings(): GetHeading {
  let month: { start: string; title: string } | undefined;
  return ({ connectedAt }) => {
    if (!month || connectedAt < month.start) {
      const start = parseInstant(connectedAt).startOf("month");
      const title = start.toLocaleString({ month: "long", year: "numeric" });
      month = { start: formatInstant(start), title };
    }
    return month.title;
  };
}

const INACTIVITY_SECTIONS = [
  { months: 12, title: "Over a year" },
  { months: 6, title: "Over 6 months" },
  { months: 3, title: "Over 3 months" },
  { months: 1, title: "Over a month" },
];

function createInactivityHeadings(now: DateTime): GetHeading {
  const sections = INACTIVITY_SECTIONS.map(({ months, title }) => ({
    cutoff: formatInstant(now.minus({ months })),
    title,
  }));
  return (contact) =>
    sections.find(({ cutoff }) => getLastContactAt(contact) < cutoff)?.title ?? "Under a month";
}

const HEADING_FACTORIES: Record<ContactOrder, (now: DateTime) => GetHeading> = {
  name: createLetterHeadings,
  connectedAt: createMonthHeadings,
  lastContactAt: createInactivityHeadings,
};

/** `contacts` must already be sorted by `order`. */
export function buildSectionItems(
  contacts: readonly Contact[],
  order: ContactOrder,
  now: DateTime,
): ContactListItem[] {
  const getHeading = HEADING_FACTORIES[order](now);
  const items: ContactListItem[] = [];
  let previousTitle: string | undefined;
  for (const contact of contacts) {
    const title = getHeading(contact);
    if (title !== previousTitle)
      items.push({ type: "heading", key: `heading:${contact.id}`, title });
    previousTitle = title;
    items.push({ type: "contact", key: contact.id, contact });
  }
  return items;
}

export function buildResultItems(
  query: SearchQuery,
  matches: readonly Contact[],
  typoMatches: readonly TypoMatch[],
): ContactListItem[] {
  const items: ContactListItem[] = [];
  if (matches.length > 0) {
    const title = formatCount(matches.length, "match", "matches");
    items.push({ type: "heading", key: "matches", title });
  }
  for (const contact of matches) items.push({ type: "contact", key: contact.id, contact, query });

  if (typoMatches.length > 0) {
    items.push({ type: "heading", key: "typoMatches", title: "Similar spelling" });
  }
  for (const { contact, terms } of typoMatches) {
    items.push({ type: "contact", key: contact.id, contact, query: { ...query, terms } });
  }
  return items;
}
