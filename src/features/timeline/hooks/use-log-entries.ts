import type { Contact } from "@kithline/domain/contacts/contact";
import { createId } from "@kithline/domain/ids";
import { createEntry, deleteEntry } from "@kithline/domain/timeline/commands";
import type { TimelineEntry } from "@kithline/domain/timeline/entry";
import { showToast } from "shared/components/Toast";
import { buildCommandCall } from "store/sync/command-call";
import { submitCommands } from "store/sync/thunks";
import { useAppDispatch } from "store/use-store";
import { KIND_DISPLAYS } from "../entry-kinds";

type LogEntries = (
  contacts: readonly Contact[],
  fields: Pick<TimelineEntry, "kind" | "at" | "summary">,
) => Promise<void>;

/** Returns a function that saves one entry per contact, all or none, and offers Undo. */
export function useLogEntries(): LogEntries {
  const dispatch = useAppDispatch();
  return async (contacts, fields) => {
    const entries = contacts.map((contact) => ({
      ...fields,
      id: createId(),
      contactId: contact.id,
    }));
    await dispatch(submitCommands(entries.map((entry) => buildCommandCall(createEntry, entry))));

    const countSuffix = entries.length > 1 ? ` for ${entries.length.toLocaleString()} people` : "";
    showToast(`${KIND_DISPLAYS[fields.kind].label} logged${countSuffix}.`, {
      label: "Undo",
      onPress: () =>
        dispatch(submitCommands(entries.map(({ id }) => buildCommandCall(deleteEntry, { id })))),
    });
  };
}
