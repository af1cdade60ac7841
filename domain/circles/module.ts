import type { DomainModule } from "../sync/module";
import { circleCollection } from "./circle";
import * as commands from "./commands";
import { circleInvitationCollection } from "./invitation";
import { mutualCirclesCollection, updateContactUserIds } from "./mutual-circles";
import { ownPostCollection } from "./post";
import { postRoutes } from "./post-routes";
import { circleRoutes } from "./routes";

export const circleModule: DomainModule = {
  routes: { ...circleRoutes, ...postRoutes },
  collections: [
    circleCollection,
    circleInvitationCollection,
    ownPostCollection,
    mutualCirclesCollection,
  ],
  commands: Object.values(commands),
  triggers: [updateContactUserIds],
};
