import type { Contact } from "@kithline/domain/contacts/contact";
import { foldText } from "@kithline/domain/text";
import { isConversationKind, type TimelineEntry } from "@kithline/domain/timeline/entry";
import {
  buildConnectionItem,
  buildEntryItem,
  compareItems,
  type ItemKind,
  parseSearchTerms,
  type TimelineItem,
} from "@kithline/domain/timeline/item";
import { isMeetingOrigin } from "@kithline/domain/timeline/origin";
import { getDayNumber } from "shared/utils/day-numbers";

const MIN_GAP_DAYS = 90;
const MIN_DAYS_FOR_INTERVAL = 3;

export type TimelineListRow = { key: string } & (
  | { type: "heading"; year: number }
  | { type: "gap"; dayCount: number }
  | { type: "item"; item: TimelineItem; hasConnector: boolean }
);

export interface TimelineFilter {
  kind: ItemKind | null;
  query: string;
}

export const EMPTY_TIMELINE_FILTER: TimelineFilter = { kind: null, query: "" };

/** Lists one contact's origin and entries, newest first. */
export function listTimelineItems(
  contact: Contact,
  entries: readonly TimelineEntry[],
): TimelineItem[] {
  const originEntry = entries.find((entry) => entry.id === contact.originEntryId);
  const entryItems = entries
    .filter((entry) => entry !== originEntry)
    .map((entry) => buildEntryItem(contact, entry));
  return [...entryItems, buildConnectionItem(contact, originEntry)].sort(compareItems);
}

function isConversation({ kind, entryKind, contact }: TimelineItem): boolean {
  if (kind === "connection" && isMeetingOrigin(contact)) return true;
  return entryKind !== null && isConversationKind(entryKind);
}

export function buildTimelineRows(
  items: readonly TimelineItem[],
  { kind, query }: TimelineFilter,
  currentDayNumber: number,
): TimelineListRow[] {
  const terms = parseSearchTerms(query);
  // A filter hides conversations, so the gaps between the remaining rows would be false.
  const hasGapRows = kind === null && terms.length === 0;
  const rows: TimelineListRow[] = [];
  let headingYear: number | undefined;
  let newerDayNumber = currentDayNumber;

  for (const item of items) {
    if (kind && item.entryKind !== kind) continue;
    if (!terms.every((term) => foldText(`${item.summary} ${item.place ?? ""}`).includes(term)))
      continue;

    const year = new Date(item.at).getFullYear();
    const previousRow = rows.at(-1);
    if (year !== headingYear) rows.push({ type: "heading", key: `year/${year}`, year });
    else if (previousRow?.type === "item") previousRow.hasConnector = true;
    headingYear = year;

    if (hasGapRows && isConversation(item)) {
      const dayNumber = getDayNumber(item.at);
      const dayCount = newerDayNumber - dayNumber;
      if (dayCount >= MIN_GAP_DAYS) rows.push({ type: "gap", key: `gap/${item.id}`, dayCount });
      newerDayNumber = dayNumber;
    }
    rows.push({ type: "item", key: item.id, item, hasConnector: false });
  }
  return rows;
}

interface ConversationSummary {
  lastSpokeAt: string | null;
  /** The mean number of days between days with a conversation. `null` when there are too few. */
  intervalDays: number | null;
}

/** `items` must be newest first. */
export function summarizeConversations(items: readonly TimelineItem[]): ConversationSummary {
  const conversations = items.filter(isConversation);
  const dayNumbers = [...new Set(conversations.map((item) => getDayNumber(item.at)))];
  const spanDays = (dayNumbers[0] ?? 0) - (dayNumbers.at(-1) ?? 0);
  return {
    lastSpokeAt: conversations[0]?.at ?? null,
    intervalDays:
      dayNumbers.length < MIN_DAYS_FOR_INTERVAL
        ? null
        : Math.round(spanDays / (dayNumbers.length - 1)),
  };
}
