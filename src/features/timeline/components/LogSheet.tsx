import type { Contact } from "@kithline/domain/contacts/contact";
import type { EntryKind } from "@kithline/domain/timeline/entry";
import { summarySchema } from "@kithline/domain/timeline/routes";
import CalendarIcon from "lucide-react-native/icons/calendar";
import UsersIcon from "lucide-react-native/icons/users";
import { type ReactNode, useState } from "react";
import { StyleSheet } from "react-native";
import { useDrawer } from "core/drawer/use-drawer";
import { spacing } from "core/theme/theme";
import { ContactPickerSheet } from "features/contacts";
import { DateTimeField } from "shared/components/DateTimeField";
import { DetailLine } from "shared/components/DetailLine";
import { FieldLabel } from "shared/components/Field";
import { IconBadge } from "shared/components/IconBadge";
import { Notice } from "shared/components/Notice";
import { Sheet } from "shared/components/Sheet";
import { Column, Row } from "shared/components/Stack";
import { Text } from "shared/components/Text";
import { Touchable } from "shared/components/Touchable";
import { useAsyncAction } from "shared/hooks/use-async-action";
import { useSheetDiscardGuard } from "shared/hooks/use-discard-guard";
import { formatCount, formatList } from "shared/utils/format";
import { KIND_DISPLAYS, MANUAL_KINDS } from "../entry-kinds";
import { useLogEntries } from "../hooks/use-log-entries";
import { useMountInstant } from "../hooks/use-mount-instant";
import { SummaryField } from "./SummaryField";

const MAX_NAME_COUNT = 2;

function formatNames(contacts: readonly Contact[]): string {
  const names = contacts.slice(0, MAX_NAME_COUNT).map((contact) => contact.name);
  const otherCount = contacts.length - names.length;
  return formatList(otherCount > 0 ? [...names, formatCount(otherCount, "other")] : names);
}

/** Tapping a kind saves at once, so the optional fields come before the kinds. */
export function LogSheet({ initialContacts }: { initialContacts: readonly Contact[] }): ReactNode {
  const { openDrawer, closeDrawer } = useDrawer();
  const logEntries = useLogEntries();
  const now = useMountInstant();
  const [contacts, setContacts] = useState(initialContacts);
  const [summary, setSummary] = useState("");
  const [customInstant, setCustomInstant] = useState<string>();
  const summaryError = summarySchema.safeParse(summary).error?.issues[0]?.message;
  const save = useAsyncAction(async (kind: EntryKind) => {
    await logEntries(contacts, { kind, at: customInstant ?? now, summary });
    closeDrawer();
  });
  useSheetDiscardGuard(summary.trim() !== "");

  function pickContacts(): void {
    openDrawer(
      <ContactPickerSheet
        isMultiple
        title="Who was there?"
        confirmLabel="Done"
        initialIds={contacts.map((contact) => contact.id)}
        onPick={setContacts}
      />,
    );
  }

  return (
    <Sheet title="Log interaction">
      <SummaryField value={summary} error={summaryError} onChangeText={setSummary} />
      <Column>
        <DetailLine
          icon={UsersIcon}
          text={formatNames(contacts) || "Nobody chosen"}
          action={{ label: "Add people", onPress: pickContacts }}
        />
        {customInstant ? (
          <DateTimeField
            label="When"
            mode="datetime"
            value={customInstant}
            max={now}
            onChange={setCustomInstant}
          />
        ) : (
          <DetailLine
            icon={CalendarIcon}
            text="Just now"
            action={{ label: "Change date", onPress: () => setCustomInstant(now) }}
          />
        )}
      </Column>
      <Notice message={save.errorMessage} />
      <FieldLabel label="Tap to save as" />
      <Row wrap align="flex-start">
        {MANUAL_KINDS.map((kind) => {
          const { label, icon, tone } = KIND_DISPLAYS[kind];
          return (
            <Touchable
              key={kind}
              disabled={save.isPending || contacts.length === 0 || Boolean(summaryError)}
              style={styles.kind}
              onPress={() => save.run(kind)}
            >
              <IconBadge icon={icon} tone={tone} size={48} />
              <Text variant="caption" weight="medium">
                {label}
              </Text>
            </Touchable>
          );
        })}
      </Row>
    </Sheet>
  );
}

const styles = StyleSheet.create({ kind: { flexGrow: 1, alignItems: "center", gap: spacing.xs } });
