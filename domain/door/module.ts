import type { DomainModule } from "../sync/module";

export const doorModule: DomainModule = {};
