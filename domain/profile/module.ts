import type { DomainModule } from "../sync/module";
import { updateProfile } from "./commands";
import { profileRoutes } from "./routes";
import { userCollection } from "./user";

export const profileModule: DomainModule = {
  routes: profileRoutes,
  collections: [userCollection],
  commands: [updateProfile],
};
