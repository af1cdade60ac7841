import type { AppFeature } from "core/features/feature";
import { ProfilePage } from "./pages/ProfilePage";

declare module "core/navigation/routes" {
  interface StackRoutes {
    Profile: undefined;
  }
}

export const profileFeature: AppFeature = {
  pages: { Profile: { component: ProfilePage, path: "profile" } },
};
