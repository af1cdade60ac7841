import type { AppFeature } from "core/features/feature";

declare module "core/navigation/routes" {
  interface StackRoutes {
    Event: { eventId: string };
  }
}

export const eventsFeature: AppFeature = {};
