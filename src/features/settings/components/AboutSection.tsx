import LifeBuoyIcon from "lucide-react-native/icons/life-buoy";
import ShieldCheckIcon from "lucide-react-native/icons/shield-check";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { useServices } from "core/services/use-services";
import { spacing } from "core/theme/theme";
import { MenuItem } from "shared/components/MenuItem";
import { SectionHeading } from "shared/components/SectionHeading";
import { Text } from "shared/components/Text";
import { useOpenPrivacyPage } from "shared/hooks/use-open-privacy-page";
import { useOpenUrl } from "shared/hooks/use-open-url";
import { useSupportEmail } from "../hooks/use-support-email";

export function AboutSection(): ReactNode {
  const { appVersion } = useServices();
  const supportEmail = useSupportEmail();
  const openUrl = useOpenUrl();
  const openPrivacyPage = useOpenPrivacyPage();
  return (
    <>
      <SectionHeading title="About" />
      <MenuItem
        icon={ShieldCheckIcon}
        label="Privacy"
        description="What we store and who sees it"
        onPress={openPrivacyPage}
      />
      {supportEmail ? (
        <MenuItem
          icon={LifeBuoyIcon}
          label="Get help"
          description={supportEmail}
          onPress={() =>
            void openUrl(`mailto:${supportEmail}`, `No mail app found. Write to ${supportEmail}.`)
          }
        />
      ) : null}
      <Text variant="caption" color="hint" align="center" style={styles.version}>
        Kithline {appVersion}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({ version: { marginTop: spacing.xl } });
