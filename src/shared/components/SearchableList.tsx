import type { FlashListProps, FlashListRef } from "@shopify/flash-list";
import { type ReactNode, useEffect, useRef } from "react";
import { useGradualItems } from "shared/hooks/use-gradual-items";
import { List } from "./List";

interface SearchableListProps<Item> extends FlashListProps<Item> {
  data: readonly Item[];
  /** The text that `data` was searched for. */
  searchText: string;
  /** Identifies any other filter or order. */
  filterKey?: string;
}

/** A list that follows a search field. It scrolls to its top when the search or filter changes. */
export function SearchableList<Item>({
  data,
  searchText,
  filterKey,
  onEndReached,
  ...listProps
}: SearchableListProps<Item>): ReactNode {
  const shownItems = useGradualItems(data, searchText);
  const listRef = useRef<FlashListRef<Item>>(null);
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [searchText, filterKey]);

  return (
    <List
      ref={listRef}
      data={shownItems}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      onEndReached={shownItems === data ? onEndReached : undefined}
      {...listProps}
    />
  );
}
