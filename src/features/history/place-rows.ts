import type { Contact } from "@kithline/domain/contacts/contact";
import { deduplicateBy } from "@kithline/domain/objects";
import { foldText } from "@kithline/domain/text";
import { compareItems, type TimelineItem } from "@kithline/domain/timeline/item";
import type { HistoryIndex } from "./history-index";
import { scanHistory } from "./history-scan";

interface PlaceRows {
  /** A heading carries the newest item of its day. */
  rows: { type: "heading" | "person"; item: TimelineItem }[];
  contacts: Contact[];
  dayCount: number;
}

/** Lists who was at `place` on each day. Case and accents in the name are ignored. */
export async function buildPlaceRows(
  index: HistoryIndex,
  place: string,
  signal?: AbortSignal,
): Promise<PlaceRows> {
  const placeKey = foldText(place);
  const rows: PlaceRows["rows"] = [];
  const contacts = new Set<Contact>();
  let dayItems: TimelineItem[] = [];
  let dayCount = 0;

  await scanHistory(index, {
    signal,
    onItem(item) {
      if (item.place && foldText(item.place) === placeKey) dayItems.push(item);
    },
    onDayEnd() {
      const items = deduplicateBy(dayItems.sort(compareItems), (item) => item.contact.id);
      dayItems = [];
      if (!items[0]) return "continue";
      dayCount += 1;
      rows.push({ type: "heading", item: items[0] });
      for (const item of items) {
        rows.push({ type: "person", item });
        contacts.add(item.contact);
      }
      return "continue";
    },
  });
  return { rows, contacts: [...contacts], dayCount };
}
