import { updateContact } from "@kithline/domain/contacts/commands";
import type { Contact } from "@kithline/domain/contacts/contact";
import { contactPatchSchema } from "@kithline/domain/contacts/routes";
import type { ReactNode } from "react";
import { DrawerFooter } from "core/drawer/DrawerFooter";
import { useDrawer } from "core/drawer/use-drawer";
import { Button } from "shared/components/Button";
import { Notice } from "shared/components/Notice";
import { Sheet } from "shared/components/Sheet";
import { TextField } from "shared/components/TextField";
import { useSheetDiscardGuard } from "shared/hooks/use-discard-guard";
import { useForm } from "shared/hooks/use-form";
import { getFirstName } from "shared/utils/format";
import { submitCommand } from "store/sync/thunks";
import { useAppDispatch } from "store/use-store";

export function NotesSheet({ contact }: { contact: Contact }): ReactNode {
  const dispatch = useAppDispatch();
  const { closeDrawer } = useDrawer();
  const form = useForm({
    initialValues: { notes: contact.notes },
    schema: contactPatchSchema,
    async onSubmit({ notes }) {
      if (notes !== contact.notes)
        await dispatch(submitCommand(updateContact, { id: contact.id, notes }));
      closeDrawer();
    },
  });
  useSheetDiscardGuard(form.hasUnsavedChanges);

  return (
    <Sheet title={`Notes on ${getFirstName(contact.name)}`} description="Only you can see these.">
      <TextField
        autoFocus={contact.notes === ""}
        multiline
        isLabelHidden
        label="Notes"
        placeholder="What do you want to remember?"
        {...form.getTextFieldProps("notes")}
      />
      <DrawerFooter>
        <Notice message={form.submitError} />
        <Button label="Save" isLoading={form.isSubmitting} onPress={form.submit} />
      </DrawerFooter>
    </Sheet>
  );
}
