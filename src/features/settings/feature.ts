import type { AppFeature } from "core/features/feature";
import { SettingsPage } from "./pages/SettingsPage";

declare module "core/navigation/routes" {
  interface StackRoutes {
    Settings: undefined;
  }
}

export const settingsFeature: AppFeature = {
  pages: { Settings: { component: SettingsPage, path: "settings" } },
};
