import type { DomainModule } from "../sync/module";

export const circleModule: DomainModule = {};
