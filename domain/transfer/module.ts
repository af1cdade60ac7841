import type { DomainModule } from "../sync/module";
import { importContacts } from "./commands";
import { transferRoutes } from "./routes";

export const transferModule: DomainModule = { routes: transferRoutes, commands: [importContacts] };
