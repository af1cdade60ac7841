import UsersIcon from "lucide-react-native/icons/users";
import type { AppFeature } from "core/features/feature";
import { NewContactMenuItem } from "./components/NewContactMenuItem";
import { ContactsPage } from "./pages/ContactsPage";
import { DeletedContactsPage } from "./pages/DeletedContactsPage";
import { DiscoverMembersPage } from "./pages/DiscoverMembersPage";
import { DuplicateContactsPage } from "./pages/DuplicateContactsPage";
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
    DiscoverMembers: { searchText: string } | undefined;
    DuplicateContacts: undefined;
    DeletedContacts: undefined;
  }
}

export const contactsFeature: AppFeature = {
  tab: { name: "Contacts", component: ContactsPage, icon: UsersIcon },
  pages: {
    NewContact: { component: NewContactPage, path: "new-contact" },
    EditContact: { component: EditContactPage, path: "contacts/:contactId/edit" },
    DiscoverMembers: { component: DiscoverMembersPage, path: "discover" },
    DuplicateContacts: { component: DuplicateContactsPage, path: "duplicates" },
    DeletedContacts: { component: DeletedContactsPage, path: "recently-deleted" },
  },
  slots: { newMenu: NewContactMenuItem },
};
