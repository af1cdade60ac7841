import { contactCollection } from "@kithline/domain/contacts/contact";
import { FlashList } from "@shopify/flash-list";
import ScanLineIcon from "lucide-react-native/icons/scan-line";
import UsersIcon from "lucide-react-native/icons/users";
import { type ReactNode, useMemo } from "react";
import { useAppNavigation } from "core/navigation/use-app-navigation";
import { Button } from "shared/components/Button";
import { EmptyState } from "shared/components/EmptyState";
import { PersonRow } from "shared/components/PersonRow";
import { SkeletonList } from "shared/components/Skeleton";
import { selectActiveContacts } from "store/records/selectors";
import { useIsLoading } from "store/records/use-records";
import { useAppSelector } from "store/use-store";

export function ContactsPage(): ReactNode {
  const { openPage } = useAppNavigation();
  const isLoading = useIsLoading(contactCollection);
  const contacts = useAppSelector(selectActiveContacts);
  const sortedContacts = useMemo(
    () => [...contacts].sort((first, second) => first.name.localeCompare(second.name)),
    [contacts],
  );

  if (isLoading) return <SkeletonList />;
  if (contacts.length === 0) {
    return (
      <EmptyState
        icon={UsersIcon}
        title="No contacts yet"
        message="Scan someone's code, and they will be here with the day you met."
      >
        <Button icon={ScanLineIcon} label="Scan" onPress={() => openPage("Scanner")} />
      </EmptyState>
    );
  }
  return (
    <FlashList
      data={sortedContacts}
      keyExtractor={(contact) => contact.id}
      renderItem={({ item }) => (
        <PersonRow person={item} onPress={() => openPage("Contact", { contactId: item.id })} />
      )}
    />
  );
}
