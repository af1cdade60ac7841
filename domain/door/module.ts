import type { DomainModule } from "../sync/module";
import { checkInTickets, undoCheckIn } from "./commands";
import { conflictCollection } from "./conflict";
import { doorRoutes } from "./routes";

export const doorModule: DomainModule = {
  routes: doorRoutes,
  collections: [conflictCollection],
  commands: [checkInTickets, undoCheckIn],
};
