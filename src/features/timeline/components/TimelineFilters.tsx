import SearchIcon from "lucide-react-native/icons/search";
import SearchXIcon from "lucide-react-native/icons/search-x";
import { type ReactNode, useMemo } from "react";
import { Button } from "shared/components/Button";
import { Chip, ChipScroller } from "shared/components/Chip";
import { EmptyState } from "shared/components/EmptyState";
import { SearchField } from "shared/components/SearchField";
import { Column, Row } from "shared/components/Stack";
import { DISPLAYED_KINDS, KIND_DISPLAYS } from "../entry-kinds";
import type { Timeline } from "../hooks/use-timeline";
import { EMPTY_TIMELINE_FILTER } from "../timeline-rows";

export function TimelineFilters({ timeline }: { timeline: Timeline }): ReactNode {
  const { items, rows, filter, setFilter, isSearching, setIsSearching } = timeline;
  const presentKinds = useMemo(() => new Set(items.map((item) => item.entryKind)), [items]);
  if (items.length === 1 && rows.length > 0 && !isSearching) return null;

  function closeSearch(): void {
    setIsSearching(false);
    setFilter({ ...filter, query: "" });
  }

  const kinds = DISPLAYED_KINDS.filter((kind) => presentKinds.has(kind) || kind === filter.kind);
  return (
    <>
      {isSearching && (
        <Row gutter gap="md">
          <Column fill>
            <SearchField
              autoFocus={filter.query === ""}
              label="Search this timeline"
              placeholder="Summary or place"
              value={filter.query}
              onChangeText={(query) => setFilter({ ...filter, query })}
            />
          </Column>
          <Button variant="link" label="Cancel" onPress={closeSearch} />
        </Row>
      )}
      <ChipScroller>
        {!isSearching && (
          <Chip icon={SearchIcon} label="Search" onPress={() => setIsSearching(true)} />
        )}
        {[null, ...kinds].map((kind) => (
          <Chip
            key={kind ?? "all"}
            label={kind ? KIND_DISPLAYS[kind].plural : "All"}
            isSelected={filter.kind === kind}
            onPress={() => setFilter({ ...filter, kind })}
          />
        ))}
      </ChipScroller>
      {rows.length === 0 && (
        <EmptyState icon={SearchXIcon} title="Nothing matches" message="Try another word or kind.">
          <Button
            variant="secondary"
            label="Show everything"
            onPress={() => setFilter(EMPTY_TIMELINE_FILTER)}
          />
        </EmptyState>
      )}
    </>
  );
}
