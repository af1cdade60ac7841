import type { AppFeature } from "core/features/feature";
import { AlarmSettings } from "./components/AlarmSettings";
import { ChangeEmailPage } from "./pages/ChangeEmailPage";
import { SettingsPage } from "./pages/SettingsPage";

declare module "core/navigation/routes" {
  interface StackRoutes {
    Settings: undefined;
    ChangeEmail: undefined;
  }
}

export const settingsFeature: AppFeature = {
  pages: {
    Settings: { component: SettingsPage, path: "settings" },
    ChangeEmail: { component: ChangeEmailPage, path: "settings/email" },
  },
  slots: { settings: AlarmSettings },
};
