import type { ImportPlan } from "@kithline/domain/transfer/import-plan";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { radius, spacing, type Tone } from "core/theme/theme";
import { useTheme } from "core/theme/use-theme";
import { Panel } from "shared/components/Panel";
import { Row } from "shared/components/Stack";
import { Text } from "shared/components/Text";
import { Touchable } from "shared/components/Touchable";

export type PlanGroup = "newPeople" | "existingPeople" | "problems";

export const PLAN_GROUPS: { group: PlanGroup; label: string; tone: Tone }[] = [
  { group: "newPeople", label: "new", tone: "accent" },
  { group: "existingPeople", label: "already here", tone: "blue" },
  { group: "problems", label: "unreadable", tone: "amber" },
];

interface PlanSummaryProps {
  plan: ImportPlan;
  sourceName: string;
  selectedGroup: PlanGroup;
  onSelectGroup: (group: PlanGroup) => void;
}

/** The three counts, which are also the tabs of the list below. */
export function PlanSummary({
  plan,
  sourceName,
  selectedGroup,
  onSelectGroup,
}: PlanSummaryProps): ReactNode {
  const { tones } = useTheme();
  return (
    <Panel style={styles.panel}>
      <Text
        variant="small"
        weight="medium"
        color="secondary"
        numberOfLines={1}
        style={styles.sourceName}
      >
        {sourceName}
      </Text>
      <Row wrap role="tablist" aria-label="People to show" align="stretch">
        {PLAN_GROUPS.map(({ group, label, tone }) => {
          const isSelected = group === selectedGroup;
          const countText = plan[group].length.toLocaleString();
          return (
            <Touchable
              key={group}
              role="tab"
              aria-label={`${countText} ${label}`}
              aria-selected={isSelected}
              style={[styles.tab, isSelected && { backgroundColor: tones[tone].background }]}
              onPress={() => onSelectGroup(group)}
            >
              <Text variant="display" color={isSelected ? tone : "main"}>
                {countText}
              </Text>
              <Text variant="caption" weight="medium" color={isSelected ? tone : "secondary"}>
                {label}
              </Text>
            </Touchable>
          );
        })}
      </Row>
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { padding: spacing.sm, gap: spacing.sm },
  sourceName: { paddingHorizontal: spacing.sm, paddingTop: spacing.xs },
  tab: { flexGrow: 1, minWidth: "30%", padding: spacing.sm, borderRadius: radius.control },
});
