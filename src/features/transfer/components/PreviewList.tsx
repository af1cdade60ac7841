import type { ImportPlan } from "@kithline/domain/transfer/import-plan";
import { foldText } from "@kithline/domain/text";
import { type ReactNode, useMemo, useState } from "react";
import { Keyboard, StyleSheet } from "react-native";
import { layout } from "core/theme/theme";
import { Button } from "shared/components/Button";
import { List } from "shared/components/List";
import { SearchField } from "shared/components/SearchField";
import { Column, Row } from "shared/components/Stack";
import { Text } from "shared/components/Text";
import { useDebouncedValue } from "shared/hooks/use-debounced-value";
import { useGradualItems } from "shared/hooks/use-gradual-items";
import { formatCount } from "shared/utils/format";
import type { ImportSelection } from "../hooks/use-import-selection";
import { PLAN_GROUPS, type PlanGroup, PlanSummary } from "./PlanSummary";
import { type PreviewItem, PreviewRow } from "./PreviewRow";

const MIN_SEARCHABLE_COUNT = 12;

interface PreviewListProps {
  plan: ImportPlan;
  sourceName: string;
  selection: ImportSelection;
  /** Questions about the file, shown under the counts. */
  children: ReactNode;
}

function describeGroup(plan: ImportPlan, group: PlanGroup): string {
  const isEmpty = plan[group].length === 0;
  if (group === "problems")
    return isEmpty ? "Everything could be read." : "These will be left out.";
  if (group === "existingPeople") {
    return isEmpty
      ? "Nobody here is in your contacts yet."
      : "Your contacts stay as they are. Tick anyone who is really a different person.";
  }
  if (isEmpty) return "There is nobody new.";
  if (plan.mergedCount === 0) return "Tick who to add.";
  return `${formatCount(plan.mergedCount, "repeat")} will be merged.`;
}

export function PreviewList({
  plan,
  sourceName,
  selection,
  children,
}: PreviewListProps): ReactNode {
  const [chosenGroup, setChosenGroup] = useState<PlanGroup>();
  const [searchText, setSearchText] = useState("");
  const firstFilledGroup = PLAN_GROUPS.find(({ group }) => plan[group].length > 0)?.group;
  const group = chosenGroup ?? firstFilledGroup ?? "newPeople";
  const isSearchable = group !== "problems" && plan[group].length >= MIN_SEARCHABLE_COUNT;
  const query = useDebouncedValue(isSearchable ? foldText(searchText.trim()) : "", 0);

  const people = useMemo(() => {
    const groupPeople = group === "problems" ? [] : plan[group];
    if (!query) return groupPeople;
    return groupPeople.filter(({ draft }) =>
      foldText(`${draft.name} ${draft.company ?? ""}`).includes(query),
    );
  }, [plan, group, query]);
  const items: readonly PreviewItem[] = group === "problems" ? plan.problems : people;
  const shownItems = useGradualItems(items, query, { startsEmpty: true });
  const areAllSelected = people.every((person) => selection.selectedPeople.has(person));

  const header = (
    <Column gutter gap="sm">
      <PlanSummary
        plan={plan}
        sourceName={sourceName}
        selectedGroup={group}
        onSelectGroup={setChosenGroup}
      />
      {children}
      {isSearchable && (
        <SearchField
          label="Search these people"
          placeholder="Name or company"
          value={searchText}
          onChangeText={setSearchText}
        />
      )}
      <Row gap="md" justify="space-between" style={styles.caption}>
        <Text variant="small" color="secondary">
          {query && people.length === 0 ? "Nobody here matches." : describeGroup(plan, group)}
        </Text>
        {group === "newPeople" && people.length > 1 && (
          <Button
            variant="link"
            label={areAllSelected ? "Select none" : "Select all"}
            onPress={() => selection.setSelected(people, !areAllSelected)}
          />
        )}
      </Row>
    </Column>
  );

  return (
    <List
      data={shownItems}
      extraData={selection.selectedPeople}
      keyExtractor={(item) => item.location}
      getItemType={(item) => ("draft" in item ? "person" : "problem")}
      keyboardShouldPersistTaps="handled"
      onScrollBeginDrag={Keyboard.dismiss}
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={header}
      renderItem={({ item }) => <PreviewRow item={item} selection={selection} />}
    />
  );
}

const styles = StyleSheet.create({ caption: { minHeight: layout.touchTarget } });
