import type { Contact } from "@kithline/domain/contacts/contact";
import type { EntryKind } from "@kithline/domain/timeline/entry";
import { summarySchema } from "@kithline/domain/timeline/routes";
import CalendarIcon from "lucide-react-native/icons/calendar";
import UsersIcon from "lucide-react-native/icons/users";
import { type ReactNode, useState } from "react";
import { DrawerFooter } from "core/drawer/DrawerFooter";
import { useDrawer } from "core/drawer/use-drawer";
import { ContactPickerSheet } from "features/contacts";
import { DateTimeField } from "shared/components/DateTimeField";
import { DetailLine } from "shared/components/DetailLine";
import { FieldLabel } from "shared/components/Field";
import { FollowUpChips } from "shared/components/FollowUpChips";
import { IconChoiceRow } from "shared/components/IconChoiceRow";
import { Notice } from "shared/components/Notice";
import { Sheet } from "shared/components/Sheet";
import { Column } from "shared/components/Stack";
import { useAsyncAction } from "shared/hooks/use-async-action";
import { useSheetDiscardGuard } from "shared/hooks/use-discard-guard";
import { formatCount, formatList } from "shared/utils/format";
import { buildFollowUpCalls } from "store/reminders/follow-up";
import { submitCommands } from "store/sync/thunks";
import { useAppDispatch } from "store/use-store";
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
  const dispatch = useAppDispatch();
  const { openDrawer, closeDrawer } = useDrawer();
  const logEntries = useLogEntries();
  const now = useMountInstant();
  const [contacts, setContacts] = useState(initialContacts);
  const [summary, setSummary] = useState("");
  const [customInstant, setCustomInstant] = useState<string>();
  const [followUpDays, setFollowUpDays] = useState<number | null>(null);
  const summaryError = summarySchema.safeParse(summary).error?.issues[0]?.message;
  const save = useAsyncAction(async (kind: EntryKind) => {
    await logEntries(contacts, { kind, at: customInstant ?? now, summary });
    const contactIds = contacts.map((contact) => contact.id);
    const followUps = dispatch(buildFollowUpCalls(contactIds, followUpDays));
    if (followUps.length > 0) await dispatch(submitCommands(followUps));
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
      <FollowUpChips value={followUpDays} onChange={setFollowUpDays} />
      <DrawerFooter>
        <Notice message={save.errorMessage} />
        <FieldLabel label="Tap to save as" />
        <IconChoiceRow
          values={MANUAL_KINDS}
          displays={KIND_DISPLAYS}
          disabled={save.isPending || contacts.length === 0 || Boolean(summaryError)}
          onChoose={save.run}
        />
      </DrawerFooter>
    </Sheet>
  );
}
