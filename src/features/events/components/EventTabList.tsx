import SearchIcon from "lucide-react-native/icons/search";
import { type ReactElement, type ReactNode, useMemo, useState } from "react";
import { StyleSheet } from "react-native";
import { spacing } from "core/theme/theme";
import { EmptyState } from "shared/components/EmptyState";
import { List } from "shared/components/List";
import { SearchField } from "shared/components/SearchField";
import { Column } from "shared/components/Stack";
import { buildSearchRows, searchRows } from "shared/utils/text-search";

const MIN_SEARCHABLE_COUNT = 9;

interface EventTabListProps<Item> {
  header: ReactNode;
  /** Shown under the header, inside the page's gutter. */
  summary: ReactNode;
  items: readonly Item[];
  /** Items are sorted by this text and searched in it. Pass a function that keeps its identity. */
  getSearchText: (item: Item) => string;
  searchLabel: string;
  renderItem: (item: Item) => ReactElement;
  /** Shown under the items, such as an empty state. */
  footer: ReactNode;
}

export function EventTabList<Item extends { id: string }>({
  header,
  summary,
  items,
  getSearchText,
  searchLabel,
  renderItem,
  footer,
}: EventTabListProps<Item>): ReactNode {
  const [searchText, setSearchText] = useState("");
  const rows = useMemo(() => buildSearchRows(items, getSearchText), [getSearchText, items]);
  const matches = useMemo(() => searchRows(rows, searchText), [rows, searchText]);

  // A search takes the whole page, so that the keyboard does not cover its results.
  const isSearching = searchText !== "";
  const listHeader = (
    <Column gap="md" style={styles.header}>
      {!isSearching && header}
      <Column gutter gap="md">
        {!isSearching && summary}
        {(isSearching || items.length >= MIN_SEARCHABLE_COUNT) && (
          <SearchField
            label={searchLabel}
            placeholder={searchLabel}
            value={searchText}
            onChangeText={setSearchText}
          />
        )}
      </Column>
    </Column>
  );
  const noMatches = (
    <EmptyState icon={SearchIcon} title="No matches" message="Try part of their name." />
  );

  return (
    <List
      data={matches}
      keyExtractor={(item) => item.id}
      renderItem={({ item }) => renderItem(item)}
      ListHeaderComponent={listHeader}
      ListEmptyComponent={isSearching ? noMatches : null}
      ListFooterComponent={<>{footer}</>}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
    />
  );
}

const styles = StyleSheet.create({ header: { paddingBottom: spacing.sm } });
