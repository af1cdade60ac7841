import type { Contact } from "@kithline/domain/contacts/contact";
import { getOrInsert } from "@kithline/domain/objects";
import { foldText } from "@kithline/domain/text";
import { compareItems, type TimelineItem } from "@kithline/domain/timeline/item";
import { isMeetingOrigin } from "@kithline/domain/timeline/origin";
import { getDayNumber } from "shared/utils/day-numbers";
import { createItemPredicate, type HistoryFilter } from "./history-filter";
import type { HistoryIndex } from "./history-index";
import { scanHistory } from "./history-scan";

/** Items of one day that fold into one row. */
export interface ItemGroup {
  key: string;
  newestItem: TimelineItem;
  items: TimelineItem[];
  contacts: Set<Contact>;
}

export type HistoryRow = { key: string } & (
  | { type: "heading"; at: string }
  | { type: "item"; item: TimelineItem; hasConnector: boolean }
  | { type: "group"; group: ItemGroup; isExpanded: boolean; hasConnector: boolean }
  | { type: "groupItem"; item: TimelineItem }
  | { type: "placeLink"; place: string }
);

interface HistoryQuery {
  filter: HistoryFilter;
  /** The newest day to list. */
  maxDay?: number;
  expandedKeys?: readonly string[];
  rowLimit: number;
}

export interface HistoryRows {
  /** The filter that `rows` match. */
  filter: HistoryFilter;
  rows: HistoryRow[];
  hasMore: boolean;
}

/** Whether the item is a first meeting or a rescan, which read "Met" when folded. */
export function isEncounter({ kind, contact }: TimelineItem): boolean {
  return kind === "scan" || (kind === "connection" && isMeetingOrigin(contact));
}

function getGroupKey(item: TimelineItem): string {
  const { id, kind, at, summary, place, contact } = item;
  if (isEncounter(item)) return place ? `place/${foldText(place)}` : id;
  // Entries that were logged for several people at once are identical but for the contact.
  if (kind !== "connection") return `${kind}/${at}/${place}/${summary}`;
  if (contact.source === "event") return `event/${foldText(place ?? "")}`;
  return contact.source === "import" ? "import" : id;
}

function buildGroupRows(group: ItemGroup, isExpanded: boolean, isLast: boolean): HistoryRow[] {
  const { key, items, contacts, newestItem } = group;
  if (contacts.size === 1) {
    return items.sort(compareItems).map((item, index) => ({
      type: "item",
      key: item.id,
      item,
      hasConnector: !isLast || index < items.length - 1,
    }));
  }
  const rows: HistoryRow[] = [
    { type: "group", key, group, isExpanded, hasConnector: isExpanded || !isLast },
  ];
  if (!isExpanded) return rows;

  const { place, kind, contact } = newestItem;
  const isImport = kind === "connection" && contact.source === "import";
  if (place && !isImport) rows.push({ type: "placeLink", key: `${key}/link`, place });
  for (const item of items.sort(compareItems)) rows.push({ type: "groupItem", key: item.id, item });
  return rows;
}

/** Builds the first `rowLimit` rows, so the cost follows what is on screen. */
export async function buildHistoryRows(
  index: HistoryIndex,
  { filter, maxDay = Infinity, expandedKeys = [], rowLimit }: HistoryQuery,
  signal?: AbortSignal,
): Promise<HistoryRows> {
  const { dateRange } = filter;
  const isMatch = createItemPredicate(filter);
  // Folding would hide the name or summary that a search matched.
  const isFolding = filter.query.trim() === "";
  const groupsByKey = new Map<string, ItemGroup>();
  const rows: HistoryRow[] = [];

  await scanHistory(index, {
    signal,
    minDay: dateRange ? getDayNumber(dateRange.from) : undefined,
    maxDay: dateRange ? Math.min(maxDay, getDayNumber(dateRange.to)) : maxDay,
    onItem(item, dayNumber) {
      if (!isMatch(item)) return;
      const key = isFolding ? `${dayNumber}/${getGroupKey(item)}` : item.id;
      const group = getOrInsert(groupsByKey, key, () => ({
        key,
        newestItem: item,
        items: [],
        contacts: new Set<Contact>(),
      }));
      group.items.push(item);
      group.contacts.add(item.contact);
      if (item.at > group.newestItem.at) group.newestItem = item;
    },
    onDayEnd(dayNumber) {
      const groups = [...groupsByKey.values()].sort((first, second) =>
        compareItems(first.newestItem, second.newestItem),
      );
      groupsByKey.clear();
      if (groups[0])
        rows.push({ type: "heading", key: `day/${dayNumber}`, at: groups[0].newestItem.at });
      for (const group of groups) {
        const isExpanded = expandedKeys.includes(group.key);
        for (const row of buildGroupRows(group, isExpanded, group === groups.at(-1)))
          rows.push(row);
        if (rows.length > rowLimit) return "stop";
      }
      return "continue";
    },
  });
  return { filter, rows: rows.slice(0, rowLimit), hasMore: rows.length > rowLimit };
}
