import { foldText } from "@kithline/domain/text";
import { isInteractionKind } from "@kithline/domain/timeline/entry";
import { getFirstDayOfMonth, getMonthNumber } from "shared/utils/day-numbers";
import type { HistoryIndex } from "./history-index";
import { scanHistory } from "./history-scan";

export const CHART_MONTH_COUNT = 12;

interface HistoryTotals {
  firstMonth: number;
  /** New connections per month, starting at `firstMonth`. */
  connectionCounts: number[];
  interactionCount: number;
  placeCount: number;
  hasEarlierItems: boolean;
}

/** Totals the `CHART_MONTH_COUNT` months that end with the month number `lastMonth`. */
export async function computeHistoryTotals(
  index: HistoryIndex,
  lastMonth: number,
  signal?: AbortSignal,
): Promise<HistoryTotals> {
  const firstMonth = lastMonth - CHART_MONTH_COUNT + 1;
  const minDay = getFirstDayOfMonth(firstMonth);
  const connectionCounts = new Array<number>(CHART_MONTH_COUNT).fill(0);
  const places = new Set<string>();
  let interactionCount = 0;
  let hasEarlierItems = false;

  await scanHistory(index, {
    signal,
    maxDay: getFirstDayOfMonth(lastMonth + 1) - 1,
    onItem({ kind, place }, dayNumber) {
      hasEarlierItems = dayNumber < minDay;
      if (hasEarlierItems) return;
      if (place) places.add(place);
      if (kind === "connection") {
        const monthIndex = getMonthNumber(dayNumber) - firstMonth;
        connectionCounts[monthIndex] = (connectionCounts[monthIndex] ?? 0) + 1;
      } else if (isInteractionKind(kind)) {
        interactionCount += 1;
      }
    },
    onDayEnd: () => (hasEarlierItems ? "stop" : "continue"),
  });
  const placeCount = new Set([...places].map(foldText)).size;
  return { firstMonth, connectionCounts, interactionCount, placeCount, hasEarlierItems };
}
