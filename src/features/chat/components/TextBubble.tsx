import type { ReactNode } from "react";
import { Pressable } from "react-native";
import { spacing } from "core/theme/theme";
import { createThemedStyles } from "core/theme/use-theme";
import { Text } from "shared/components/Text";
import { useOpenUrl } from "shared/hooks/use-open-url";
import { splitTextByLinks } from "../text-links";

const OPTIONS_ACTIONS = [{ name: "longpress", label: "Message options" }];

interface TextBubbleProps {
  text: string;
  isMine: boolean;
  isUndelivered?: boolean;
  onLongPress?: () => void;
}

export function TextBubble({
  text,
  isMine,
  isUndelivered,
  onLongPress,
}: TextBubbleProps): ReactNode {
  const styles = useStyles();
  const openUrl = useOpenUrl();
  const color = isMine ? "page" : "main";
  return (
    // A screen reader could not reach the links inside a bubble that is itself a control.
    <Pressable
      accessible={false}
      tabIndex={-1}
      style={({ pressed }) => [
        styles.bubble,
        isMine && styles.mine,
        isUndelivered && styles.undelivered,
        pressed && onLongPress && styles.pressed,
      ]}
      onLongPress={onLongPress}
    >
      <Text
        color={color}
        accessibilityActions={onLongPress && OPTIONS_ACTIONS}
        onAccessibilityAction={onLongPress}
      >
        {splitTextByLinks(text).map(({ text: segmentText, url }, index) =>
          url ? (
            <Text
              key={index}
              role="link"
              color={color}
              style={styles.link}
              onPress={() => openUrl(url)}
              onLongPress={onLongPress}
            >
              {segmentText}
            </Text>
          ) : (
            segmentText
          ),
        )}
      </Text>
    </Pressable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bubble: {
    maxWidth: "80%",
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: spacing.lg,
    backgroundColor: colors.muted,
  },
  mine: { backgroundColor: colors.main },
  undelivered: { backgroundColor: colors.secondary },
  pressed: { opacity: 0.8 },
  link: { textDecorationLine: "underline" },
}));
