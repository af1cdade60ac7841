import type { AppFeature } from "core/features/feature";
import { ContactReminders } from "./components/ContactReminders";
import { HomeReminders } from "./components/HomeReminders";
import { NotificationBanner } from "./components/NotificationBanner";
import { NotificationSession } from "./components/NotificationSession";
import { NotificationSettings } from "./components/NotificationSettings";
import {
  ContactReminderMenuItem,
  EntryReminderButton,
  EventReminderMenuItem,
  GroupReminderMenuItem,
  NewReminderMenuItem,
} from "./components/ReminderMenuItems";
import { RemindersPage } from "./pages/RemindersPage";
import type { ReminderListName } from "./reminder-lists";

declare module "core/navigation/routes" {
  interface StackRoutes {
    Reminders: { list: ReminderListName };
  }
}

export const remindersFeature: AppFeature = {
  pages: { Reminders: { component: RemindersPage, path: "reminders/:list" } },
  slots: {
    session: NotificationSession,
    newMenu: NewReminderMenuItem,
    homeNotices: NotificationBanner,
    homeSections: HomeReminders,
    settings: NotificationSettings,
    contactMenu: ContactReminderMenuItem,
    contactDetails: ContactReminders,
    contactGroupMenu: GroupReminderMenuItem,
    entryActions: EntryReminderButton,
    eventMenu: EventReminderMenuItem,
  },
};
