import type { Card } from "@kithline/domain/profile/card";
import type { AppFeature } from "core/features/feature";

declare module "core/navigation/routes" {
  interface StackRoutes {
    Broadcast: { circleId?: string; contactIds?: string[]; members?: Card[] } | undefined;
  }
}

export const broadcastFeature: AppFeature = {};
