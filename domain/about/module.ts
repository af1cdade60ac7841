import type { DomainModule } from "../sync/module";
import { aboutRoutes } from "./routes";

export const aboutModule: DomainModule = { routes: aboutRoutes };
