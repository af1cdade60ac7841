import type { EventRecord } from "@kithline/domain/events/event";
import { isEventOver } from "@kithline/domain/events/rules";
import { joinNonEmpty } from "@kithline/domain/text";
import type { DateTime } from "luxon";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { useAppNavigation } from "core/navigation/use-app-navigation";
import { radius, spacing, type Tone } from "core/theme/theme";
import { useTheme } from "core/theme/use-theme";
import { Badge } from "shared/components/Badge";
import { ListRow } from "shared/components/ListRow";
import { Column } from "shared/components/Stack";
import { Text } from "shared/components/Text";
import { formatInstant, parseInstant } from "shared/utils/dates";
import { useUser } from "store/session/use-user";
import { useAppSelector } from "store/use-store";
import { formatDayAndTime, TICKET_BADGES } from "../event-display";
import { selectHeldTicket } from "../event-selectors";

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

function RoleBadge({ event }: { event: EventRecord }): ReactNode {
  const { id: userId } = useUser();
  const ticket = useAppSelector((state) => selectHeldTicket(state, event));
  if (event.cancelledAt) return <Badge tone="red" label="Cancelled" />;
  if (event.organizerId === userId) return <Badge tone="violet" label="Organizer" />;
  return ticket?.status === "void" && <Badge {...TICKET_BADGES.void} />;
}

export function EventRow({ event, now }: { event: EventRecord; now: DateTime }): ReactNode {
  const { openPage } = useAppNavigation();
  const isOver = isEventOver(event, formatInstant(now));
  return (
    <ListRow
      leading={<DateTile instant={event.startAt} tone={isOver ? "neutral" : "accent"} />}
      title={event.title}
      subtitle={joinNonEmpty([formatDayAndTime(event.startAt, now), event.venue], "\n")}
      trailing={<RoleBadge event={event} />}
      onPress={() => openPage("Event", { eventId: event.id })}
    />
  );
}

const styles = StyleSheet.create({
  tile: { minWidth: 48, padding: spacing.xs, borderRadius: radius.card },
  day: { marginTop: -spacing.xs },
});
