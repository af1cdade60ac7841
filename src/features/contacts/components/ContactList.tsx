import CompassIcon from "lucide-react-native/icons/compass";
import SearchXIcon from "lucide-react-native/icons/search-x";
import { memo, type ReactNode, useMemo } from "react";
import { Keyboard } from "react-native";
import { useDrawer } from "core/drawer/use-drawer";
import { useAppNavigation } from "core/navigation/use-app-navigation";
import { Button } from "shared/components/Button";
import { EmptyState } from "shared/components/EmptyState";
import { SearchableList } from "shared/components/SearchableList";
import { SectionHeading } from "shared/components/SectionHeading";
import { SkeletonList } from "shared/components/Skeleton";
import { useNow } from "shared/hooks/use-now";
import type { ContactOrder } from "store/search/contact-order";
import { buildResultItems, buildSectionItems } from "../contact-sections";
import type { ContactSearch } from "../hooks/use-contact-search";
import { ContactRow } from "./ContactRow";
import { ORDER_LABELS, SortSheet } from "./SortSheet";

interface ContactListProps {
  search: ContactSearch;
  order: ContactOrder;
  filterId: string;
  /** When set, the rows are checkboxes. */
  selectedIds: ReadonlySet<string> | undefined;
  onPressContact: (contactId: string) => void;
  onLongPressContact: (contactId: string) => void;
}

function NoMatches({ searchText }: { searchText: string }): ReactNode {
  const { openPage } = useAppNavigation();
  return (
    <EmptyState
      icon={SearchXIcon}
      title="No matches"
      message="Try a company, a place or a word from your notes, or look among members."
    >
      <Button
        variant="secondary"
        icon={CompassIcon}
        label="Search members"
        onPress={() => openPage("DiscoverMembers", { searchText })}
      />
    </EmptyState>
  );
}

export const ContactList = memo(function ContactList({
  search: { text: searchText, query, matches, typoMatches, isPending },
  order,
  filterId,
  selectedIds,
  onPressContact,
  onLongPressContact,
}: ContactListProps): ReactNode {
  const now = useNow();
  const { openDrawer } = useDrawer();
  const items = useMemo(
    () => (query ? buildResultItems(matches, typoMatches) : buildSectionItems(matches, order, now)),
    [query, matches, typoMatches, order, now],
  );
  const sortAction = { label: ORDER_LABELS[order].short, onPress: () => openDrawer(<SortSheet />) };

  return (
    <SearchableList
      data={items}
      searchText={searchText}
      filterKey={`${filterId}/${order}`}
      extraData={selectedIds}
      keyExtractor={(item) => item.id}
      getItemType={(item) => ("heading" in item ? "heading" : "contact")}
      onScrollBeginDrag={Keyboard.dismiss}
      ListEmptyComponent={
        isPending ? <SkeletonList rowCount={3} /> : <NoMatches searchText={searchText} />
      }
      renderItem={({ item, index }) =>
        "heading" in item ? (
          <SectionHeading
            title={item.heading}
            action={index === 0 && !query ? sortAction : undefined}
          />
        ) : (
          <ContactRow
            contact={item}
            query={typoMatches.find(({ contact }) => contact === item)?.query ?? query}
            now={now}
            isSelected={selectedIds?.has(item.id)}
            onPress={onPressContact}
            onLongPress={onLongPressContact}
          />
        )
      }
    />
  );
});
