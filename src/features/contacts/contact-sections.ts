import type { Contact } from "@kithline/domain/contacts/contact";
import { getOrInsert } from "@kithline/domain/objects";
import { foldText } from "@kithline/domain/text";
import type { DateTime } from "luxon";
import { formatInstant, parseInstant } from "shared/utils/dates";
import { formatCount } from "shared/utils/format";
import { type ContactOrder, getLastContactAt } from "store/search/contact-order";
import type { TypoMatch } from "store/search/typo-search";

/** Contacts are not wrapped, so that a keystroke allocates nothing per row. */
export type ContactListItem = Contact | { id: string; heading: string };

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
  let previousHeading: string | undefined;
  for (const contact of contacts) {
    const heading = getHeading(contact);
    if (heading !== previousHeading) items.push({ id: `heading:${contact.id}`, heading });
    previousHeading = heading;
    items.push(contact);
  }
  return items;
}

function buildResultSection(
  id: string,
  heading: string,
  contacts: readonly Contact[],
): ContactListItem[] {
  const headingItems: ContactListItem[] = contacts.length > 0 ? [{ id, heading }] : [];
  return headingItems.concat(contacts);
}

export function buildResultItems(
  matches: readonly Contact[],
  typoMatches: readonly TypoMatch[],
): ContactListItem[] {
  const typoContacts = typoMatches.map((match) => match.contact);
  const heading = formatCount(matches.length, "match", "matches");
  return buildResultSection("matches", heading, matches).concat(
    buildResultSection("typoMatches", "Similar spelling", typoContacts),
  );
}
