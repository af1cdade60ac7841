import { foldText } from "../text";

export type DateOrder = "day-first" | "month-first";

// The start of each month's name in English, German, French, Spanish, Portuguese and Italian.
const MONTH_PATTERNS = [
  /^(jan|ene|gen)/,
  /^fe[bv]/,
  /^(mar|mrz)/,
  /^a[pvb]r/,
  /^ma[yig]/,
  /^(jun|juin|giu)/,
  /^(jul|juil|lug)/,
  /^(aug|aou|ago)/,
  /^se[pt]/,
  /^o[cktu]t/,
  /^nov/,
  /^(de[cz]|dic)/,
];

const ZONED_INSTANT = /^(\d{4}-\d\d-\d\d)[t ](\d\d:\d\d(?::[\d.]+)?) ?(z|utc|gmt|[+-]\d\d:\d\d)$/;
const TIME_OF_DAY = /(?:t|\b)(\d{1,2}):(\d\d)(?::[\d.]+)?(?:\s*([ap])\.?m\.?)?/;
const MAX_DATE_LENGTH = 60;
const DAY_MS = 24 * 60 * 60 * 1000;
// A date without a time is stored at noon, so that it keeps its day in nearby time zones.
const DEFAULT_HOUR = 12;

type DateParts = [year: number, month: number, day: number];

function expandYear(digits: string): number {
  if (digits.length !== 2) return Number(digits);
  const year = 2000 + Number(digits);
  return year > new Date().getFullYear() ? year - 100 : year;
}

/** Reads yyyymmdd, or a spreadsheet's serial number, which counts days from 30 December 1899. */
function splitSingleNumber(digits: string): DateParts | null {
  if (digits.length === 8) {
    return [Number(digits.slice(0, 4)), Number(digits.slice(4, 6)), Number(digits.slice(6))];
  }
  if (digits.length !== 5) return null;
  const date = new Date(1899, 11, 30 + Number(digits), DEFAULT_HOUR);
  return [date.getFullYear(), date.getMonth() + 1, date.getDate()];
}

function splitDate(text: string, order: DateOrder): DateParts | null {
  if (/^\d+(\.\d+)?$/.test(text)) return splitSingleNumber(text.replace(/\..*/, ""));
  const numbers = text.match(/\d+/g) ?? [];
  const [first = "", second = "", third = ""] = numbers;

  if (numbers.length === 2) {
    const words = text.match(/[a-z]{3,}/g) ?? [];
    const months = words.map((word) => MONTH_PATTERNS.findIndex((name) => name.test(word)) + 1);
    // The last one, because a weekday such as "martes" can start like a month.
    const month = months.filter(Boolean).at(-1);
    if (!month) return null;
    if (first.length === 4) return [Number(first), month, Number(second)];
    return [expandYear(second), month, Number(first)];
  }

  if (numbers.length !== 3) return null;
  if (first.length === 4) return [Number(first), Number(second), Number(third)];
  const isDayFirst = Number(first) > 12 || (Number(second) <= 12 && order === "day-first");
  const [day, month] = isDayFirst ? [first, second] : [second, first];
  return [expandYear(third), Number(month), Number(day)];
}

/**
 * Returns the instant of a past date as people type it, in the device's time zone, or `null`.
 * `order` matters only when both readings are possible.
 */
export function parseDateText(dateText: string, order: DateOrder): string | null {
  const date = dateText.length <= MAX_DATE_LENGTH ? parseDate(foldText(dateText), order) : null;
  const isPlausible = date && date.getFullYear() >= 1900 && date.getTime() < Date.now() + DAY_MS;
  return isPlausible ? date.toISOString() : null;
}

function parseDate(text: string, order: DateOrder): Date | null {
  const [, isoDate, isoTime, zone] = ZONED_INSTANT.exec(text) ?? [];
  if (zone) return new Date(`${isoDate}T${isoTime}${/\d/.test(zone) ? zone : "Z"}`);

  const [timeText = "", hourText, minuteText = "0", meridiem] = TIME_OF_DAY.exec(text) ?? [];
  const parts = splitDate(text.replace(timeText, " ").trim(), order);
  if (!parts) return null;
  const [year, month, day] = parts;
  const clockHour = Number(hourText ?? DEFAULT_HOUR);
  const hour = meridiem ? (clockHour % 12) + (meridiem === "p" ? 12 : 0) : clockHour;
  const date = new Date(year, month - 1, day, hour, Number(minuteText));
  const isExactDate =
    date.getFullYear() === year && date.getMonth() === month - 1 && date.getDate() === day;
  return isExactDate ? date : null;
}

const NUMERIC_DAY_AND_MONTH = /^\D{0,12}(\d{1,2})[./ -]{1,3}(\d{1,2})[./ -]{1,3}\d/;

/** A column's dates settle their own order when some of them can be read only one way. */
export function detectDateOrder(
  dateTexts: readonly string[],
): { order: DateOrder } | { ambiguousDate: string } {
  const provenOrders = new Set<DateOrder>();
  let ambiguousDate: string | undefined;
  for (const text of dateTexts) {
    const [, first = 0, second = 0] = NUMERIC_DAY_AND_MONTH.exec(text)?.map(Number) ?? [];
    if (first > 12) provenOrders.add("day-first");
    else if (second > 12) provenOrders.add("month-first");
    else if (first !== second) ambiguousDate ??= text;
  }
  if (ambiguousDate && provenOrders.size !== 1) return { ambiguousDate };
  return { order: provenOrders.has("month-first") ? "month-first" : "day-first" };
}
