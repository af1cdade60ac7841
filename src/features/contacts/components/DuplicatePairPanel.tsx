import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { useDrawer } from "core/drawer/use-drawer";
import { useAppNavigation } from "core/navigation/use-app-navigation";
import { layout, spacing } from "core/theme/theme";
import { Badge } from "shared/components/Badge";
import { Button } from "shared/components/Button";
import { Panel } from "shared/components/Panel";
import { PersonRow } from "shared/components/PersonRow";
import { Row } from "shared/components/Stack";
import { formatList } from "shared/utils/format";
import type { DuplicatePair } from "store/search/duplicate-search";
import { describeDuplicate, MergeSheet } from "./MergeSheet";

interface DuplicatePairPanelProps {
  pair: DuplicatePair;
  onDismiss: () => void;
}

export function DuplicatePairPanel({ pair, onDismiss }: DuplicatePairPanelProps): ReactNode {
  const { openDrawer } = useDrawer();
  const { openPage } = useAppNavigation();
  const contacts = [pair.person, pair.contact] as const;
  return (
    <Panel isPadded={false} style={styles.panel}>
      <Row gutter style={styles.reasons}>
        <Badge
          tone={pair.isCertain ? "accent" : "amber"}
          label={`Same ${formatList(pair.reasons)}`}
        />
      </Row>
      {contacts.map((contact) => (
        <PersonRow
          key={contact.id}
          person={contact}
          subtitle={describeDuplicate(contact)}
          onPress={() => openPage("Contact", { contactId: contact.id })}
        />
      ))}
      <Row gutter gap="sm" style={styles.actions}>
        <Button fill size="small" variant="secondary" label="Keep both" onPress={onDismiss} />
        <Button
          fill
          size="small"
          label="Review"
          onPress={() => openDrawer(<MergeSheet contacts={contacts} />)}
        />
      </Row>
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { marginHorizontal: layout.gutter, marginBottom: spacing.lg },
  reasons: { paddingTop: spacing.md, paddingBottom: spacing.xs },
  actions: { paddingVertical: spacing.md },
});
