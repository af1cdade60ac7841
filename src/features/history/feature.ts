import type { AppFeature } from "core/features/feature";

declare module "core/navigation/routes" {
  interface StackRoutes {
    History: undefined;
    Place: { place: string };
  }
}

export const historyFeature: AppFeature = {};
