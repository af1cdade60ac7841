import { toast } from "@backpackapp-io/react-native-toast";
import { parseCode } from "@kithline/domain/codes/codes";
import type { ReactNode } from "react";
import { useDrawer } from "core/drawer/use-drawer";
import { useServices } from "core/services/use-services";
import { useDuplicateSearchPreparation } from "features/contacts";
import { ScannedCodeSheet } from "../components/ScannedCodeSheet";
import { ScannerView } from "../components/ScannerView";
import { useCardPrefetch } from "../hooks/use-card-query";

export function ScannerPage(): ReactNode {
  const services = useServices();
  const { openDrawer } = useDrawer();
  const prefetchCard = useCardPrefetch();
  useDuplicateSearchPreparation();

  function handleScan(text: string): void {
    // The look-up travels while the sheet renders.
    const scanned = parseCode(text);
    if (scanned?.kind === "profile") prefetchCard(scanned.code);
    services.playHaptic("success");
    // The previous person's toast would cover this preview's controls.
    toast.remove();
    openDrawer(<ScannedCodeSheet text={text} isScanned />, { hasClearBackdrop: true });
  }

  return <ScannerView title="Scan" onScan={handleScan} />;
}
