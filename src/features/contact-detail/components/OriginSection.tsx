import type { Contact } from "@kithline/domain/contacts/contact";
import CalendarIcon from "lucide-react-native/icons/calendar";
import ChevronRightIcon from "lucide-react-native/icons/chevron-right";
import MapPinIcon from "lucide-react-native/icons/map-pin";
import UserCheckIcon from "lucide-react-native/icons/user-check";
import type { ReactNode } from "react";
import { useDrawer } from "core/drawer/use-drawer";
import { useAppNavigation } from "core/navigation/use-app-navigation";
import { formatOrigin, OriginSheet } from "features/timeline";
import { Icon } from "shared/components/Icon";
import { IconBadge } from "shared/components/IconBadge";
import { ListRow } from "shared/components/ListRow";
import { PersonRow } from "shared/components/PersonRow";
import { SectionHeading } from "shared/components/SectionHeading";
import { formatDate } from "shared/utils/dates";
import { useContact } from "store/records/use-records";

export function OriginSection({ contact }: { contact: Contact }): ReactNode {
  const { place } = contact;
  const { openDrawer } = useDrawer();
  const { openPage } = useAppNavigation();
  const introducer = useContact(contact.introducedById);
  const chevron = <Icon icon={ChevronRightIcon} color="hint" />;
  return (
    <>
      <SectionHeading
        title="How you connected"
        action={{ label: "Change", onPress: () => openDrawer(<OriginSheet contact={contact} />) }}
      />
      <ListRow
        leading={<IconBadge icon={CalendarIcon} />}
        title={formatOrigin(contact)}
        subtitle={formatDate(contact.connectedAt)}
      />
      {place ? (
        <ListRow
          leading={<IconBadge icon={MapPinIcon} tone="violet" />}
          title={place}
          subtitle="See everyone from there"
          trailing={chevron}
          onPress={() => openPage("Place", { place })}
        />
      ) : null}
      {introducer && (
        <PersonRow
          person={introducer}
          subtitle="Introduced you"
          trailing={chevron}
          onPress={() => openPage("Contact", { contactId: introducer.id })}
        />
      )}
      {contact.linkedUserId ? (
        <ListRow
          leading={<IconBadge icon={UserCheckIcon} tone="accent" />}
          title="On Kithline"
          subtitle="Details follow their card, except those you edit."
        />
      ) : null}
    </>
  );
}
