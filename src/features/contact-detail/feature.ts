import type { AppFeature } from "core/features/feature";
import { ContactPage } from "./pages/ContactPage";

export const contactDetailFeature: AppFeature = {
  pages: { Contact: { component: ContactPage, path: "contacts/:contactId" } },
};
