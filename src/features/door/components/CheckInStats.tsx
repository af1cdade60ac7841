import { ticketCollection } from "@kithline/domain/events/ticket";
import ChartColumnIcon from "lucide-react-native/icons/chart-column";
import { type ReactNode, useMemo } from "react";
import { StyleSheet } from "react-native";
import { useAppNavigation } from "core/navigation/use-app-navigation";
import { spacing } from "core/theme/theme";
import { useEventTickets } from "features/events";
import { EmptyState } from "shared/components/EmptyState";
import { Panel } from "shared/components/Panel";
import { SectionHeading } from "shared/components/SectionHeading";
import { SkeletonList } from "shared/components/Skeleton";
import { Column } from "shared/components/Stack";
import { Text } from "shared/components/Text";
import { useIsLoading } from "store/records/use-records";
import { listGuests } from "../guest-list";
import { ArrivalProgress } from "./ArrivalProgress";
import { ArrivalsChart } from "./ArrivalsChart";
import { ConflictList } from "./ConflictList";
import { GuestRow } from "./GuestRow";

const ABSENT_PREVIEW_COUNT = 5;

export function CheckInStats({ eventId }: { eventId: string }): ReactNode {
  const { openPage } = useAppNavigation();
  const isLoading = useIsLoading(ticketCollection);
  const tickets = useEventTickets(eventId);
  const absentGuests = useMemo(
    () => listGuests(tickets.filter(({ status }) => status === "issued")),
    [tickets],
  );
  const checkInTimes = tickets
    .filter(({ status }) => status === "checked_in")
    .flatMap(({ checkedInAt }) => checkedInAt ?? []);

  if (isLoading) return <SkeletonList rowCount={3} />;
  if (tickets.length === 0) {
    return (
      <EmptyState
        icon={ChartColumnIcon}
        title="No one to check in yet"
        message="Issue tickets, and arrivals show here as you scan them."
      />
    );
  }
  const seeAll = {
    label: "See all",
    onPress: () => openPage("GuestList", { eventId, filter: "issued" }),
  };
  return (
    <Column>
      <Column gutter>
        <Panel style={styles.panel}>
          <ArrivalProgress eventId={eventId} />
          {checkInTimes.length > 0 ? (
            <ArrivalsChart checkInTimes={checkInTimes} />
          ) : (
            <Text variant="small" color="secondary">
              Arrivals over time show here from the first check-in.
            </Text>
          )}
        </Panel>
      </Column>
      <ConflictList eventId={eventId} />
      {absentGuests.length > 0 && (
        <SectionHeading
          title={`Not arrived · ${absentGuests.length.toLocaleString()}`}
          action={absentGuests.length > ABSENT_PREVIEW_COUNT ? seeAll : undefined}
        />
      )}
      {absentGuests.slice(0, ABSENT_PREVIEW_COUNT).map(({ item: ticket }) => (
        <GuestRow key={ticket.id} ticket={ticket} />
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({ panel: { paddingTop: spacing.xs } });
