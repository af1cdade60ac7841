import { eventCollection } from "@kithline/domain/events/event";
import PlusIcon from "lucide-react-native/icons/plus";
import TicketIcon from "lucide-react-native/icons/ticket";
import { type ReactNode, useState } from "react";
import { StyleSheet } from "react-native";
import { useDrawer } from "core/drawer/use-drawer";
import { useAppNavigation } from "core/navigation/use-app-navigation";
import { spacing } from "core/theme/theme";
import { Button } from "shared/components/Button";
import { EmptyState } from "shared/components/EmptyState";
import { FillScrollView } from "shared/components/FillScrollView";
import { List } from "shared/components/List";
import { PillTabs } from "shared/components/PillTabs";
import { SkeletonList } from "shared/components/Skeleton";
import { Column, Row } from "shared/components/Stack";
import { useNow } from "shared/hooks/use-now";
import { formatInstant } from "shared/utils/dates";
import { useIsLoading } from "store/records/use-records";
import { useAppSelector } from "store/use-store";
import { EventCodeEntrySheet } from "../components/EventCodeEntrySheet";
import { EventRow, NextEventRow } from "../components/EventRow";
import { selectEvents, selectIsAttending } from "../event-selectors";

const PERIODS = [
  { value: "upcoming", label: "Upcoming" },
  { value: "past", label: "Past" },
] as const;

const EMPTY_TEXTS = {
  upcoming: {
    title: "No upcoming events",
    message: "Create one to issue tickets, or join one with the code from its organizer.",
  },
  past: {
    title: "No past events",
    message: "Events move here when they end, with the people you met there.",
  },
};

export function EventsPage(): ReactNode {
  const { openPage } = useAppNavigation();
  const { openDrawer } = useDrawer();
  const now = useNow("minute");
  const [period, setPeriod] = useState<"upcoming" | "past">("upcoming");
  const isLoading = useIsLoading(eventCollection);
  const allEvents = useAppSelector(selectEvents);
  const nowInstant = formatInstant(now);
  const events =
    period === "upcoming"
      ? allEvents.filter(({ endAt }) => endAt > nowInstant)
      : allEvents.filter(({ endAt }) => endAt <= nowInstant).reverse();
  const nextEvent = useAppSelector((state) =>
    allEvents.find((event) => event.endAt > nowInstant && selectIsAttending(state, event)),
  );

  const joinButton = (
    <Button
      variant={events.length > 0 ? "link" : "secondary"}
      icon={TicketIcon}
      label="Join with a code"
      onPress={() => openDrawer(<EventCodeEntrySheet />)}
    />
  );

  function renderList(): ReactNode {
    if (events.length === 0 && !isLoading) {
      return (
        <FillScrollView>
          <EmptyState icon={TicketIcon} tone="violet" {...EMPTY_TEXTS[period]}>
            {period === "upcoming" && joinButton}
          </EmptyState>
        </FillScrollView>
      );
    }
    return (
      <List
        key={period}
        data={events}
        keyExtractor={(event) => event.id}
        renderItem={({ item }) =>
          item === nextEvent ? (
            <NextEventRow event={item} now={now} />
          ) : (
            <EventRow event={item} now={now} />
          )
        }
        ListEmptyComponent={<SkeletonList />}
        ListFooterComponent={events.length > 0 ? joinButton : null}
        ListFooterComponentStyle={styles.footer}
        maintainVisibleContentPosition={{ disabled: true }}
      />
    );
  }

  return (
    <Column fill gap="sm">
      <Row gutter gap="sm" justify="space-between">
        <PillTabs label="Period" options={PERIODS} value={period} onChange={setPeriod} />
        <Button size="small" icon={PlusIcon} label="Create" onPress={() => openPage("NewEvent")} />
      </Row>
      {renderList()}
    </Column>
  );
}

const styles = StyleSheet.create({
  footer: { paddingVertical: spacing.sm },
});
