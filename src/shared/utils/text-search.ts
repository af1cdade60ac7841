import { foldText } from "@kithline/domain/text";

const DIGITS_PATTERN = /\d+/g;
const PADDED_DIGIT_COUNT = 5;

export interface SearchRow<Item> {
  item: Item;
  foldedText: string;
  sortKey: string;
}

// Padding sorts "Guest 2" before "Guest 10".
function padDigits(digits: string): string {
  return digits.padStart(PADDED_DIGIT_COUNT, "0");
}

function compareRows(first: SearchRow<{ id: string }>, second: SearchRow<{ id: string }>): number {
  // Equal texts keep a fixed order, so that changing one item does not swap their rows.
  if (first.sortKey === second.sortKey) return first.item.id < second.item.id ? -1 : 1;
  return first.sortKey < second.sortKey ? -1 : 1;
}

/** Sorts `items` by their text, ignoring case and accents. */
export function buildSearchRows<Item extends { id: string }>(
  items: readonly Item[],
  getText: (item: Item) => string,
): SearchRow<Item>[] {
  return items
    .map((item) => {
      const foldedText = foldText(getText(item));
      return { item, foldedText, sortKey: foldedText.replace(DIGITS_PATTERN, padDigits) };
    })
    .sort(compareRows);
}

/** Lists the items whose text contains every word of `query`, in any order. */
export function searchRows<Item>(rows: readonly SearchRow<Item>[], query: string): Item[] {
  const words = foldText(query).split(/[\s,]+/);
  return rows
    .filter(({ foldedText }) => words.every((word) => foldedText.includes(word)))
    .map(({ item }) => item);
}
