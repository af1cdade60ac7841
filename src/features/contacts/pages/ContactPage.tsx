import { contactCollection } from "@kithline/domain/contacts/contact";
import { compareNewestFirst } from "@kithline/domain/instants";
import { timelineCollection } from "@kithline/domain/timeline/entry";
import QrCodeIcon from "lucide-react-native/icons/qr-code";
import UserIcon from "lucide-react-native/icons/user";
import type { ReactNode } from "react";
import type { PageProps } from "core/navigation/routes";
import { EmptyState } from "shared/components/EmptyState";
import { IconBadge } from "shared/components/IconBadge";
import { ListRow } from "shared/components/ListRow";
import { PersonRow } from "shared/components/PersonRow";
import { ScrollPage } from "shared/components/ScrollPage";
import { SectionHeading } from "shared/components/SectionHeading";
import { SkeletonList } from "shared/components/Skeleton";
import { formatDate } from "shared/utils/dates";
import { useContact, useIsLoading, useRecordsBy } from "store/records/use-records";

export function ContactPage({ route }: PageProps<"Contact">): ReactNode {
  const contact = useContact(route.params.contactId);
  const isLoading = useIsLoading(contactCollection);
  const entries = useRecordsBy(timelineCollection, "contactId", contact?.id ?? "");

  if (!contact) {
    return (
      <ScrollPage>
        {isLoading ? (
          <SkeletonList />
        ) : (
          <EmptyState
            icon={UserIcon}
            title="Contact not found"
            message="They may have been deleted."
          />
        )}
      </ScrollPage>
    );
  }
  return (
    <ScrollPage>
      <PersonRow person={contact} />
      <SectionHeading title={`Connected since ${formatDate(contact.connectedAt)}`} />
      {[...entries]
        .sort((first, second) => compareNewestFirst(first.at, second.at))
        .map((entry) => (
          <ListRow
            key={entry.id}
            leading={<IconBadge icon={QrCodeIcon} tone="accent" />}
            title="You scanned their code."
            subtitle={formatDate(entry.at)}
          />
        ))}
    </ScrollPage>
  );
}
