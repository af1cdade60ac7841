import type { Card } from "@kithline/domain/profile/card";
import type { AppFeature } from "core/features/feature";
import { MessageAllMenuItem, NewBroadcastMenuItem } from "./components/BroadcastMenuItems";
import { BroadcastPage } from "./pages/BroadcastPage";

declare module "core/navigation/routes" {
  interface StackRoutes {
    Broadcast: { circleId?: string; contactIds?: string[]; members?: Card[] } | undefined;
  }
}

export const broadcastFeature: AppFeature = {
  pages: { Broadcast: { component: BroadcastPage } },
  slots: { newMenu: NewBroadcastMenuItem, contactGroupMenu: MessageAllMenuItem },
};
