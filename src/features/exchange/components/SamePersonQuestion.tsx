import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { spacing } from "core/theme/theme";
import { Chip } from "shared/components/Chip";
import { Panel } from "shared/components/Panel";
import { Row } from "shared/components/Stack";
import { Text } from "shared/components/Text";
import { formatHeadline, formatList } from "shared/utils/format";
import type { SamePersonChoice } from "../hooks/use-same-person";

const QUESTION = "Is this the same person?";

export function SamePersonQuestion({ choice }: { choice: SamePersonChoice }): ReactNode {
  const { match, isSamePerson, setIsSamePerson } = choice;
  if (!match) return null;
  const headline = formatHeadline(match.person);
  const contactLabel = headline ? `${match.person.name} (${headline})` : match.person.name;

  return (
    <Panel isPadded={false} style={styles.panel}>
      <Text weight="semibold">{QUESTION}</Text>
      <Text variant="small" color="secondary">
        Your contact {contactLabel} has the same {formatList(match.reasons)}.
        {isSamePerson && " What you saved about them stays."}
      </Text>
      <Row wrap role="radiogroup" aria-label={QUESTION} style={styles.answers}>
        <Chip
          label="Same person"
          isSelected={isSamePerson === true}
          onPress={() => setIsSamePerson(true)}
        />
        <Chip
          label="Someone else"
          isSelected={isSamePerson === false}
          onPress={() => setIsSamePerson(false)}
        />
      </Row>
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: {
    marginTop: spacing.md,
    marginBottom: spacing.sm,
    padding: spacing.md,
    paddingBottom: spacing.xs,
  },
  answers: { columnGap: spacing.sm, marginTop: spacing.xs },
});
