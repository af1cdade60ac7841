import UsersIcon from "lucide-react-native/icons/users";
import type { AppFeature } from "core/features/feature";
import { ContactsPage } from "./pages/ContactsPage";
import { EditContactPage } from "./pages/EditContactPage";
import { NewContactPage } from "./pages/NewContactPage";

declare module "core/navigation/routes" {
  interface TabRoutes {
    Contacts: undefined;
  }
  interface StackRoutes {
    Contact: { contactId: string };
    NewContact: undefined;
    EditContact: { contactId: string };
  }
}

export const contactsFeature: AppFeature = {
  tab: { name: "Contacts", component: ContactsPage, icon: UsersIcon },
  pages: {
    NewContact: { component: NewContactPage, path: "new-contact" },
    EditContact: { component: EditContactPage, path: "contacts/:contactId/edit" },
  },
};
