import type { DomainModule } from "../sync/module";
import { saveScan } from "./commands";
import { exchangeRoutes } from "./routes";

export const exchangeModule: DomainModule = { routes: exchangeRoutes, commands: [saveScan] };
