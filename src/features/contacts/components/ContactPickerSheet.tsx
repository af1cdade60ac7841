import { type Contact, contactCollection } from "@kithline/domain/contacts/contact";
import UsersIcon from "lucide-react-native/icons/users";
import { type ReactNode, useMemo, useState } from "react";
import { useWindowDimensions, View } from "react-native";
import { ScrollView } from "react-native-gesture-handler";
import { useDrawer } from "core/drawer/use-drawer";
import { spacing } from "core/theme/theme";
import { Badge } from "shared/components/Badge";
import { Button } from "shared/components/Button";
import { EmptyState } from "shared/components/EmptyState";
import { PersonRow } from "shared/components/PersonRow";
import { SearchableList } from "shared/components/SearchableList";
import { SearchField } from "shared/components/SearchField";
import { Sheet } from "shared/components/Sheet";
import { SkeletonList } from "shared/components/Skeleton";
import { Column } from "shared/components/Stack";
import { Text } from "shared/components/Text";
import { useIsLoading } from "store/records/use-records";
import { selectSortedContacts } from "store/search/contact-order";
import { useAppSelector } from "store/use-store";
import { useContactSearch } from "../hooks/use-contact-search";
import { useSelection } from "../hooks/use-selection";

// A fixed height keeps the search field still while the results change.
const LIST_HEIGHT_FRACTION = 0.42;

interface ContactPickerSheetProps {
  title: string;
  isMultiple?: boolean;
  /** Selected at the start, and listed first. */
  initialIds?: readonly string[];
  /** Marked as suggestions, and listed first. */
  suggestedIds?: readonly string[];
  filter?: (contact: Contact) => boolean;
  confirmLabel?: string;
  /** Called after the sheet has closed itself. */
  onPick: (contacts: Contact[]) => void;
}

export function ContactPickerSheet({
  title,
  isMultiple = false,
  initialIds,
  suggestedIds,
  filter,
  confirmLabel = "Done",
  onPick,
}: ContactPickerSheetProps): ReactNode {
  const { closeDrawer } = useDrawer();
  const { height } = useWindowDimensions();
  const [searchText, setSearchText] = useState("");
  const { selectedIds, toggleId } = useSelection(initialIds);
  const isLoading = useIsLoading(contactCollection);
  const allContacts = useAppSelector((state) => selectSortedContacts(state, "name"));

  const contacts = useMemo(() => {
    const eligible = filter ? allContacts.filter(filter) : allContacts;
    const pinnedIds = new Set([...(initialIds ?? []), ...(suggestedIds ?? [])]);
    const pinned = eligible.filter(({ id }) => pinnedIds.has(id));
    return pinned.concat(eligible.filter(({ id }) => !pinnedIds.has(id)));
  }, [allContacts, filter, initialIds, suggestedIds]);
  const search = useContactSearch(contacts, searchText);
  const results = useMemo(
    () => search.matches.concat(search.typoMatches.map((match) => match.contact)),
    [search],
  );

  function pickContacts(pickedContacts: Contact[]): void {
    closeDrawer();
    onPick(pickedContacts);
  }

  if (!isLoading && contacts.length === 0) {
    return (
      <Sheet title={title}>
        <EmptyState
          icon={UsersIcon}
          title={allContacts.length > 0 ? "Nobody to choose here" : "No contacts yet"}
          message="Scan a code or add someone from the Contacts tab."
        />
        <Button variant="secondary" label="OK" onPress={closeDrawer} />
      </Sheet>
    );
  }

  const emptyMessage = (
    <Text variant="small" color="secondary" align="center">
      No contacts match that search.
    </Text>
  );

  return (
    <Sheet
      isList
      title={title}
      description={isMultiple ? `${selectedIds.size.toLocaleString()} selected` : undefined}
    >
      <Column gutter>
        <SearchField
          label="Search contacts"
          placeholder="Name, company or place"
          value={searchText}
          onChangeText={setSearchText}
        />
      </Column>
      <View style={{ height: height * LIST_HEIGHT_FRACTION, marginVertical: spacing.sm }}>
        <SearchableList
          data={results}
          searchText={search.text}
          extraData={selectedIds}
          keyExtractor={(contact) => contact.id}
          // The gesture handler's scroll view takes the drag from the surrounding sheet.
          renderScrollComponent={ScrollView}
          nestedScrollEnabled
          ListEmptyComponent={
            isLoading || search.isPending ? <SkeletonList rowCount={3} /> : emptyMessage
          }
          renderItem={({ item }) => (
            <PersonRow
              person={item}
              isSelected={isMultiple ? selectedIds.has(item.id) : undefined}
              trailing={
                suggestedIds?.includes(item.id) && <Badge tone="accent" label="Suggested" />
              }
              onPress={() => (isMultiple ? toggleId(item.id) : pickContacts([item]))}
            />
          )}
        />
      </View>
      {isMultiple && (
        <Column gutter>
          <Button
            label={confirmLabel}
            disabled={selectedIds.size === 0 && !initialIds?.length}
            onPress={() => pickContacts(allContacts.filter(({ id }) => selectedIds.has(id)))}
          />
        </Column>
      )}
    </Sheet>
  );
}
