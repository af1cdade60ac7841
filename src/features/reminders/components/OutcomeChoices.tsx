import { createId } from "@kithline/domain/ids";
import { createEntry, deleteEntry } from "@kithline/domain/timeline/commands";
import type { EntryKind } from "@kithline/domain/timeline/entry";
import type { ReactNode } from "react";
import { useDrawer } from "core/drawer/use-drawer";
import { KIND_DISPLAYS } from "features/timeline";
import { IconChoiceRow } from "shared/components/IconChoiceRow";
import { Notice } from "shared/components/Notice";
import { showToast } from "shared/components/Toast";
import { useAsyncAction } from "shared/hooks/use-async-action";
import { getServerNow, submitCommand } from "store/sync/thunks";
import { useAppDispatch } from "store/use-store";

const OUTCOME_KINDS: readonly EntryKind[] = ["call", "meeting", "message", "email"];

/** Logs an interaction in one tap and closes the sheet. It is disabled without `contactId`. */
export function OutcomeChoices({ contactId }: { contactId: string | undefined }): ReactNode {
  const dispatch = useAppDispatch();
  const { closeDrawer } = useDrawer();
  const logging = useAsyncAction(async (kind: EntryKind) => {
    if (!contactId) return;
    const entry = { id: createId(), contactId, kind, at: dispatch(getServerNow()) };
    await dispatch(submitCommand(createEntry, entry));
    closeDrawer();
    showToast(`${KIND_DISPLAYS[kind].label} logged.`, {
      label: "Undo",
      onPress: () => dispatch(submitCommand(deleteEntry, { id: entry.id })),
    });
  });

  return (
    <>
      <IconChoiceRow
        values={OUTCOME_KINDS}
        displays={KIND_DISPLAYS}
        disabled={!contactId || (logging.hasStarted && !logging.errorMessage)}
        onChoose={logging.run}
      />
      <Notice message={logging.errorMessage} />
    </>
  );
}
