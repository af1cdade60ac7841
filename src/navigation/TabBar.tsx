import type { BottomTabBarProps } from "@react-navigation/bottom-tabs";
import type { ReactNode } from "react";
import { View } from "react-native";
import type { AppFeature } from "core/features/feature";
import { radius, spacing } from "core/theme/theme";
import { createThemedStyles } from "core/theme/use-theme";
import { SyncStatusBar } from "features/sync";
import { Icon } from "shared/components/Icon";
import { Row } from "shared/components/Stack";
import { Text } from "shared/components/Text";
import { Touchable } from "shared/components/Touchable";
import { appTabs } from "./features";

const MAX_BADGE_COUNT = 99;

interface TabButtonProps {
  tab: NonNullable<AppFeature["tab"]>;
  isSelected: boolean;
  onPress: () => void;
}

function TabButton({ tab, isSelected, onPress }: TabButtonProps): ReactNode {
  const styles = useStyles();
  const badgeCount = tab.useBadgeCount?.() ?? 0;
  const color = isSelected ? "main" : "hint";
  return (
    <Touchable
      role="tab"
      aria-selected={isSelected}
      aria-label={badgeCount > 0 ? `${tab.name}, ${badgeCount} new` : tab.name}
      style={styles.tab}
      onPress={onPress}
    >
      <Icon icon={tab.icon} size={24} color={color} />
      <Text
        variant="caption"
        weight={isSelected ? "semibold" : "medium"}
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={1.2}
      >
        {tab.name}
      </Text>
      {badgeCount > 0 && (
        <View style={styles.badge}>
          <Text
            variant="caption"
            weight="semibold"
            color="page"
            align="center"
            allowFontScaling={false}
          >
            {badgeCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : badgeCount}
          </Text>
        </View>
      )}
    </Touchable>
  );
}

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const styles = useStyles();
  return (
    <View>
      <SyncStatusBar />
      <Row role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
        {appTabs.map((tab, index) => (
          <TabButton
            key={tab.name}
            tab={tab}
            isSelected={index === state.index}
            onPress={() => navigation.navigate(tab.name)}
          />
        ))}
      </Row>
    </View>
  );
}

const useStyles = createThemedStyles(({ isDark, colors, tones }) => ({
  bar: {
    backgroundColor: isDark ? colors.card : colors.page,
    borderTopWidth: 1,
    borderTopColor: colors.hairline,
  },
  tab: { flex: 1, alignItems: "center", gap: 2, paddingVertical: spacing.sm },
  badge: {
    position: "absolute",
    top: 3,
    left: "55%",
    minWidth: 18,
    paddingHorizontal: spacing.xs,
    borderRadius: radius.full,
    backgroundColor: tones.accent.foreground,
  },
}));
