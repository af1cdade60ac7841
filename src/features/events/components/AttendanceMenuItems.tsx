import { CALENDAR_MIME_TYPE, writeCalendarFile } from "@kithline/domain/events/calendar-file";
import type { EventRecord } from "@kithline/domain/events/event";
import CalendarPlusIcon from "lucide-react-native/icons/calendar-plus";
import UsersIcon from "lucide-react-native/icons/users";
import type { ReactNode } from "react";
import { Slot } from "core/features/Slot";
import { useAppNavigation } from "core/navigation/use-app-navigation";
import { useServices } from "core/services/use-services";
import { useJoinedCircle } from "features/circles";
import { MenuItem } from "shared/components/MenuItem";
import { showErrorToast } from "shared/components/Toast";
import { getServerNow } from "store/sync/thunks";
import { useAppDispatch, useAppSelector } from "store/use-store";
import { selectIsAttending } from "../event-selectors";

/** The actions that the organizer and the guests have in common. */
export function AttendanceMenuItems({ event }: { event: EventRecord }): ReactNode {
  const dispatch = useAppDispatch();
  const { sharing } = useServices();
  const { openPage } = useAppNavigation();
  const circle = useJoinedCircle(event.circleId);
  const isAttending = useAppSelector((state) => selectIsAttending(state, event));

  function shareCalendarFile(): void {
    const content = writeCalendarFile(event, dispatch(getServerNow()));
    const file = { fileName: "event.ics", mimeType: CALENDAR_MIME_TYPE, content };
    sharing.shareTextFile(file).catch(showErrorToast);
  }

  return (
    <>
      {isAttending && (
        <MenuItem
          icon={CalendarPlusIcon}
          tone="blue"
          label="Add to calendar"
          onPress={shareCalendarFile}
        />
      )}
      <Slot name="eventMenu" event={event} />
      {circle && (
        <MenuItem
          icon={UsersIcon}
          tone="accent"
          label="Open event circle"
          onPress={() => openPage("Circle", { circleId: circle.id })}
        />
      )}
    </>
  );
}
