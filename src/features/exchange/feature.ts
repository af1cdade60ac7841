import type { AppFeature } from "core/features/feature";
import { DecoderPreloader } from "./components/DecoderPreloader";
import { ExchangeMenuItems } from "./components/ExchangeMenuItems";
import { FinishScanButton } from "./components/FinishScanButton";
import { ProfileCodeSheet } from "./components/ProfileCodeSheet";
import { WaitingBadge } from "./components/WaitingBadge";
import { MyQrPage } from "./pages/MyQrPage";
import { ScannerPage } from "./pages/ScannerPage";

declare module "core/navigation/routes" {
  interface StackRoutes {
    MyQr: undefined;
    Scanner: undefined;
  }
}

export const exchangeFeature: AppFeature = {
  pages: {
    MyQr: { component: MyQrPage, path: "my-qr" },
    Scanner: { component: ScannerPage, path: "scan" },
  },
  slots: {
    session: DecoderPreloader,
    newMenu: ExchangeMenuItems,
    contactBadges: WaitingBadge,
    refusedWriteActions: FinishScanButton,
  },
  codeSheets: { profile: ProfileCodeSheet },
};
