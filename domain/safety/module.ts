import type { DomainModule } from "../sync/module";

export const safetyModule: DomainModule = {};
