// A day number counts calendar days since 1970 in the device's zone. These functions avoid luxon,
// which is too slow to call per record without a JIT.

const MINUTE_MS = 60 * 1000;
const DAY_MS = 24 * 60 * MINUTE_MS;

/** `time` is an ISO instant or epoch milliseconds. */
export function getDayNumber(time: string | number): number {
  const date = new Date(time);
  return Math.floor((date.getTime() - date.getTimezoneOffset() * MINUTE_MS) / DAY_MS);
}

/** Returns `year * 12 + monthIndex` for the month that contains `dayNumber`. */
export function getMonthNumber(dayNumber: number): number {
  const date = new Date(dayNumber * DAY_MS);
  return date.getUTCFullYear() * 12 + date.getUTCMonth();
}

export function getFirstDayOfMonth(monthNumber: number): number {
  return Date.UTC(Math.floor(monthNumber / 12), monthNumber % 12) / DAY_MS;
}
