import type { AppFeature } from "core/features/feature";

declare module "core/navigation/routes" {
  interface StackRoutes {
    Circle: { circleId: string };
  }
}

export const circlesFeature: AppFeature = {};
