import type { DomainModule } from "../sync/module";
import { cancelEvent, createEvent, updateEvent } from "./commands";
import { eventCollection } from "./event";
import { eventRoutes } from "./routes";
import { ticketCollection } from "./ticket";

export const eventModule: DomainModule = {
  routes: eventRoutes,
  collections: [eventCollection, ticketCollection],
  commands: [createEvent, updateEvent, cancelEvent],
};
