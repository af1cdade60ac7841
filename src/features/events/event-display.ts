import type { EventRecord, EventSummary } from "@kithline/domain/events/event";
import { isActiveTicket, type Ticket } from "@kithline/domain/events/ticket";
import type { DateTime } from "luxon";
import type { Tone } from "core/theme/theme";
import {
  countDaysSince,
  formatDay,
  formatDuration,
  formatInstant,
  formatTime,
  parseInstant,
} from "shared/utils/dates";
import { formatCount } from "shared/utils/format";

export const TICKET_BADGES: Record<Ticket["status"], { label: string; tone: Tone }> = {
  issued: { label: "Issued", tone: "accent" },
  checked_in: { label: "Checked in", tone: "blue" },
  void: { label: "Void", tone: "red" },
};

const EMAIL_STATUS_LABELS = {
  queued: "Sending the email",
  sent: "Link emailed",
  failed: "Email not sent. Share the link",
};

export function formatWeekdayAndTime(instant: string, now: DateTime): string {
  const dateTime = parseInstant(instant);
  const year = dateTime.year === now.year ? undefined : "numeric";
  const day = dateTime.toLocaleString({ weekday: "short", day: "numeric", month: "short", year });
  return `${day}, ${formatTime(instant)}`;
}

/** Formats as "Thu 21 Jan, 18:30–22:00", naming the end's day only when it differs. */
export function formatPeriod({ startAt, endAt }: EventSummary, now: DateTime): string {
  const start = formatWeekdayAndTime(startAt, now);
  return parseInstant(startAt).hasSame(parseInstant(endAt), "day")
    ? `${start}–${formatTime(endAt)}`
    : `${start} – ${formatWeekdayAndTime(endAt, now)}`;
}

/** Formats as "On now", "Today", "Tomorrow" or "In 3 weeks", for an event that has not ended. */
export function formatCountdown(startAt: string, now: DateTime): string {
  if (startAt <= formatInstant(now)) return "On now";
  const dayCount = -countDaysSince(startAt, now);
  return dayCount > 1 ? `In ${formatDuration(dayCount)}` : formatDay(startAt, now);
}

/** Tells the organizer how a ticket reaches its guest. */
export function describeDelivery(ticket: Ticket): string {
  if (!isActiveTicket(ticket)) return "No longer valid";
  if (ticket.holderUserId) return "Has it in Kithline";
  return ticket.emailStatus ? EMAIL_STATUS_LABELS[ticket.emailStatus] : "Link to share";
}

export function describeTicketCount({ capacity }: EventRecord, activeCount: number): string {
  return capacity === null
    ? `${formatCount(activeCount, "ticket")} issued`
    : `${activeCount.toLocaleString()} of ${formatCount(capacity, "place")} taken`;
}

export function describeAttendeeCount(count: number): string {
  return formatCount(count, "guest shares their card", "guests share their cards");
}
