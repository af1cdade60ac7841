import type { DomainModule } from "../sync/module";
import { createReminder, deleteReminder, updateReminder } from "./commands";
import { reminderCollection } from "./reminder";
import { reminderRoutes } from "./routes";

export const reminderModule: DomainModule = {
  routes: reminderRoutes,
  collections: [reminderCollection],
  commands: [createReminder, updateReminder, deleteReminder],
};
