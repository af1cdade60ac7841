import type { DomainModule } from "../sync/module";
import { accountRoutes } from "./routes";

export const accountModule: DomainModule = { routes: accountRoutes };
