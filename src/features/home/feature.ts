import HouseIcon from "lucide-react-native/icons/house";
import type { AppFeature } from "core/features/feature";
import { HomePage } from "./pages/HomePage";

export const homeFeature: AppFeature = {
  tab: { name: "Home", component: HomePage, icon: HouseIcon },
};
