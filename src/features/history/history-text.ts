import { joinNonEmpty } from "@kithline/domain/text";
import type { TimelineItem } from "@kithline/domain/timeline/item";
import { DateTime } from "luxon";
import { formatSourcePhrase, KIND_DISPLAYS } from "features/timeline";
import { isEncounter, type ItemGroup } from "./history-rows";

/** `subject` is a name, or a count such as "3 people". */
export function formatItemTitle(item: TimelineItem, subject = item.contact.name): string {
  if (item.kind === "connection") {
    return isEncounter(item)
      ? `Met ${subject}`
      : `Added ${subject} ${formatSourcePhrase(item.contact)}`;
  }
  const { label, preposition = "with" } = KIND_DISPLAYS[item.kind];
  return `${label} ${preposition} ${subject}`;
}

export function formatGroupTitle({ newestItem, contacts }: ItemGroup): string {
  const subject = `${contacts.size.toLocaleString()} people`;
  return isEncounter(newestItem)
    ? `Met ${subject} at ${newestItem.place}`
    : formatItemTitle(newestItem, subject);
}

export function formatItemDetail({ kind, place, summary, contact }: TimelineItem): string {
  const isPlaceInTitle = kind === "connection" && contact.source === "event";
  return joinNonEmpty([!isPlaceInTitle && place, summary], " · ");
}

export function formatMonth(
  monthNumber: number,
  format: Intl.DateTimeFormatOptions = { month: "long", year: "numeric" },
): string {
  return DateTime.local(Math.floor(monthNumber / 12), (monthNumber % 12) + 1).toLocaleString(
    format,
  );
}
