import { recoverRecords } from "../recovery/commands";
import { recoveryRoutes } from "../recovery/routes";
import type { DomainModule } from "../sync/module";
import { importContacts } from "./commands";
import { transferRoutes } from "./routes";

export const transferModule: DomainModule = {
  routes: { ...transferRoutes, ...recoveryRoutes },
  commands: [importContacts, recoverRecords],
};
