import type { ReactNode } from "react";
import { View, type ViewProps } from "react-native";
import { radius, spacing } from "core/theme/theme";
import { createThemedStyles } from "core/theme/use-theme";

interface PanelProps extends ViewProps {
  /** Turn it off for rows and banners, which reach the edges. */
  isPadded?: boolean;
}

/** A bordered surface. "Card" is taken: it means a member's shared fields. */
export function Panel({ isPadded = true, style, ...props }: PanelProps): ReactNode {
  const styles = useStyles();
  return <View style={[styles.panel, isPadded && styles.padded, style]} {...props} />;
}

const useStyles = createThemedStyles(({ colors }) => ({
  panel: {
    overflow: "hidden",
    backgroundColor: colors.card,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.hairline,
  },
  padded: { padding: spacing.lg, gap: spacing.md },
}));
