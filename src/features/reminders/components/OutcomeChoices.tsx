import type { Contact } from "@kithline/domain/contacts/contact";
import type { EntryKind } from "@kithline/domain/timeline/entry";
import type { ReactNode } from "react";
import { useDrawer } from "core/drawer/use-drawer";
import { KIND_DISPLAYS, useLogEntries } from "features/timeline";
import { IconChoiceRow } from "shared/components/IconChoiceRow";
import { Notice } from "shared/components/Notice";
import { useAsyncAction } from "shared/hooks/use-async-action";
import { getServerNow } from "store/sync/thunks";
import { useAppDispatch } from "store/use-store";

const OUTCOME_KINDS: readonly EntryKind[] = ["call", "meeting", "message", "email"];

/** Logs an interaction in one tap and closes the sheet. It is disabled without `contact`. */
export function OutcomeChoices({ contact }: { contact: Contact | undefined }): ReactNode {
  const dispatch = useAppDispatch();
  const { closeDrawer } = useDrawer();
  const logEntries = useLogEntries();
  const logging = useAsyncAction(async (kind: EntryKind) => {
    if (!contact) return;
    await logEntries([contact], { kind, at: dispatch(getServerNow()), summary: "" });
    closeDrawer();
  });

  return (
    <>
      <IconChoiceRow
        values={OUTCOME_KINDS}
        displays={KIND_DISPLAYS}
        disabled={!contact || (logging.hasStarted && !logging.errorMessage)}
        onChoose={logging.run}
      />
      <Notice message={logging.errorMessage} />
    </>
  );
}
