import type { EventRecord } from "@kithline/domain/events/event";
import CalendarIcon from "lucide-react-native/icons/calendar";
import QrCodeIcon from "lucide-react-native/icons/qr-code";
import ScanLineIcon from "lucide-react-native/icons/scan-line";
import TicketIcon from "lucide-react-native/icons/ticket";
import type { DateTime } from "luxon";
import type { ReactNode } from "react";
import { useAppNavigation } from "core/navigation/use-app-navigation";
import { Icon } from "shared/components/Icon";
import { IconBadge } from "shared/components/IconBadge";
import { IconButton } from "shared/components/IconButton";
import { ListRow } from "shared/components/ListRow";
import { countDaysSince, formatDay, formatInstant, formatTime } from "shared/utils/dates";
import { useUser } from "store/session/use-user";

/** Puts a ticket, or the door of my own event, one tap from Home. */
export function EventNoticeRow({ event, now }: { event: EventRecord; now: DateTime }): ReactNode {
  const { id: eventId, title, startAt } = event;
  const { openPage } = useAppNavigation();
  const isOrganizer = useUser().id === event.organizerId;
  const ticketLabel = countDaysSince(startAt, now) < 0 ? "New ticket" : "Your ticket";
  const time =
    startAt <= formatInstant(now) ? "On now" : `${formatDay(startAt, now)}, ${formatTime(startAt)}`;
  return (
    <ListRow
      leading={<IconBadge icon={isOrganizer ? CalendarIcon : TicketIcon} tone="accent" />}
      title={title}
      subtitle={`${isOrganizer ? "Your event" : ticketLabel} · ${time}`}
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
      hasDivider={false}
      onPress={() => openPage("Event", { eventId })}
    />
  );
}
