import { toast } from "@backpackapp-io/react-native-toast";
import type { ReactNode } from "react";
import { useDrawer } from "core/drawer/use-drawer";
import { useServices } from "core/services/use-services";
import { useDuplicateSearchPreparation } from "features/contacts";
import { ScannedCodeSheet } from "../components/ScannedCodeSheet";
import { ScannerView } from "../components/ScannerView";

export function ScannerPage(): ReactNode {
  const services = useServices();
  const { openDrawer } = useDrawer();
  useDuplicateSearchPreparation();

  function handleScan(text: string): void {
    services.playHaptic("success");
    // The previous person's toast would cover this preview's controls.
    toast.remove();
    openDrawer(<ScannedCodeSheet text={text} isScanned />, { hasClearBackdrop: true });
  }

  return <ScannerView title="Scan" onScan={handleScan} />;
}
