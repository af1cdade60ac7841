import { useCallback, useMemo, useState } from "react";
import { useDebouncedValue } from "shared/hooks/use-debounced-value";
import { getFirstDayOfMonth } from "shared/utils/day-numbers";
import { EMPTY_HISTORY_FILTER, type HistoryFilter } from "../history-filter";
import type { HistoryIndex } from "../history-index";
import { buildHistoryRows, type HistoryRow } from "../history-rows";
import { useHistoryQuery } from "./use-history-index";

const PAGE_ROW_COUNT = 200;
// The previous filter's rows stay up this long, so that a quick query does not flash a skeleton.
const MAX_STALE_ROWS_MS = 250;

interface HistoryList {
  /** `undefined` while loading, and while a slow search or filter runs. */
  rows: readonly HistoryRow[] | undefined;
  filter: HistoryFilter;
  /** The month number that the list starts from. `null` starts it from today. */
  selectedMonth: number | null;
  updateFilter: (patch: Partial<HistoryFilter>) => void;
  selectMonth: (monthNumber: number | null) => void;
  toggleGroup: (key: string) => void;
  loadMore: () => void;
}

export function useHistoryList(index: HistoryIndex | undefined): HistoryList {
  const [filter, setFilter] = useState(EMPTY_HISTORY_FILTER);
  const [selectedMonth, setSelectedMonth] = useState<number | null>(null);
  const [expandedKeys, setExpandedKeys] = useState<readonly string[]>([]);
  const [rowLimit, setRowLimit] = useState(PAGE_ROW_COUNT);
  const query = useMemo(() => {
    const maxDay = selectedMonth === null ? undefined : getFirstDayOfMonth(selectedMonth + 1) - 1;
    return { filter, maxDay, expandedKeys, rowLimit };
  }, [expandedKeys, filter, rowLimit, selectedMonth]);
  const result = useHistoryQuery(index, buildHistoryRows, query);
  const isStale = result?.filter !== filter;
  const isSlow = useDebouncedValue(isStale, MAX_STALE_ROWS_MS) && isStale;

  const updateFilter = useCallback((patch: Partial<HistoryFilter>) => {
    setFilter((current) => ({ ...current, ...patch }));
    setRowLimit(PAGE_ROW_COUNT);
    // A search or a date range must not be cut short by an earlier jump.
    if (patch.query !== undefined || patch.dateRange) setSelectedMonth(null);
  }, []);
  const toggleGroup = useCallback(
    (key: string) =>
      setExpandedKeys((keys) =>
        keys.includes(key) ? keys.filter((otherKey) => otherKey !== key) : [...keys, key],
      ),
    [],
  );

  return {
    rows: isSlow ? undefined : result?.rows,
    filter,
    selectedMonth,
    updateFilter,
    selectMonth(monthNumber) {
      setSelectedMonth(monthNumber);
      setFilter((current) => ({ ...current, dateRange: null }));
      setRowLimit(PAGE_ROW_COUNT);
    },
    toggleGroup,
    loadMore() {
      if (result?.hasMore) setRowLimit(result.rows.length + PAGE_ROW_COUNT);
    },
  };
}
