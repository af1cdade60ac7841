import type { DomainModule } from "../sync/module";

export const reminderModule: DomainModule = {};
