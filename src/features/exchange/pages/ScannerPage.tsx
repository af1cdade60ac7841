import { toast } from "@backpackapp-io/react-native-toast";
import { parseCode } from "@kithline/domain/codes/codes";
import { profileRoutes } from "@kithline/domain/profile/routes";
import type { ReactNode } from "react";
import { useDrawer } from "core/drawer/use-drawer";
import { useServices } from "core/services/use-services";
import { useDuplicateSearchPreparation } from "features/contacts";
import { useRoutePrefetch } from "store/sync/use-route-query";
import { ScannedCodeSheet } from "../components/ScannedCodeSheet";
import { ScannerView } from "../components/ScannerView";

export function ScannerPage(): ReactNode {
  const services = useServices();
  const { openDrawer } = useDrawer();
  const prefetchCard = useRoutePrefetch(profileRoutes.getCard);
  useDuplicateSearchPreparation();

  function handleScan(text: string): void {
    // The look-up travels while the sheet renders.
    const scanned = parseCode(text);
    if (scanned?.kind === "profile") prefetchCard({ shareToken: scanned.code });
    services.playHaptic("success");
    // The previous person's toast would cover this preview's controls.
    toast.remove();
    openDrawer(<ScannedCodeSheet text={text} isScanned />, { hasClearBackdrop: true });
  }

  return <ScannerView title="Scan" onScan={handleScan} />;
}
