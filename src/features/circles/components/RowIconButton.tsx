import type { ComponentProps, ReactNode } from "react";
import { StyleSheet } from "react-native";
import { spacing } from "core/theme/theme";
import { IconButton } from "shared/components/IconButton";

/** The last control of a row. Its icon, rather than its touch target, lines up with the gutter. */
export function RowIconButton(props: ComponentProps<typeof IconButton>): ReactNode {
  return <IconButton variant="plain" style={styles.button} {...props} />;
}

const styles = StyleSheet.create({ button: { marginRight: -spacing.md } });
