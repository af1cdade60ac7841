import UsersIcon from "lucide-react-native/icons/users";
import type { AppFeature } from "core/features/feature";
import { ContactPage } from "./pages/ContactPage";
import { ContactsPage } from "./pages/ContactsPage";

declare module "core/navigation/routes" {
  interface TabRoutes {
    Contacts: undefined;
  }
  interface StackRoutes {
    Contact: { contactId: string };
  }
}

export const contactsFeature: AppFeature = {
  tab: { name: "Contacts", component: ContactsPage, icon: UsersIcon },
  pages: { Contact: { component: ContactPage, path: "contacts/:contactId" } },
};
