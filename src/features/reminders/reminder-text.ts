import type { Contact } from "@kithline/domain/contacts/contact";
import { getLastSpokeAt } from "@kithline/domain/timeline/origin";
import type { DateTime } from "luxon";
import { formatDay, formatTime, formatTimeAgo } from "shared/utils/dates";

/** Formats an instant or epoch milliseconds as "Tomorrow at 09:00". */
export function formatDayAndTime(time: string | number, now: DateTime): string {
  const instant = new Date(time).toISOString();
  return `${formatDay(instant, now)} at ${formatTime(instant)}`;
}

export function formatLastSpoke(contact: Contact, now: DateTime): string {
  const lastSpokeAt = getLastSpokeAt(contact);
  return lastSpokeAt ? `Last spoke ${formatTimeAgo(lastSpokeAt, now)}` : "No conversation yet";
}
