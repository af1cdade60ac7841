import { type Circle, isContactInCircle } from "@kithline/domain/circles/circle";
import type { Contact, ContactSource } from "@kithline/domain/contacts/contact";
import { getOrInsert } from "@kithline/domain/objects";
import { foldText } from "@kithline/domain/text";
import { type ItemKind, parseSearchTerms, type TimelineItem } from "@kithline/domain/timeline/item";

/** A new criterion needs a field here, a predicate below, and a chip or a control in the sheet. */
export interface HistoryFilter {
  kind: ItemKind | null;
  source: ContactSource | null;
  circle: Circle | null;
  place: string;
  /** Instants whose calendar days bound the list, inclusively. */
  dateRange: { from: string; to: string } | null;
  query: string;
}

export const EMPTY_HISTORY_FILTER: HistoryFilter = {
  kind: null,
  source: null,
  circle: null,
  place: "",
  dateRange: null,
  query: "",
};

type ItemPredicate = (item: TimelineItem) => boolean;

function createSearchPredicate(terms: readonly string[]): ItemPredicate {
  const remainingTermsByContact = new Map<Contact, string[]>();
  return ({ contact, summary, place }) => {
    const remainingTerms = getOrInsert(remainingTermsByContact, contact, () => {
      const contactText = foldText(`${contact.name} ${contact.company ?? ""}`);
      return terms.filter((term) => !contactText.includes(term));
    });
    if (remainingTerms.length === 0) return true;
    const itemText = foldText(place ? `${summary} ${place}` : summary);
    return remainingTerms.every((term) => itemText.includes(term));
  };
}

/** Combines every criterion except `dateRange`, which the scan applies to whole days. */
export function createItemPredicate({
  kind,
  source,
  circle,
  place,
  query,
}: HistoryFilter): ItemPredicate {
  const placeText = foldText(place.trim());
  const terms = parseSearchTerms(query);
  const predicates: ItemPredicate[] = [];
  if (kind) predicates.push((item) => item.kind === kind || item.entryKind === kind);
  if (source) predicates.push((item) => item.contact.source === source);
  if (circle) predicates.push((item) => isContactInCircle(item.contact, circle));
  if (placeText)
    predicates.push((item) => item.place !== null && foldText(item.place).includes(placeText));
  if (terms.length > 0) predicates.push(createSearchPredicate(terms));
  return (item) => predicates.every((predicate) => predicate(item));
}
