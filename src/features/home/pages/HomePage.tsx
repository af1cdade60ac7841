import QrCodeIcon from "lucide-react-native/icons/qr-code";
import ScanLineIcon from "lucide-react-native/icons/scan-line";
import type { ReactNode } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { Slot } from "core/features/Slot";
import { useAppNavigation } from "core/navigation/use-app-navigation";
import { spacing } from "core/theme/theme";
import { Button } from "shared/components/Button";
import { Column, Row } from "shared/components/Stack";
import { HomeNotices } from "../components/HomeNotices";

export function HomePage(): ReactNode {
  const { openPage } = useAppNavigation();
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <Column gutter gap="md">
        <Row gap="sm">
          <Button
            fill
            variant="secondary"
            icon={QrCodeIcon}
            label="My QR"
            onPress={() => openPage("MyQr")}
          />
          <Button fill icon={ScanLineIcon} label="Scan" onPress={() => openPage("Scanner")} />
        </Row>
        <HomeNotices />
        <Slot name="homeNotices" />
      </Column>
      <Slot name="homeSections" />
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1, paddingBottom: spacing.lg } });
