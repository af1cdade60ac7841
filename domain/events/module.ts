import type { DomainModule } from "../sync/module";

export const eventModule: DomainModule = {};
