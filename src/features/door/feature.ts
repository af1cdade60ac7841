import type { AppFeature } from "core/features/feature";
import { CheckInStats } from "./components/CheckInStats";
import { TicketCodeSheet } from "./components/TicketCodeSheet";
import { DoorPage } from "./pages/DoorPage";
import { GuestListPage } from "./pages/GuestListPage";

declare module "core/navigation/routes" {
  interface StackRoutes {
    Door: { eventId: string };
    GuestList: { eventId: string; filter?: "issued" };
  }
}

export const doorFeature: AppFeature = {
  pages: {
    Door: { component: DoorPage, path: "events/:eventId/door" },
    GuestList: { component: GuestListPage, path: "events/:eventId/guest-list" },
  },
  slots: { eventCheckIns: CheckInStats },
  codeSheets: { ticket: TicketCodeSheet },
};
