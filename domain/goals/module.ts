import type { DomainModule } from "../sync/module";

export const goalModule: DomainModule = {};
