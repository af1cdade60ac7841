import CircleDashedIcon from "lucide-react-native/icons/circle-dashed";
import type { AppFeature } from "core/features/feature";
import { ContactCircleBadges, ContactCirclesSection } from "./components/ContactCircles";
import { InviteCodeSheet } from "./components/InviteCodeSheet";
import {
  FileContactMenuItem,
  FileGroupMenuItem,
  NewCircleMenuItem,
} from "./components/SlotMenuItems";
import { CirclePage } from "./pages/CirclePage";
import { CirclesPage } from "./pages/CirclesPage";
import { DiscoverCirclesPage } from "./pages/DiscoverCirclesPage";
import { InviteToCirclePage } from "./pages/InviteToCirclePage";

declare module "core/navigation/routes" {
  interface TabRoutes {
    Circles: undefined;
  }
  interface StackRoutes {
    Circle: { circleId: string; section?: "feed" | "members" | "filed" };
    InviteToCircle: { circleId: string };
    DiscoverCircles: undefined;
  }
}

export const circlesFeature: AppFeature = {
  tab: { name: "Circles", component: CirclesPage, icon: CircleDashedIcon },
  pages: {
    Circle: { component: CirclePage, path: "circles/:circleId" },
    InviteToCircle: { component: InviteToCirclePage, path: "circles/:circleId/invite" },
    DiscoverCircles: { component: DiscoverCirclesPage, path: "discover-circles" },
  },
  slots: {
    newMenu: NewCircleMenuItem,
    contactBadges: ContactCircleBadges,
    contactMenu: FileContactMenuItem,
    contactDetails: ContactCirclesSection,
    contactGroupMenu: FileGroupMenuItem,
  },
  codeSheets: { circle: InviteCodeSheet },
};
