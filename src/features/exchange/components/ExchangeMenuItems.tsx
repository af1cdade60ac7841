import QrCodeIcon from "lucide-react-native/icons/qr-code";
import ScanLineIcon from "lucide-react-native/icons/scan-line";
import type { ReactNode } from "react";
import { useAppNavigation } from "core/navigation/use-app-navigation";
import { MenuItem } from "shared/components/MenuItem";

export function ExchangeMenuItems(): ReactNode {
  const { openPage } = useAppNavigation();
  return (
    <>
      <MenuItem
        icon={ScanLineIcon}
        tone="accent"
        label="Scan QR"
        onPress={() => openPage("Scanner")}
      />
      <MenuItem icon={QrCodeIcon} tone="accent" label="My QR" onPress={() => openPage("MyQr")} />
    </>
  );
}
