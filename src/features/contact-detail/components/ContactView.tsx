import type { Contact } from "@kithline/domain/contacts/contact";
import PlusIcon from "lucide-react-native/icons/plus";
import { type ReactNode, useState } from "react";
import { StyleSheet } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { spacing } from "core/theme/theme";
import { SyncStatusBar } from "features/sync";
import { TimelineHeader, TimelineListItem, useOpenLogSheet, useTimeline } from "features/timeline";
import { Button } from "shared/components/Button";
import { List } from "shared/components/List";
import { PillTabs } from "shared/components/PillTabs";
import { Column, Row } from "shared/components/Stack";
import { TopBar } from "shared/components/TopBar";
import { ContactDetails } from "./ContactDetails";
import { ContactHeader } from "./ContactHeader";
import { ContactTopBar } from "./ContactTopBar";

const TABS = [
  { value: "timeline", label: "Timeline" },
  { value: "details", label: "Details" },
] as const;

export function ContactView({ contact }: { contact: Contact }): ReactNode {
  const { bottom } = useSafeAreaInsets();
  const timeline = useTimeline(contact);
  const openLogSheet = useOpenLogSheet();
  const [tab, setTab] = useState<"timeline" | "details">("timeline");
  const [isScrolled, setIsScrolled] = useState(false);

  const timelineHeader = <TimelineHeader contact={contact} timeline={timeline} />;
  // A search takes the whole page, so that the keyboard does not cover its results.
  const header = timeline.isSearching ? (
    timelineHeader
  ) : (
    <Column gap="md">
      <ContactHeader contact={contact} />
      <Row gutter gap="sm" justify="space-between">
        <PillTabs label="Sections" options={TABS} value={tab} onChange={setTab} />
        <Button
          variant="secondary"
          size="small"
          icon={PlusIcon}
          label="Log"
          onPress={() => openLogSheet([contact])}
        />
      </Row>
      {tab === "timeline" ? timelineHeader : <ContactDetails contact={contact} />}
    </Column>
  );

  return (
    <Column fill style={{ paddingBottom: bottom }}>
      <KeyboardAvoidingView behavior="padding" style={styles.page}>
        {timeline.isSearching ? (
          <TopBar title={contact.name} />
        ) : (
          <ContactTopBar contact={contact} isOpaque={isScrolled} />
        )}
        <List
          data={tab === "timeline" ? timeline.rows : []}
          keyExtractor={(row) => row.key}
          getItemType={(row) => row.type}
          renderItem={({ item }) => <TimelineListItem row={item} now={timeline.now} />}
          ListHeaderComponent={header}
          contentContainerStyle={styles.content}
          maintainVisibleContentPosition={{ disabled: true }}
          keyboardShouldPersistTaps="handled"
          onScroll={(event) => setIsScrolled(event.nativeEvent.contentOffset.y > spacing.md)}
        />
        <SyncStatusBar />
      </KeyboardAvoidingView>
    </Column>
  );
}

const styles = StyleSheet.create({ page: { flex: 1 }, content: { paddingBottom: spacing.xxl } });
