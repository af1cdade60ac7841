import type { EventRecord } from "@kithline/domain/events/event";
import CalendarIcon from "lucide-react-native/icons/calendar";
import UsersIcon from "lucide-react-native/icons/users";
import { type ReactNode, useState } from "react";
import { useDrawer } from "core/drawer/use-drawer";
import { Slot } from "core/features/Slot";
import type { PageProps } from "core/navigation/routes";
import { useAppNavigation } from "core/navigation/use-app-navigation";
import { Button } from "shared/components/Button";
import { DetailLine } from "shared/components/DetailLine";
import { EmptyState } from "shared/components/EmptyState";
import { List } from "shared/components/List";
import { Page } from "shared/components/Page";
import { PersonRow } from "shared/components/PersonRow";
import { PillTabs } from "shared/components/PillTabs";
import { Sheet } from "shared/components/Sheet";
import { Column } from "shared/components/Stack";
import { formatDate } from "shared/utils/dates";
import { formatCount } from "shared/utils/format";
import { EventLoader } from "../components/EventLoader";
import type { EventPeople } from "../event-people";
import { useEventPeople } from "../hooks/use-event-people";

const EMPTY_MESSAGES = {
  met: "People whose codes you scan during the event are listed here.",
  added: "Attendees whom you add from the event circle are listed here.",
};

function PeopleList({ event }: { event: EventRecord }): ReactNode {
  const { openDrawer } = useDrawer();
  const { openPage } = useAppNavigation();
  const people = useEventPeople(event);
  const [chosenGroup, setChosenGroup] = useState<keyof EventPeople>();
  const group = chosenGroup ?? (people.met.length > 0 ? "met" : "added");
  const contacts = people[group];
  const options = [
    { value: "met", label: `Met · ${people.met.length.toLocaleString()}` },
    { value: "added", label: `From the circle · ${people.added.length.toLocaleString()}` },
  ] as const;

  const followUpLabel = `Follow up with ${formatCount(contacts.length, "person", "people")}`;
  const openFollowUp = (): void =>
    openDrawer(
      <Sheet isList title={followUpLabel}>
        <Slot name="contactGroupMenu" contacts={contacts} />
      </Sheet>,
    );

  return (
    <Page
      title="People I met"
      footer={contacts.length > 0 && <Button label={followUpLabel} onPress={openFollowUp} />}
    >
      <Column gutter gap="sm">
        <DetailLine icon={CalendarIcon} text={`${event.title} · ${formatDate(event.startAt)}`} />
        <PillTabs label="People" options={options} value={group} onChange={setChosenGroup} />
      </Column>
      <List
        key={group}
        data={contacts}
        keyExtractor={(contact) => contact.id}
        renderItem={({ item }) => (
          <PersonRow person={item} onPress={() => openPage("Contact", { contactId: item.id })} />
        )}
        ListEmptyComponent={
          <EmptyState icon={UsersIcon} title="Nobody yet" message={EMPTY_MESSAGES[group]} />
        }
      />
    </Page>
  );
}

export function EventPeoplePage({ route }: PageProps<"EventPeople">): ReactNode {
  return <EventLoader {...route.params}>{(event) => <PeopleList event={event} />}</EventLoader>;
}
