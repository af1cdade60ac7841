import { DateTime } from "luxon";
import type { ReactNode } from "react";
import { BarChart } from "shared/components/BarChart";
import { formatCount } from "shared/utils/format";
import { countArrivalsByPeriod } from "../arrival-periods";

const FORMATS = {
  minutes: DateTime.TIME_SIMPLE,
  days: { day: "numeric", month: "short" },
} as const;

// "AM" and "PM" do not fit under a bar on a small phone.
const CLOCK_DIGITS = /\d+[:.]\d+/;

export function ArrivalsChart({ checkInTimes }: { checkInTimes: readonly string[] }): ReactNode {
  const { periods, unit } = countArrivalsByPeriod(checkInTimes);
  const bars = periods.map(({ start, arrivalCount }) => {
    const startText = start.toLocaleString(FORMATS[unit]);
    return {
      label: CLOCK_DIGITS.exec(startText)?.[0] ?? startText,
      description: `From ${startText}: ${formatCount(arrivalCount, "arrival")}`,
      value: arrivalCount,
    };
  });
  return <BarChart bars={bars} />;
}
