import ChevronLeftIcon from "lucide-react-native/icons/chevron-left";
import ChevronRightIcon from "lucide-react-native/icons/chevron-right";
import { type ReactNode, useState } from "react";
import { StyleSheet } from "react-native";
import { spacing } from "core/theme/theme";
import { BarChart } from "shared/components/BarChart";
import { IconButton } from "shared/components/IconButton";
import { Panel } from "shared/components/Panel";
import { Skeleton } from "shared/components/Skeleton";
import { Column, Row } from "shared/components/Stack";
import { StatRow } from "shared/components/StatRow";
import { Text } from "shared/components/Text";
import { useNow } from "shared/hooks/use-now";
import { getDayNumber, getMonthNumber } from "shared/utils/day-numbers";
import { formatCount } from "shared/utils/format";
import type { HistoryIndex } from "../history-index";
import { formatMonth } from "../history-text";
import { CHART_MONTH_COUNT, computeHistoryTotals } from "../history-totals";
import { useHistoryQuery } from "../hooks/use-history-index";

const PANEL_HEIGHT = 218;

interface HistoryChartProps {
  index: HistoryIndex | undefined;
  selectedMonth: number | null;
  onSelectMonth: (monthNumber: number | null) => void;
}

function buildStat(count: number, noun: string): { value: string; label: string } {
  return { value: count.toLocaleString(), label: count === 1 ? noun : `${noun}s` };
}

export function HistoryChart({
  index,
  selectedMonth,
  onSelectMonth,
}: HistoryChartProps): ReactNode {
  const currentMonth = getMonthNumber(getDayNumber(useNow().toMillis()));
  const [pageIndex, setPageIndex] = useState(0);
  const totals = useHistoryQuery(
    index,
    computeHistoryTotals,
    currentMonth - pageIndex * CHART_MONTH_COUNT,
  );
  if (!totals) return <Skeleton height={PANEL_HEIGHT} />;

  const { firstMonth, connectionCounts } = totals;
  const connectionCount = connectionCounts.reduce((sum, count) => sum + count, 0);
  const bars = connectionCounts.map((value, offset) => ({
    value,
    label: formatMonth(firstMonth + offset, { month: "narrow" }),
    description: `${formatMonth(firstMonth + offset)}, ${formatCount(value, "new connection")}`,
  }));
  const period = [firstMonth, firstMonth + CHART_MONTH_COUNT - 1]
    .map((month) => formatMonth(month, { month: "short", year: "numeric" }))
    .join(" – ");

  return (
    <Panel isPadded={false}>
      <Column gap="xs" style={styles.content}>
        <StatRow
          stats={[
            buildStat(connectionCount, "new connection"),
            buildStat(totals.interactionCount, "interaction"),
            buildStat(totals.placeCount, "place"),
          ]}
        />
        <BarChart
          bars={bars}
          selectedIndex={(selectedMonth ?? currentMonth) - firstMonth}
          onSelect={(offset) =>
            onSelectMonth(firstMonth + offset === currentMonth ? null : firstMonth + offset)
          }
        />
      </Column>
      <Row justify="space-between">
        <IconButton
          variant="plain"
          icon={ChevronLeftIcon}
          label="Previous year"
          disabled={!totals.hasEarlierItems}
          onPress={() => setPageIndex(pageIndex + 1)}
        />
        <Text variant="small" weight="medium" color="secondary" align="center">
          {period}
        </Text>
        <IconButton
          variant="plain"
          icon={ChevronRightIcon}
          label="Next year"
          disabled={pageIndex === 0}
          onPress={() => setPageIndex(pageIndex - 1)}
        />
      </Row>
    </Panel>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.md, paddingTop: spacing.md },
});
