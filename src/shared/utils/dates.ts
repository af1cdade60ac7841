import { DateTime } from "luxon";
import { getDayNumber } from "./day-numbers";
import { formatCount } from "./format";

// Every function here takes ISO instants and works in the device's zone and locale.

/** Much faster than `DateTime.fromISO`, which matters in list rows without a JIT. */
export function parseInstant(instant: string): DateTime {
  return DateTime.fromMillis(Date.parse(instant));
}

export function formatInstant(dateTime: DateTime): string {
  return dateTime.toJSDate().toISOString();
}

export function formatDate(instant: string): string {
  return parseInstant(instant).toLocaleString(DateTime.DATE_MED);
}

export function formatTime(instant: string): string {
  return parseInstant(instant).toLocaleString(DateTime.TIME_SIMPLE);
}

export function formatDateAndTime(instant: string): string {
  return `${formatDate(instant)}, ${formatTime(instant)}`;
}

export function formatDayAndMonth(instant: string): string {
  return parseInstant(instant).toLocaleString({ day: "numeric", month: "short" });
}

/** Counts calendar days from `instant` to `now`. It is negative for a future day. */
export function countDaysSince(instant: string, now: DateTime): number {
  return getDayNumber(now.toMillis()) - getDayNumber(instant);
}

const DAY_NAMES_BY_AGE = new Map([
  [-1, "Tomorrow"],
  [0, "Today"],
  [1, "Yesterday"],
]);

function formatNamedDay(
  instant: string,
  now: DateTime,
  format: Intl.DateTimeFormatOptions,
): string {
  const dateTime = parseInstant(instant);
  return (
    DAY_NAMES_BY_AGE.get(countDaysSince(instant, now)) ??
    dateTime.toLocaleString(dateTime.year === now.year ? format : { ...format, year: "numeric" })
  );
}

/** Formats as "Today", "Yesterday", "Tomorrow", "14 Mar" or "14 Mar 2025". */
export function formatDay(instant: string, now: DateTime): string {
  return formatNamedDay(instant, now, { day: "numeric", month: "short" });
}

/** Like `formatDay`, with other days as "Monday 4 January". */
export function formatDayHeading(instant: string, now: DateTime): string {
  return formatNamedDay(instant, now, { weekday: "long", day: "numeric", month: "long" });
}

const DURATION_UNITS = [
  { name: "year", abbreviation: "y", days: 365, minDays: 365 },
  { name: "month", abbreviation: "mo", days: 30.4, minDays: 61 },
  { name: "week", abbreviation: "w", days: 7, minDays: 14 },
];
const DAY_UNIT = { name: "day", abbreviation: "d", days: 1 };

/** Formats a number of days in its largest sensible unit, as "5 months" or "5mo". */
export function formatDuration(dayCount: number, length: "long" | "short" = "long"): string {
  const unit = DURATION_UNITS.find(({ minDays }) => dayCount >= minDays) ?? DAY_UNIT;
  const count = Math.floor(dayCount / unit.days);
  return length === "short" ? `${count}${unit.abbreviation}` : formatCount(count, unit.name);
}

/** Formats a past day as "today", "yesterday" or "3 weeks ago". */
export function formatTimeAgo(instant: string, now: DateTime): string {
  const dayCount = Math.max(0, countDaysSince(instant, now));
  return DAY_NAMES_BY_AGE.get(dayCount)?.toLowerCase() ?? `${formatDuration(dayCount)} ago`;
}
