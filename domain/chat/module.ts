import type { DomainModule } from "../sync/module";

export const chatModule: DomainModule = {};
