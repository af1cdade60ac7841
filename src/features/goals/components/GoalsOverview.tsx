import type { Goal } from "@kithline/domain/goals/goal";
import TargetIcon from "lucide-react-native/icons/target";
import type { ReactNode } from "react";
import { View } from "react-native";
import { radius, spacing } from "core/theme/theme";
import { createThemedStyles } from "core/theme/use-theme";
import { BannerPanel } from "shared/components/BannerPanel";
import { Icon } from "shared/components/Icon";
import { Column } from "shared/components/Stack";
import { GoalProgress } from "./GoalProgress";

export function GoalsOverview({ goals }: { goals: readonly Goal[] }): ReactNode {
  const styles = useStyles();
  const tile = (
    <View style={styles.tile}>
      <Icon icon={TargetIcon} size={24} color="accent" />
    </View>
  );
  return (
    <Column gutter>
      <BannerPanel tile={tile}>
        <GoalProgress isLarge goals={goals} />
      </BannerPanel>
    </Column>
  );
}

const useStyles = createThemedStyles(({ tones }) => ({
  tile: {
    padding: spacing.md,
    borderRadius: radius.card,
    backgroundColor: tones.accent.background,
  },
}));
