import type { Goal } from "@kithline/domain/goals/goal";
import type { DateTime } from "luxon";
import { countDaysSince, formatDay } from "shared/utils/dates";

const NO_BREAK_SPACE = "\u00A0";

/** Returns `undefined` for a goal that is paused or due today, because its badge says so. */
export function formatNextDate({ active, dueAt }: Goal, now: DateTime): string | undefined {
  const lateDayCount = countDaysSince(dueAt, now);
  if (!active || lateDayCount === 0) return undefined;
  const text = `${lateDayCount > 0 ? "Due" : "Next"}: ${formatDay(dueAt, now)}`;
  return text.replaceAll(" ", NO_BREAK_SPACE);
}
