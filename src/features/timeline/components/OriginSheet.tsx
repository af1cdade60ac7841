import type { Contact } from "@kithline/domain/contacts/contact";
import type { ReactNode } from "react";
import { DrawerFooter } from "core/drawer/DrawerFooter";
import { useDrawer } from "core/drawer/use-drawer";
import { ContactChoiceLine } from "features/contacts";
import { PlaceField } from "features/places";
import { Button } from "shared/components/Button";
import { ChipSelect } from "shared/components/ChipSelect";
import { DateTimeField } from "shared/components/DateTimeField";
import { Notice } from "shared/components/Notice";
import { Sheet } from "shared/components/Sheet";
import { useSheetDiscardGuard } from "shared/hooks/use-discard-guard";
import { useMountInstant } from "../hooks/use-mount-instant";
import { useOriginForm } from "../hooks/use-origin-form";
import { SOURCE_OPTIONS } from "../item-display";
import { SummaryField } from "./SummaryField";

export function OriginSheet({ contact }: { contact: Contact }): ReactNode {
  const { closeDrawer } = useDrawer();
  const now = useMountInstant();
  const form = useOriginForm(contact, closeDrawer);
  useSheetDiscardGuard(form.hasUnsavedChanges);

  return (
    <Sheet title="How you connected">
      <DateTimeField
        label="Date"
        mode="date"
        value={form.values.connectedAt}
        max={now}
        error={form.getError("connectedAt")}
        onChange={(value) => form.setValue("connectedAt", value)}
      />
      <PlaceField label="Where you met" {...form.getTextFieldProps("place")} />
      <ChipSelect
        label="Source"
        options={SOURCE_OPTIONS}
        value={form.values.source}
        onChange={(value) => form.setValue("source", value)}
      />
      <ContactChoiceLine
        question="Who introduced you?"
        namePrefix="Introduced by "
        contactId={form.values.introducedById}
        filter={(candidate) => candidate.id !== contact.id}
        onChange={(id) => form.setValue("introducedById", id)}
      />
      {form.values.summary !== undefined && <SummaryField {...form.getTextFieldProps("summary")} />}
      <DrawerFooter>
        <Notice message={form.submitError} />
        <Button label="Save" isLoading={form.isSubmitting} onPress={form.submit} />
      </DrawerFooter>
    </Sheet>
  );
}
