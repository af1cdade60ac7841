import type { Contact } from "@kithline/domain/contacts/contact";
import {
  deleteContacts,
  purgeContacts,
  restoreContacts,
} from "@kithline/domain/contacts/deletion-commands";
import { LIMITS } from "@kithline/domain/limits";
import { splitIntoChunks } from "@kithline/domain/objects";
import { showErrorToast, showToast } from "shared/components/Toast";
import { useConfirm } from "shared/hooks/use-confirm";
import { formatCount } from "shared/utils/format";
import { buildCommandCall } from "store/sync/command-call";
import { submitCommands } from "store/sync/thunks";
import { useAppDispatch } from "store/use-store";

/** Each action reports its own success or failure. */
interface ContactDeletion {
  deleteWithUndo: (contacts: readonly Contact[], onDeleted: () => void) => void;
  restoreDeleted: (contacts: readonly Contact[]) => void;
  confirmPurge: (contacts: readonly Contact[]) => void;
}

export function describeContacts(contacts: readonly Contact[]): string {
  const [first] = contacts;
  return first && contacts.length === 1 ? first.name : formatCount(contacts.length, "contact");
}

export function useContactDeletion(): ContactDeletion {
  const dispatch = useAppDispatch();
  const confirm = useConfirm();

  function submitInChunks(
    command: typeof deleteContacts,
    contacts: readonly Contact[],
  ): Promise<unknown> {
    const contactIds = contacts.map((contact) => contact.id);
    const chunks = splitIntoChunks(contactIds, LIMITS.recordsPerBulkWrite);
    return dispatch(submitCommands(chunks.map((ids) => buildCommandCall(command, { ids }))));
  }

  function restoreDeleted(contacts: readonly Contact[]): void {
    submitInChunks(restoreContacts, contacts).then(
      () => showToast(`${describeContacts(contacts)} restored.`),
      showErrorToast,
    );
  }

  function deleteWithUndo(contacts: readonly Contact[], onDeleted: () => void): void {
    submitInChunks(deleteContacts, contacts).then(() => {
      onDeleted();
      const undoAction = { label: "Undo", onPress: () => restoreDeleted(contacts) };
      showToast(`${describeContacts(contacts)} deleted.`, undoAction);
    }, showErrorToast);
  }

  function confirmPurge(contacts: readonly Contact[]): void {
    confirm({
      title: `Delete ${describeContacts(contacts)} for good?`,
      message: "Their details, your notes and your history with them can't be brought back.",
      confirmLabel: "Delete for good",
      onConfirm: () => submitInChunks(purgeContacts, contacts),
    });
  }

  return { deleteWithUndo, restoreDeleted, confirmPurge };
}
