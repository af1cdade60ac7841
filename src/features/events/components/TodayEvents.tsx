import CalendarIcon from "lucide-react-native/icons/calendar";
import QrCodeIcon from "lucide-react-native/icons/qr-code";
import ScanLineIcon from "lucide-react-native/icons/scan-line";
import TicketIcon from "lucide-react-native/icons/ticket";
import type { ReactNode } from "react";
import { shallowEqual } from "react-redux";
import { useAppNavigation } from "core/navigation/use-app-navigation";
import { Icon } from "shared/components/Icon";
import { IconBadge } from "shared/components/IconBadge";
import { IconButton } from "shared/components/IconButton";
import { ListRow } from "shared/components/ListRow";
import { Panel } from "shared/components/Panel";
import { useNow } from "shared/hooks/use-now";
import { formatInstant, formatTime } from "shared/utils/dates";
import { useUser } from "store/session/use-user";
import { useAppSelector } from "store/use-store";
import { selectAttendedEvents } from "../event-selectors";

/** Puts today's ticket, or the door of today's event, one tap from Home. */
export function TodayEvents(): ReactNode {
  const { openPage } = useAppNavigation();
  const { id: userId } = useUser();
  const now = useNow("minute");
  const nowInstant = formatInstant(now);
  const endOfDay = formatInstant(now.endOf("day"));
  const events = useAppSelector(
    (state) => selectAttendedEvents(state, nowInstant, endOfDay),
    shallowEqual,
  );
  if (events.length === 0) return null;

  return (
    <Panel isPadded={false}>
      {events.map(({ id: eventId, organizerId, title, startAt }, index) => {
        const isOrganizer = organizerId === userId;
        const time = startAt <= nowInstant ? "On now" : `Today, ${formatTime(startAt)}`;
        return (
          <ListRow
            key={eventId}
            leading={<IconBadge icon={isOrganizer ? CalendarIcon : TicketIcon} tone="accent" />}
            title={title}
            subtitle={`${isOrganizer ? "Your event" : "Your ticket"} · ${time}`}
            trailing={!isOrganizer && <Icon icon={QrCodeIcon} size={24} />}
            actions={
              isOrganizer && (
                <IconButton
                  icon={ScanLineIcon}
                  label={`Scan tickets for ${title}`}
                  onPress={() => openPage("Door", { eventId })}
                />
              )
            }
            hasDivider={index < events.length - 1}
            onPress={() => openPage("Event", { eventId })}
          />
        );
      })}
    </Panel>
  );
}
