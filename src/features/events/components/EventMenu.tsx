import { cancelEvent } from "@kithline/domain/events/commands";
import type { EventRecord } from "@kithline/domain/events/event";
import { eventRoutes } from "@kithline/domain/events/routes";
import { isEventOver } from "@kithline/domain/events/rules";
import CalendarXIcon from "lucide-react-native/icons/calendar-x";
import LogOutIcon from "lucide-react-native/icons/log-out";
import PencilIcon from "lucide-react-native/icons/pencil";
import TrashIcon from "lucide-react-native/icons/trash";
import type { ReactNode } from "react";
import { useAppNavigation } from "core/navigation/use-app-navigation";
import { MenuItem } from "shared/components/MenuItem";
import { Sheet } from "shared/components/Sheet";
import { useConfirm } from "shared/hooks/use-confirm";
import { useNow } from "shared/hooks/use-now";
import { formatInstant } from "shared/utils/dates";
import { callRouteAndPull, submitCommand } from "store/sync/thunks";
import { useAppDispatch } from "store/use-store";
import { AttendanceMenuItems } from "./AttendanceMenuItems";
import { BroadcastMenuItem } from "./BroadcastMenuItem";

function OrganizerItems({ event, isOver }: { event: EventRecord; isOver: boolean }): ReactNode {
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const { openPage, openTab } = useAppNavigation();
  const { id } = event;

  function confirmCancellation(): void {
    confirm({
      title: "Cancel this event?",
      message: "Guests are emailed and see it as cancelled. This can't be undone.",
      confirmLabel: "Cancel event",
      cancelLabel: "Keep event",
      onConfirm: () => dispatch(submitCommand(cancelEvent, { id })),
    });
  }

  function confirmDeletion(): void {
    confirm({
      title: "Delete this event?",
      message:
        "Its tickets, check-ins and circle are deleted for everyone. Contacts made there stay.",
      confirmLabel: "Delete event",
      async onConfirm() {
        await dispatch(callRouteAndPull(eventRoutes.deleteEvent, { id }));
        openTab("Events");
      },
    });
  }

  return (
    <>
      <BroadcastMenuItem eventId={id} />
      {!event.cancelledAt && (
        <MenuItem
          icon={PencilIcon}
          label="Edit"
          onPress={() => openPage("EditEvent", { eventId: id })}
        />
      )}
      {isOver ? (
        <MenuItem icon={TrashIcon} tone="red" label="Delete event" onPress={confirmDeletion} />
      ) : (
        <MenuItem
          icon={CalendarXIcon}
          tone="red"
          label="Cancel event"
          onPress={confirmCancellation}
        />
      )}
    </>
  );
}

function LeaveItem({ eventId }: { eventId: string }): ReactNode {
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const { openTab } = useAppNavigation();

  function confirmLeaving(): void {
    confirm({
      title: "Leave this event?",
      message: "You give up your ticket and leave the event circle. Contacts you saved stay.",
      confirmLabel: "Leave event",
      async onConfirm() {
        await dispatch(callRouteAndPull(eventRoutes.leaveEvent, { id: eventId }));
        openTab("Events");
      },
    });
  }

  return <MenuItem icon={LogOutIcon} tone="red" label="Leave event" onPress={confirmLeaving} />;
}

export function EventMenu({
  event,
  isOrganizer,
}: {
  event: EventRecord;
  isOrganizer: boolean;
}): ReactNode {
  const isOver = isEventOver(event, formatInstant(useNow()));
  return (
    <Sheet isList title={event.title}>
      <AttendanceMenuItems event={event} />
      {isOrganizer ? (
        <OrganizerItems event={event} isOver={isOver} />
      ) : (
        <LeaveItem eventId={event.id} />
      )}
    </Sheet>
  );
}
