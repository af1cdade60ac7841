import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { layout, spacing } from "core/theme/theme";
import { Button } from "./Button";
import { Row } from "./Stack";
import { Text } from "./Text";

interface SectionHeadingProps {
  title: string;
  action?: { label: string; onPress: () => void };
}

export function SectionHeading({ title, action }: SectionHeadingProps): ReactNode {
  return (
    <Row gutter gap="md" justify="space-between" style={styles.heading}>
      <Text variant="small" weight="semibold" role="heading">
        {title}
      </Text>
      {action && <Button variant="link" {...action} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  heading: { minHeight: layout.touchTarget + spacing.xs, paddingTop: spacing.xs },
});
