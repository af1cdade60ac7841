import QrCodeIcon from "lucide-react-native/icons/qr-code";
import ScanLineIcon from "lucide-react-native/icons/scan-line";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { useDrawer } from "core/drawer/use-drawer";
import { useAppNavigation } from "core/navigation/use-app-navigation";
import { spacing } from "core/theme/theme";
import { Button } from "shared/components/Button";
import { Row } from "shared/components/Stack";

/** Buttons rather than rows, so that swapping cards stands out from the rest of the New menu. */
export function ExchangeMenuItems(): ReactNode {
  const { closeDrawer } = useDrawer();
  const { openPage } = useAppNavigation();

  function closeMenuAndOpen(pageName: "MyQr" | "Scanner"): void {
    closeDrawer();
    openPage(pageName);
  }

  return (
    <Row gutter gap="sm" style={styles.row}>
      <Button
        fill
        variant="secondary"
        icon={QrCodeIcon}
        label="My QR"
        onPress={() => closeMenuAndOpen("MyQr")}
      />
      <Button
        fill
        icon={ScanLineIcon}
        label="Scan QR"
        onPress={() => closeMenuAndOpen("Scanner")}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: spacing.sm } });
