import type { AppFeature } from "core/features/feature";
import {
  ExportGroupMenuItem,
  ImportMenuItem,
  ShareContactMenuItem,
} from "./components/TransferMenuItems";
import { TransferSettings } from "./components/TransferSettings";
import { ImportPage } from "./pages/ImportPage";

declare module "core/navigation/routes" {
  interface StackRoutes {
    Import: undefined;
  }
}

export const transferFeature: AppFeature = {
  pages: { Import: { component: ImportPage, path: "import" } },
  slots: {
    settings: TransferSettings,
    addContactMenu: ImportMenuItem,
    contactMenu: ShareContactMenuItem,
    contactGroupMenu: ExportGroupMenuItem,
  },
};
