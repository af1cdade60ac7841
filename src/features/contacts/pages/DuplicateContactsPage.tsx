import { contactCollection } from "@kithline/domain/contacts/contact";
import CheckIcon from "lucide-react-native/icons/check";
import { type ReactNode, useCallback } from "react";
import { EmptyState } from "shared/components/EmptyState";
import { List } from "shared/components/List";
import { Page } from "shared/components/Page";
import { SkeletonList } from "shared/components/Skeleton";
import { showToast } from "shared/components/Toast";
import { useBackgroundTask } from "shared/hooks/use-background-task";
import { usePreference } from "store/preferences/use-preference";
import { useIsLoading, useTable } from "store/records/use-records";
import { selectSortedContacts } from "store/search/contact-order";
import { findDuplicatePairs } from "store/search/duplicate-search";
import { useUser } from "store/session/use-user";
import { useAppSelector } from "store/use-store";
import { DuplicatePairPanel } from "../components/DuplicatePairPanel";
import { DISMISSED_DUPLICATES } from "../preferences";

export function DuplicateContactsPage(): ReactNode {
  const { region } = useUser();
  const isLoading = useIsLoading(contactCollection);
  const table = useTable(contactCollection);
  const contacts = useAppSelector((state) => selectSortedContacts(state, "name"));
  const [dismissedKeys, setDismissedKeys] = usePreference(DISMISSED_DUPLICATES);

  const findPairs = useCallback(
    (signal: AbortSignal) => findDuplicatePairs(contacts, region, new Set(dismissedKeys), signal),
    [contacts, region, dismissedKeys],
  );
  const { result = [], isPending } = useBackgroundTask(findPairs);
  // The previous result stays in view during a new search, without the pairs that are out of date.
  const pairs = result.filter(
    ({ key, contact, person }) =>
      !dismissedKeys.includes(key) &&
      table.get(contact.id) === contact &&
      table.get(person.id) === person,
  );
  const isSearching = isLoading || isPending;

  function dismissPair(key: string): void {
    setDismissedKeys([...dismissedKeys, key]);
    showToast("Kept as two contacts.", {
      label: "Undo",
      onPress: () => setDismissedKeys(dismissedKeys),
    });
  }

  return (
    <Page title="Duplicates">
      {pairs.length > 0 && (
        <List
          data={pairs}
          keyExtractor={(pair) => pair.key}
          renderItem={({ item }) => (
            <DuplicatePairPanel pair={item} onDismiss={() => dismissPair(item.key)} />
          )}
        />
      )}
      {pairs.length === 0 && isSearching && <SkeletonList />}
      {pairs.length === 0 && !isSearching && (
        <EmptyState
          icon={CheckIcon}
          tone="accent"
          title="No duplicates"
          message="Contacts who share a name, phone, email or profile link will show up here."
        />
      )}
    </Page>
  );
}
