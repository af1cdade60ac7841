import { DateTime } from "luxon";

const MINUTE_MS = 60_000;
const PERIOD_MINUTES = [5, 10, 15, 30, 60, 120, 180, 360];
const PERIOD_COUNT = 6;

interface ArrivalPeriod {
  start: DateTime;
  arrivalCount: number;
}

interface ArrivalPeriods {
  periods: ArrivalPeriod[];
  unit: "minutes" | "days";
}

/** The shortest round periods, aligned to the local clock, that cover `first` to `last`. */
function buildEmptyPeriods(first: DateTime, last: DateTime): ArrivalPeriods {
  const buildPeriods = (
    start: DateTime,
    unit: ArrivalPeriods["unit"],
    length: number,
  ): ArrivalPeriods => ({
    unit,
    periods: Array.from({ length: PERIOD_COUNT }, (_unused, index) => ({
      start: start.plus({ [unit]: length * index }),
      arrivalCount: 0,
    })),
  });

  const minuteOfDay = first.hour * 60 + first.minute;
  for (const minutes of PERIOD_MINUTES) {
    const start = first.startOf("minute").minus({ minutes: minuteOfDay % minutes });
    const coversAll = last.toMillis() < start.toMillis() + PERIOD_COUNT * minutes * MINUTE_MS;
    if (coversAll) return buildPeriods(start, "minutes", minutes);
  }
  const firstDay = first.startOf("day");
  const dayCount = Math.floor(last.diff(firstDay, "days").days) + 1;
  return buildPeriods(firstDay, "days", Math.ceil(dayCount / PERIOD_COUNT));
}

/** Counts `checkInTimes`, which must not be empty, in six consecutive periods. */
export function countArrivalsByPeriod(checkInTimes: readonly string[]): ArrivalPeriods {
  const times = checkInTimes.map(Date.parse);
  const { periods, unit } = buildEmptyPeriods(
    DateTime.fromMillis(Math.min(...times)),
    DateTime.fromMillis(Math.max(...times)),
  );
  periods.forEach((period, index) => {
    const startTime = period.start.toMillis();
    const endTime = periods[index + 1]?.start.toMillis() ?? Infinity;
    period.arrivalCount = times.filter((time) => time >= startTime && time < endTime).length;
  });
  return { periods, unit };
}
