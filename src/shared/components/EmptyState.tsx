import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { spacing, type Tone } from "core/theme/theme";
import { IconBadge } from "./IconBadge";
import { Column, Row } from "./Stack";
import { Text } from "./Text";

interface EmptyStateProps {
  icon: LucideIcon;
  tone?: Tone;
  title: string;
  message: string;
  /** Buttons for the next step. */
  children?: ReactNode;
}

export function EmptyState({ icon, tone, title, message, children }: EmptyStateProps): ReactNode {
  return (
    <Column align="center" justify="center" gap="xl" style={styles.container}>
      <IconBadge icon={icon} tone={tone} size={80} />
      <Column gap="sm" style={styles.text}>
        <Text variant="title" align="center" role="heading">
          {title}
        </Text>
        <Text variant="small" color="secondary" align="center">
          {message}
        </Text>
      </Column>
      {children ? (
        <Row wrap gap="sm" justify="center">
          {children}
        </Row>
      ) : null}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, paddingHorizontal: spacing.lg, paddingVertical: spacing.xxl },
  text: { maxWidth: 288 },
});
