import type { DomainModule } from "../sync/module";
import { recoverRecords } from "./commands";
import { recoveryRoutes } from "./routes";

export const recoveryModule: DomainModule = { routes: recoveryRoutes, commands: [recoverRecords] };
