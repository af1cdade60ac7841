import type { DomainModule } from "../sync/module";
import { circleCollection } from "./circle";
import { mutualCirclesCollection, updateContactUserIds } from "./mutual-circles";
import { circleRoutes } from "./routes";

export const circleModule: DomainModule = {
  routes: circleRoutes,
  collections: [circleCollection, mutualCirclesCollection],
  triggers: [updateContactUserIds],
};
