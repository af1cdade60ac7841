import type { DomainModule } from "../sync/module";
import { blockedMemberCollection } from "./blocked-member";
import { blockMember, createReport, unblockMember } from "./commands";
import { safetyRoutes } from "./routes";

export const safetyModule: DomainModule = {
  routes: safetyRoutes,
  collections: [blockedMemberCollection],
  commands: [blockMember, unblockMember, createReport],
};
