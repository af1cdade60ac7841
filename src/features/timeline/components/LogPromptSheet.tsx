import type { Contact } from "@kithline/domain/contacts/contact";
import type { InteractionKind } from "@kithline/domain/timeline/entry";
import { entryPatchSchema } from "@kithline/domain/timeline/routes";
import type { ReactNode } from "react";
import { DrawerFooter } from "core/drawer/DrawerFooter";
import { useDrawer } from "core/drawer/use-drawer";
import { Button } from "shared/components/Button";
import { Notice } from "shared/components/Notice";
import { Sheet } from "shared/components/Sheet";
import { Row } from "shared/components/Stack";
import { useSheetDiscardGuard } from "shared/hooks/use-discard-guard";
import { useForm } from "shared/hooks/use-form";
import { formatTime } from "shared/utils/dates";
import { KIND_DISPLAYS } from "../entry-kinds";
import { useLogEntries } from "../hooks/use-log-entries";
import { SummaryField } from "./SummaryField";

interface LogPromptSheetProps {
  contact: Contact;
  kind: InteractionKind;
  at: string;
}

export function LogPromptSheet({ contact, kind, at }: LogPromptSheetProps): ReactNode {
  const { closeDrawer } = useDrawer();
  const logEntries = useLogEntries();
  const { label } = KIND_DISPLAYS[kind];
  const form = useForm({
    initialValues: { summary: "" },
    schema: entryPatchSchema,
    async onSubmit({ summary = "" }) {
      await logEntries([contact], { kind, at, summary });
      closeDrawer();
    },
  });
  useSheetDiscardGuard(form.hasUnsavedChanges);

  return (
    <Sheet title="Log this?" description={`${label} with ${contact.name} at ${formatTime(at)}`}>
      <SummaryField {...form.getTextFieldProps("summary")} />
      <DrawerFooter>
        <Notice message={form.submitError} />
        <Row gap="sm">
          <Button fill variant="secondary" label="Don't log" onPress={closeDrawer} />
          <Button
            fill
            label={`Log ${label.toLowerCase()}`}
            isLoading={form.isSubmitting}
            onPress={form.submit}
          />
        </Row>
      </DrawerFooter>
    </Sheet>
  );
}
