import type { AppFeature } from "core/features/feature";

declare module "core/navigation/routes" {
  interface StackRoutes {
    Conversation: { memberId: string };
  }
}

export const chatFeature: AppFeature = {};
