import type { AppFeature } from "core/features/feature";
import { SyncSettings } from "./components/SyncSettings";
import { UnsentChangesPage } from "./pages/UnsentChangesPage";

declare module "core/navigation/routes" {
  interface StackRoutes {
    UnsentChanges: undefined;
  }
}

export const syncFeature: AppFeature = {
  pages: { UnsentChanges: { component: UnsentChangesPage, path: "unsent" } },
  slots: { settings: SyncSettings },
};
