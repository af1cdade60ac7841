import type { AppFeature } from "core/features/feature";
import { SafetySettings } from "./components/SafetySettings";
import { BlockedMembersPage } from "./pages/BlockedMembersPage";

declare module "core/navigation/routes" {
  interface StackRoutes {
    BlockedMembers: undefined;
  }
}

export const safetyFeature: AppFeature = {
  pages: { BlockedMembers: { component: BlockedMembersPage, path: "blocked" } },
  slots: { settings: SafetySettings },
};
