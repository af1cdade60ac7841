import TicketIcon from "lucide-react-native/icons/ticket";
import type { AppFeature } from "core/features/feature";
import { EventCodeSheet } from "./components/EventCodeSheet";
import { NewEventMenuItem } from "./components/NewEventMenuItem";
import { RunningEventPlace } from "./components/RunningEventPlace";
import { EditEventPage } from "./pages/EditEventPage";
import { EventPage } from "./pages/EventPage";
import { EventPeoplePage } from "./pages/EventPeoplePage";
import { EventsPage } from "./pages/EventsPage";
import { NewEventPage } from "./pages/NewEventPage";

declare module "core/navigation/routes" {
  interface TabRoutes {
    Events: undefined;
  }
  interface StackRoutes {
    Event: { eventId: string };
    NewEvent: undefined;
    EditEvent: { eventId: string };
    EventPeople: { eventId: string };
  }
}

export const eventsFeature: AppFeature = {
  tab: { name: "Events", component: EventsPage, icon: TicketIcon },
  pages: {
    Event: { component: EventPage, path: "events/:eventId" },
    NewEvent: { component: NewEventPage, path: "new-event" },
    EditEvent: { component: EditEventPage, path: "events/:eventId/edit" },
    EventPeople: { component: EventPeoplePage, path: "events/:eventId/people" },
  },
  slots: { session: RunningEventPlace, newMenu: NewEventMenuItem },
  codeSheets: { event: EventCodeSheet },
};
