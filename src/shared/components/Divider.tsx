import type { ReactNode } from "react";
import { View } from "react-native";
import { spacing } from "core/theme/theme";
import { useTheme } from "core/theme/use-theme";

/** A hairline, with `margin` above and below it. */
export function Divider({ margin }: { margin?: keyof typeof spacing }): ReactNode {
  const backgroundColor = useTheme().colors.hairline;
  return <View style={{ height: 1, marginVertical: margin && spacing[margin], backgroundColor }} />;
}
