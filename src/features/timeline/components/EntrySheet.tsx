import { pickChangedFields } from "@kithline/domain/objects";
import { createEntry, deleteEntry, updateEntry } from "@kithline/domain/timeline/commands";
import type { TimelineEntry } from "@kithline/domain/timeline/entry";
import { entryPatchSchema } from "@kithline/domain/timeline/routes";
import type { ReactNode } from "react";
import { DrawerFooter } from "core/drawer/DrawerFooter";
import { useDrawer } from "core/drawer/use-drawer";
import { Slot } from "core/features/Slot";
import { PlaceField } from "features/places";
import { Button } from "shared/components/Button";
import { ChipSelect } from "shared/components/ChipSelect";
import { DateTimeField } from "shared/components/DateTimeField";
import { Notice } from "shared/components/Notice";
import { Sheet } from "shared/components/Sheet";
import { Row } from "shared/components/Stack";
import { showToast } from "shared/components/Toast";
import { useAsyncAction } from "shared/hooks/use-async-action";
import { useSheetDiscardGuard } from "shared/hooks/use-discard-guard";
import { useForm } from "shared/hooks/use-form";
import { submitCommand } from "store/sync/thunks";
import { useAppDispatch } from "store/use-store";
import { KIND_DISPLAYS, MANUAL_KINDS } from "../entry-kinds";
import { useMountInstant } from "../hooks/use-mount-instant";
import { SummaryField } from "./SummaryField";

const KIND_OPTIONS = MANUAL_KINDS.map((value) => ({ value, label: KIND_DISPLAYS[value].label }));

export function EntrySheet({ entry }: { entry: Omit<TimelineEntry, "ownerId"> }): ReactNode {
  const { id, kind, at, summary, place } = entry;
  const dispatch = useAppDispatch();
  const { closeDrawer } = useDrawer();
  const now = useMountInstant();
  const form = useForm({
    initialValues: { kind, at, summary, place: place ?? "" },
    schema: entryPatchSchema,
    async onSubmit(fields) {
      const patch = pickChangedFields(entry, fields);
      if (Object.keys(patch).length > 0)
        await dispatch(submitCommand(updateEntry, { id, ...patch }));
      closeDrawer();
    },
  });
  const deletion = useAsyncAction(async () => {
    await dispatch(submitCommand(deleteEntry, { id }));
    closeDrawer();
    showToast("Entry deleted.", {
      label: "Undo",
      onPress: () => dispatch(submitCommand(createEntry, entry)),
    });
  });
  useSheetDiscardGuard(form.hasUnsavedChanges);

  return (
    <Sheet title={`Edit ${KIND_DISPLAYS[form.values.kind].label.toLowerCase()}`}>
      {MANUAL_KINDS.includes(kind) && (
        <ChipSelect
          label="Kind"
          options={KIND_OPTIONS}
          value={form.values.kind}
          onChange={(value) => form.setValue("kind", value)}
        />
      )}
      <SummaryField {...form.getTextFieldProps("summary")} />
      <DateTimeField
        label="When"
        mode="datetime"
        value={form.values.at}
        max={now}
        error={form.getError("at")}
        onChange={(value) => form.setValue("at", value)}
      />
      <PlaceField label="Where" {...form.getTextFieldProps("place")} />
      <Slot name="entryActions" entry={entry} />
      <DrawerFooter>
        <Notice message={form.submitError ?? deletion.errorMessage} />
        <Row gap="sm">
          <Button
            fill
            variant="danger"
            label="Delete"
            isLoading={deletion.isPending}
            onPress={() => deletion.run()}
          />
          <Button fill label="Save" isLoading={form.isSubmitting} onPress={form.submit} />
        </Row>
      </DrawerFooter>
    </Sheet>
  );
}
