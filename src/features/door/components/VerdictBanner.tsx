import { joinNonEmpty } from "@kithline/domain/text";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { radius, spacing } from "core/theme/theme";
import { useTheme } from "core/theme/use-theme";
import { Icon } from "shared/components/Icon";
import { Column, Row } from "shared/components/Stack";
import { Text } from "shared/components/Text";
import type { VerdictDisplay } from "../verdict-display";

export function VerdictBanner({ display }: { display: VerdictDisplay }): ReactNode {
  const { tone, icon, headline, guestName, detail } = display;
  const backgroundColor = useTheme().tones[tone].background;
  return (
    <Row accessible role="status" gap="md" style={[styles.banner, { backgroundColor }]}>
      <Icon icon={icon} size={44} color={tone} />
      <Column fill>
        <Text variant="display" color={tone}>
          {headline}
        </Text>
        <Text weight="medium" color={tone} numberOfLines={3}>
          {joinNonEmpty([guestName, detail], " · ")}
        </Text>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({ banner: { padding: spacing.lg, borderRadius: radius.card } });
