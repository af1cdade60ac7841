import CloudOffIcon from "lucide-react-native/icons/cloud-off";
import SearchIcon from "lucide-react-native/icons/search";
import UsersIcon from "lucide-react-native/icons/users";
import { type ReactNode, useMemo, useState } from "react";
import type { PageProps } from "core/navigation/routes";
import { useEventTickets } from "features/events";
import { EmptyState } from "shared/components/EmptyState";
import { Notice } from "shared/components/Notice";
import { Page } from "shared/components/Page";
import { PillTabs } from "shared/components/PillTabs";
import { SearchableList } from "shared/components/SearchableList";
import { SearchField } from "shared/components/SearchField";
import { Column } from "shared/components/Stack";
import { selectIsOnline } from "store/network/slice";
import { useAppSelector } from "store/use-store";
import { EventUnavailable } from "../components/EventUnavailable";
import { GuestRow } from "../components/GuestRow";
import { type GuestFilter, listGuests, searchGuests } from "../guest-list";
import { useOrganizedEvent } from "../hooks/use-organized-event";

const TITLE = "Guest list";

const FILTER_OPTIONS: { value: GuestFilter; label: string }[] = [
  { value: "all", label: "All" },
  { value: "issued", label: "Not arrived" },
  { value: "checked_in", label: "Arrived" },
];

const EMPTY_TEXTS: Record<GuestFilter, { title: string; message: string }> = {
  all: {
    title: "No guests yet",
    message: "Issue tickets from the event's page to fill this list.",
  },
  issued: { title: "Everyone has arrived", message: "Every guest with a ticket is checked in." },
  checked_in: { title: "No arrivals yet", message: "Scan a ticket, or check a guest in by name." },
};

export function GuestListPage({ route }: PageProps<"GuestList">): ReactNode {
  const { eventId } = route.params;
  const { event, isLoading } = useOrganizedEvent(eventId);
  const isOnline = useAppSelector(selectIsOnline);
  const [query, setQuery] = useState("");
  const [filter, setFilter] = useState<GuestFilter>(route.params.filter ? "issued" : "all");
  const tickets = useEventTickets(eventId);
  const guests = useMemo(() => listGuests(tickets), [tickets]);
  const matches = useMemo(() => searchGuests(guests, filter, query), [filter, guests, query]);
  if (!event) return <EventUnavailable title={TITLE} isLoading={isLoading} />;

  const emptyState = query.trim() ? (
    <EmptyState
      icon={SearchIcon}
      title="No guest by that name"
      message={
        filter === "all" ? "Check the spelling, or try part of it." : "Try looking under All."
      }
    />
  ) : (
    <EmptyState icon={UsersIcon} {...EMPTY_TEXTS[guests.length === 0 ? "all" : filter]} />
  );
  return (
    <Page title={TITLE}>
      <Column gutter gap="sm">
        {!isOnline && (
          <Notice
            tone="amber"
            icon={CloudOffIcon}
            message="Offline. Check-ins sync when you reconnect."
          />
        )}
        <SearchField
          label="Search guests"
          placeholder="Search by name"
          value={query}
          onChangeText={setQuery}
        />
        <PillTabs
          label="Guests to show"
          options={FILTER_OPTIONS}
          value={filter}
          onChange={setFilter}
        />
      </Column>
      {matches.length === 0 ? (
        emptyState
      ) : (
        <SearchableList
          searchText={query}
          filterKey={filter}
          data={matches}
          keyExtractor={(ticket) => ticket.id}
          renderItem={({ item }) => <GuestRow ticket={item} />}
        />
      )}
    </Page>
  );
}
