import type { DomainModule } from "../sync/module";

export const transferModule: DomainModule = {};
