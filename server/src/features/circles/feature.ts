import { circleRoutes } from "@kithline/domain/circles/routes";
import type { ServerFeature } from "../../feature";
import { handleRoute } from "../../http/route-handler";
import { circleRepository, mutualCirclesRepository } from "./circle-repository";
import { listMembers } from "./member-list";

export const circleFeature: ServerFeature = {
  repositories: [circleRepository, mutualCirclesRepository],
  handlers: [
    handleRoute(circleRoutes.listMembers, (request) => listMembers(request, request.input)),
  ],
};
