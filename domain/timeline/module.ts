import type { DomainModule } from "../sync/module";
import { createEntry, deleteEntry, updateEntry } from "./commands";
import { timelineCollection } from "./entry";
import { updateLastInteractions } from "./last-interaction";
import { timelineRoutes } from "./routes";

export const timelineModule: DomainModule = {
  routes: timelineRoutes,
  collections: [timelineCollection],
  commands: [createEntry, updateEntry, deleteEntry],
  triggers: [updateLastInteractions],
};
