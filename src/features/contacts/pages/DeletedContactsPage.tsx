import { contactCollection } from "@kithline/domain/contacts/contact";
import { LIMITS } from "@kithline/domain/limits";
import ClockIcon from "lucide-react-native/icons/clock";
import TrashIcon from "lucide-react-native/icons/trash";
import type { DateTime } from "luxon";
import type { ReactNode } from "react";
import { Button } from "shared/components/Button";
import { EmptyState } from "shared/components/EmptyState";
import { IconButton } from "shared/components/IconButton";
import { List } from "shared/components/List";
import { Notice } from "shared/components/Notice";
import { Page } from "shared/components/Page";
import { PersonRow } from "shared/components/PersonRow";
import { SkeletonList } from "shared/components/Skeleton";
import { useNow } from "shared/hooks/use-now";
import { countDaysSince } from "shared/utils/dates";
import { formatCount } from "shared/utils/format";
import { useIsLoading } from "store/records/use-records";
import { useAppSelector } from "store/use-store";
import { selectDeletedContacts } from "../deleted-contacts";
import { useContactDeletion } from "../hooks/use-contact-deletion";

const TITLE = "Recently deleted";
const RETENTION_MESSAGE = `Deleted contacts stay here with their history for ${LIMITS.deletedContactRetentionDays} days.`;

function formatTimeLeft(deletedAt: string, now: DateTime): string {
  const dayCount = LIMITS.deletedContactRetentionDays - Math.max(0, countDaysSince(deletedAt, now));
  return dayCount > 0 ? `${formatCount(dayCount, "day")} left` : "Last day";
}

export function DeletedContactsPage(): ReactNode {
  const now = useNow();
  const isLoading = useIsLoading(contactCollection);
  const contacts = useAppSelector(selectDeletedContacts);
  const { restoreDeleted, confirmPurge } = useContactDeletion();

  if (contacts.length === 0) {
    return (
      <Page title={TITLE}>
        {isLoading ? (
          <SkeletonList />
        ) : (
          <EmptyState icon={TrashIcon} title="Nothing deleted" message={RETENTION_MESSAGE} />
        )}
      </Page>
    );
  }

  const footer = (
    <Button variant="danger" label="Delete all for good" onPress={() => confirmPurge(contacts)} />
  );
  return (
    <Page title={TITLE} footer={footer}>
      <Notice isFullWidth tone="neutral" icon={ClockIcon} message={RETENTION_MESSAGE} />
      <List
        data={contacts}
        keyExtractor={(contact) => contact.id}
        renderItem={({ item }) => (
          <PersonRow
            person={item}
            subtitle={formatTimeLeft(item.deletedAt, now)}
            actions={
              <>
                <Button
                  variant="link"
                  label="Restore"
                  aria-label={`Restore ${item.name}`}
                  onPress={() => restoreDeleted([item])}
                />
                <IconButton
                  variant="plain"
                  icon={TrashIcon}
                  label={`Delete ${item.name} for good`}
                  onPress={() => confirmPurge([item])}
                />
              </>
            }
          />
        )}
      />
    </Page>
  );
}
