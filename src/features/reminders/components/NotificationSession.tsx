import { reminderCollection } from "@kithline/domain/reminders/reminder";
import { useEffect, useEffectEvent } from "react";
import { useDrawer } from "core/drawer/use-drawer";
import { useAppNavigation } from "core/navigation/use-app-navigation";
import { useServices } from "core/services/use-services";
import { useTable } from "store/records/use-records";
import { selectAreRemindersLoading } from "store/reminders/selectors";
import { refreshNotifications } from "store/reminders/thunks";
import { useAppDispatch, useAppSelector } from "store/use-store";
import { ReminderSheet } from "./ReminderSheet";

const REFRESH_INTERVAL_MS = 10 * 60 * 1000;

/** Opens what a tapped notification is about, and tops up the schedule while the app stays open. */
export function NotificationSession(): null {
  const dispatch = useAppDispatch();
  const { notifier } = useServices();
  const { openDrawer } = useDrawer();
  const { openPage } = useAppNavigation();
  const isLoading = useAppSelector(selectAreRemindersLoading);
  const reminders = useTable(reminderCollection);

  const openReminder = useEffectEvent((id: string) => {
    const reminder = reminders.get(id);
    if (reminder?.contactId) openPage("Contact", { contactId: reminder.contactId });
    else if (reminder) openDrawer(<ReminderSheet reminder={reminder} />);
  });

  // The notifier keeps a tap that launched the app until the records have loaded.
  useEffect(
    () => (isLoading ? undefined : notifier.subscribeToTaps((id) => openReminder(id))),
    [isLoading, notifier],
  );

  useEffect(() => {
    const timer = setInterval(() => void dispatch(refreshNotifications()), REFRESH_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [dispatch]);

  return null;
}
