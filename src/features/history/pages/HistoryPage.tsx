import type { ListRenderItem } from "@shopify/flash-list";
import CalendarIcon from "lucide-react-native/icons/calendar";
import ClockIcon from "lucide-react-native/icons/clock";
import ImportIcon from "lucide-react-native/icons/import";
import ScanLineIcon from "lucide-react-native/icons/scan-line";
import SearchIcon from "lucide-react-native/icons/search";
import SearchXIcon from "lucide-react-native/icons/search-x";
import { type ReactNode, useCallback, useState } from "react";
import { useAppNavigation } from "core/navigation/use-app-navigation";
import { Button } from "shared/components/Button";
import { EmptyState } from "shared/components/EmptyState";
import { SyncStatusBar } from "features/sync";
import { IconButton } from "shared/components/IconButton";
import { Notice } from "shared/components/Notice";
import { Page } from "shared/components/Page";
import { ScrollPage } from "shared/components/ScrollPage";
import { SearchableList } from "shared/components/SearchableList";
import { SkeletonList } from "shared/components/Skeleton";
import { Column } from "shared/components/Stack";
import { useNow } from "shared/hooks/use-now";
import { selectHasActiveContacts } from "store/records/selectors";
import { useAppSelector } from "store/use-store";
import { HistoryChart } from "../components/HistoryChart";
import { HistoryChips } from "../components/HistoryChips";
import { HistoryListItem } from "../components/HistoryListItem";
import { HistorySearchField } from "../components/HistorySearchField";
import { EMPTY_HISTORY_FILTER, type HistoryFilter } from "../history-filter";
import type { HistoryRow } from "../history-rows";
import { formatMonth } from "../history-text";
import { useHistoryIndex } from "../hooks/use-history-index";
import { useHistoryList } from "../hooks/use-history-list";

const NO_ROWS: readonly HistoryRow[] = [];

export function HistoryPage(): ReactNode {
  const { openPage } = useAppNavigation();
  const now = useNow();
  const index = useHistoryIndex();
  const hasContacts = useAppSelector(selectHasActiveContacts);
  const { rows, filter, selectedMonth, updateFilter, selectMonth, toggleGroup, loadMore } =
    useHistoryList(index);
  const [isSearching, setIsSearching] = useState(false);

  const renderRow = useCallback<ListRenderItem<HistoryRow>>(
    ({ item }) => <HistoryListItem row={item} now={now} onToggleGroup={toggleGroup} />,
    [now, toggleGroup],
  );

  function closeSearch(patch: Partial<HistoryFilter>): void {
    setIsSearching(false);
    updateFilter(patch);
  }

  if (index && !hasContacts) {
    return (
      <ScrollPage title="History">
        <EmptyState
          icon={ClockIcon}
          title="No history yet"
          message="Everyone you meet and every conversation you log will be here, day by day."
        >
          <Button
            variant="secondary"
            icon={ImportIcon}
            label="Import contacts"
            onPress={() => openPage("Import")}
          />
          <Button icon={ScanLineIcon} label="Scan" onPress={() => openPage("Scanner")} />
        </EmptyState>
      </ScrollPage>
    );
  }

  const header = (
    <Column gap="sm">
      {!isSearching && (
        <Column gutter>
          <HistoryChart index={index} selectedMonth={selectedMonth} onSelectMonth={selectMonth} />
        </Column>
      )}
      <HistoryChips filter={filter} onChange={updateFilter} />
      {selectedMonth !== null && (
        <Column gutter>
          <Notice
            tone="accent"
            icon={CalendarIcon}
            message={`${formatMonth(selectedMonth)} and earlier`}
            action={{ label: "Back to today", onPress: () => selectMonth(null) }}
          />
        </Column>
      )}
      {!rows && <SkeletonList rowCount={3} />}
      {rows?.length === 0 && (
        <EmptyState
          icon={SearchXIcon}
          title="Nothing matches"
          message="Try other words or dates, or fewer filters."
        >
          <Button
            variant="secondary"
            label="Show everything"
            onPress={() => closeSearch(EMPTY_HISTORY_FILTER)}
          />
        </EmptyState>
      )}
    </Column>
  );

  return (
    <Page
      title={isSearching ? <HistorySearchField onChange={updateFilter} /> : "History"}
      right={
        isSearching ? (
          <Button variant="link" label="Cancel" onPress={() => closeSearch({ query: "" })} />
        ) : (
          <IconButton icon={SearchIcon} label="Search" onPress={() => setIsSearching(true)} />
        )
      }
    >
      <SearchableList
        data={rows ?? NO_ROWS}
        searchText={filter.query}
        keyExtractor={(row) => row.key}
        getItemType={(row) => row.type}
        renderItem={renderRow}
        ListHeaderComponent={header}
        onEndReached={loadMore}
        onEndReachedThreshold={3}
      />
      <SyncStatusBar />
    </Page>
  );
}
