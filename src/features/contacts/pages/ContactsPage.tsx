import { contactCollection } from "@kithline/domain/contacts/contact";
import HistoryIcon from "lucide-react-native/icons/rotate-ccw-clock";
import { type ReactNode, useCallback, useMemo, useState } from "react";
import { useAppNavigation } from "core/navigation/use-app-navigation";
import { layout } from "core/theme/theme";
import { IconButton } from "shared/components/IconButton";
import { SearchField } from "shared/components/SearchField";
import { SkeletonList } from "shared/components/Skeleton";
import { Column, Row } from "shared/components/Stack";
import { usePreference } from "store/preferences/use-preference";
import { useIsLoading } from "store/records/use-records";
import { selectSortedContacts } from "store/search/contact-order";
import { useAppSelector } from "store/use-store";
import {
  ALL_CONTACTS_FILTER,
  ContactFilterChips,
  useContactFilters,
} from "../components/ContactFilterChips";
import { ContactList } from "../components/ContactList";
import { ContactListActions } from "../components/ContactListActions";
import { NoCircleContacts } from "../components/NoCircleContacts";
import { NoContacts } from "../components/NoContacts";
import { SelectAllButton } from "../components/SelectAllButton";
import { SelectionBar } from "../components/SelectionBar";
import { useContactSearch } from "../hooks/use-contact-search";
import { useSelection } from "../hooks/use-selection";
import { CONTACT_ORDER } from "../preferences";

export function ContactsPage(): ReactNode {
  const { openPage } = useAppNavigation();
  const isLoading = useIsLoading(contactCollection);
  const [order] = usePreference(CONTACT_ORDER);
  const allContacts = useAppSelector((state) => selectSortedContacts(state, order));

  const filters = useContactFilters();
  const [filterId, setFilterId] = useState(ALL_CONTACTS_FILTER.id);
  const filter = filters.find(({ id }) => id === filterId) ?? ALL_CONTACTS_FILTER;
  const contacts = useMemo(() => allContacts.filter(filter.includes), [allContacts, filter]);

  const [searchText, setSearchText] = useState("");
  const search = useContactSearch(contacts, searchText);

  const [isSelecting, setIsSelecting] = useState(false);
  const { selectedIds, toggleId, selectIds } = useSelection();
  const openContact = useCallback(
    (contactId: string) => openPage("Contact", { contactId }),
    [openPage],
  );
  const toggleContact = useCallback(
    (contactId: string) => {
      setIsSelecting(true);
      toggleId(contactId);
    },
    [toggleId],
  );

  function endSelection(): void {
    setIsSelecting(false);
    selectIds([]);
  }

  if (allContacts.length === 0) return isLoading ? <SkeletonList /> : <NoContacts />;
  return (
    <Column fill>
      <Column gap="xs">
        <Row gutter gap="sm">
          <Column fill>
            <SearchField
              label="Search contacts"
              placeholder="Name, place or note"
              value={searchText}
              onChangeText={setSearchText}
            />
          </Column>
          <IconButton
            icon={HistoryIcon}
            label="History"
            size={layout.controlHeight}
            onPress={() => openPage("History")}
          />
        </Row>
        <Row>
          <Column fill>
            <ContactFilterChips
              filters={filters}
              selectedId={filter.id}
              contactCount={contacts.length}
              onSelect={setFilterId}
            />
          </Column>
          {isSelecting ? (
            <SelectAllButton
              contacts={search.matches}
              selectedIds={selectedIds}
              onChange={selectIds}
            />
          ) : (
            <ContactListActions onSelect={() => setIsSelecting(true)} />
          )}
        </Row>
      </Column>
      {contacts.length === 0 ? (
        <NoCircleContacts circleId={filter.id} />
      ) : (
        <ContactList
          search={search}
          order={order}
          filterId={filter.id}
          selectedIds={isSelecting ? selectedIds : undefined}
          onPressContact={isSelecting ? toggleContact : openContact}
          onLongPressContact={toggleContact}
        />
      )}
      {isSelecting && (
        <SelectionBar
          contacts={allContacts.filter(({ id }) => selectedIds.has(id))}
          onEnd={endSelection}
        />
      )}
    </Column>
  );
}
