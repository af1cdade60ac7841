import { updateContact } from "@kithline/domain/contacts/commands";
import type { Contact } from "@kithline/domain/contacts/contact";
import { contactPatchSchema } from "@kithline/domain/contacts/routes";
import { pickChangedFields } from "@kithline/domain/objects";
import { updateEntry } from "@kithline/domain/timeline/commands";
import { timelineCollection } from "@kithline/domain/timeline/entry";
import { summarySchema } from "@kithline/domain/timeline/routes";
import { type Form, useForm } from "shared/hooks/use-form";
import { useRecord } from "store/records/use-records";
import { buildCommandCall, type CommandCall } from "store/sync/command-call";
import { submitCommands } from "store/sync/thunks";
import { useAppDispatch } from "store/use-store";

const originSchema = contactPatchSchema.extend({ summary: summarySchema.optional() });

interface OriginValues extends Pick<Contact, "connectedAt" | "source" | "introducedById"> {
  place: string;
  /** The first scan's summary. `undefined` when the contact did not come from a scan. */
  summary: string | undefined;
}

export function useOriginForm(contact: Contact, onSaved: () => void): Form<OriginValues> {
  const { id, connectedAt, source, introducedById, place } = contact;
  const dispatch = useAppDispatch();
  const originEntry = useRecord(timelineCollection, contact.originEntryId);
  return useForm({
    initialValues: {
      connectedAt,
      source,
      introducedById,
      place: place ?? "",
      summary: originEntry?.summary,
    },
    schema: originSchema,
    async onSubmit({ summary, ...fields }) {
      const patch = pickChangedFields(contact, fields);
      const calls: CommandCall[] = [];
      if (Object.keys(patch).length > 0)
        calls.push(buildCommandCall(updateContact, { id, ...patch }));
      if (originEntry && summary !== originEntry.summary) {
        calls.push(buildCommandCall(updateEntry, { id: originEntry.id, summary }));
      }
      if (calls.length > 0) await dispatch(submitCommands(calls));
      onSaved();
    },
  });
}
