import type { EventRecord } from "@kithline/domain/events/event";
import { isEventOver } from "@kithline/domain/events/rules";
import { joinNonEmpty } from "@kithline/domain/text";
import ClockIcon from "lucide-react-native/icons/clock";
import type { DateTime } from "luxon";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { useAppNavigation } from "core/navigation/use-app-navigation";
import { layout, radius, spacing, type Tone } from "core/theme/theme";
import { useTheme } from "core/theme/use-theme";
import { Badge } from "shared/components/Badge";
import { BannerPanel } from "shared/components/BannerPanel";
import { DetailLine } from "shared/components/DetailLine";
import { ListRow } from "shared/components/ListRow";
import { Column, Row } from "shared/components/Stack";
import { Text } from "shared/components/Text";
import { Touchable } from "shared/components/Touchable";
import { formatInstant, parseInstant } from "shared/utils/dates";
import { useUser } from "store/session/use-user";
import { useAppSelector } from "store/use-store";
import { formatCountdown, formatWeekdayAndTime, TICKET_BADGES } from "../event-display";
import { selectHeldTicket } from "../event-selectors";
import { selectHasNewTicket } from "../new-tickets";
import { EventDetails } from "./EventDetails";

function DateTile({ instant, tone }: { instant: string; tone: Tone }): ReactNode {
  const backgroundColor = useTheme().tones[tone].background;
  const date = parseInstant(instant);
  return (
    <Column aria-hidden align="center" style={[styles.tile, { backgroundColor }]}>
      <Text variant="caption" weight="semibold" color={tone}>
        {date.toLocaleString({ month: "short" }).toLocaleUpperCase()}
      </Text>
      <Text variant="title" color={tone} style={styles.day}>
        {date.day.toLocaleString()}
      </Text>
    </Column>
  );
}

interface EventRowProps {
  event: EventRecord;
  now: DateTime;
}

function StatusBadge({ event, now }: EventRowProps): ReactNode {
  const { id: userId } = useUser();
  const ticket = useAppSelector((state) => selectHeldTicket(state, event));
  const hasNewTicket = useAppSelector((state) => selectHasNewTicket(state, event));
  if (event.cancelledAt) return <Badge tone="red" label="Cancelled" />;
  if (event.organizerId === userId) return <Badge tone="violet" label="Organizer" />;
  if (ticket?.status === "void") return <Badge {...TICKET_BADGES.void} />;
  return (
    hasNewTicket && !isEventOver(event, formatInstant(now)) && <Badge tone="accent" label="New" />
  );
}

export function EventRow({ event, now }: EventRowProps): ReactNode {
  const { openPage } = useAppNavigation();
  const isOver = isEventOver(event, formatInstant(now));
  return (
    <ListRow
      leading={<DateTile instant={event.startAt} tone={isOver ? "neutral" : "accent"} />}
      title={event.title}
      subtitle={joinNonEmpty([formatWeekdayAndTime(event.startAt, now), event.venue], "\n")}
      trailing={<StatusBadge event={event} now={now} />}
      onPress={() => openPage("Event", { eventId: event.id })}
    />
  );
}

/** The larger row of the next event that I attend. */
export function NextEventRow({ event, now }: EventRowProps): ReactNode {
  const { openPage } = useAppNavigation();
  return (
    <Touchable style={styles.nextEvent} onPress={() => openPage("Event", { eventId: event.id })}>
      <BannerPanel tile={<DateTile instant={event.startAt} tone="accent" />}>
        <EventDetails event={event} titleVariant="title" />
        <Row gap="sm">
          <Column fill>
            <DetailLine icon={ClockIcon} text={formatCountdown(event.startAt, now)} />
          </Column>
          <StatusBadge event={event} now={now} />
        </Row>
      </BannerPanel>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  nextEvent: { marginHorizontal: layout.gutter, marginVertical: spacing.xs },
  tile: { minWidth: 48, padding: spacing.xs, borderRadius: radius.card },
  day: { marginTop: -spacing.xs },
});
