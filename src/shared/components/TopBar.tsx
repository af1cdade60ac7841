import ChevronLeftIcon from "lucide-react-native/icons/chevron-left";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useAppNavigation } from "core/navigation/use-app-navigation";
import { layout, spacing } from "core/theme/theme";
import { IconButton } from "./IconButton";
import { Column, Row } from "./Stack";
import { Text } from "./Text";

export interface TopBarProps {
  /** A string is centred. Other content fills the space between the buttons. */
  title?: ReactNode;
  /** Defaults to a Back button. Pass `null` for none. */
  left?: ReactNode;
  right?: ReactNode;
}

function BackButton(): ReactNode {
  const { goBack } = useAppNavigation();
  return <IconButton icon={ChevronLeftIcon} label="Back" onPress={goBack} />;
}

export function TopBar({ title, left = <BackButton />, right }: TopBarProps): ReactNode {
  const { top } = useSafeAreaInsets();
  return (
    <Row gutter gap="md" style={[styles.bar, { paddingTop: top + spacing.md }]}>
      <Row style={styles.side}>{left}</Row>
      <Column fill>
        {typeof title === "string" ? (
          <Text variant="title" align="center" role="heading" numberOfLines={1}>
            {title}
          </Text>
        ) : (
          title
        )}
      </Column>
      <Row gap="sm" justify="flex-end" style={styles.side}>
        {right}
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { paddingBottom: spacing.md },
  side: { minWidth: layout.touchTarget, minHeight: layout.touchTarget },
});
