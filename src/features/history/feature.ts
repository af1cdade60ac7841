import type { AppFeature } from "core/features/feature";
import { HomeConnections } from "./components/HomeConnections";
import { HistoryPage } from "./pages/HistoryPage";
import { PlacePage } from "./pages/PlacePage";

declare module "core/navigation/routes" {
  interface StackRoutes {
    History: undefined;
    Place: { place: string };
  }
}

export const historyFeature: AppFeature = {
  pages: {
    History: { component: HistoryPage, path: "history" },
    Place: { component: PlacePage, path: "places/:place" },
  },
  slots: { homeSections: HomeConnections },
};
