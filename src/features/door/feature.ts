import type { AppFeature } from "core/features/feature";

declare module "core/navigation/routes" {
  interface StackRoutes {
    Door: { eventId: string };
  }
}

export const doorFeature: AppFeature = {};
