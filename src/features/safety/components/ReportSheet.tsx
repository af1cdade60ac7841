import { createId } from "@kithline/domain/ids";
import { createReport } from "@kithline/domain/safety/commands";
import {
  REPORT_REASON_LABELS,
  REPORT_REASONS,
  reportFormSchema,
  type ReportReason,
  type ReportTarget,
} from "@kithline/domain/safety/report";
import type { ReactNode } from "react";
import { DrawerFooter } from "core/drawer/DrawerFooter";
import { useDrawer } from "core/drawer/use-drawer";
import { Button } from "shared/components/Button";
import { ChipSelect } from "shared/components/ChipSelect";
import { Notice } from "shared/components/Notice";
import { Sheet } from "shared/components/Sheet";
import { TextField } from "shared/components/TextField";
import { showToast } from "shared/components/Toast";
import { useSheetDiscardGuard } from "shared/hooks/use-discard-guard";
import { useForm } from "shared/hooks/use-form";
import { submitCommand } from "store/sync/thunks";
import { useAppDispatch } from "store/use-store";

const REASON_OPTIONS = REPORT_REASONS.map((value) => ({
  value,
  label: REPORT_REASON_LABELS[value],
}));

const INITIAL_VALUES: { reason: ReportReason | null; details: string } = {
  reason: null,
  details: "",
};

export function ReportSheet({ target }: { target: ReportTarget }): ReactNode {
  const dispatch = useAppDispatch();
  const { closeDrawer } = useDrawer();
  const form = useForm({
    initialValues: INITIAL_VALUES,
    schema: reportFormSchema,
    async onSubmit(fields) {
      await dispatch(submitCommand(createReport, { id: createId(), ...target, ...fields }));
      closeDrawer();
      showToast("Thanks. We'll review your report.");
    },
  });
  useSheetDiscardGuard(form.hasUnsavedChanges && form.values.details !== "");

  const subject = target.targetType === "member" ? "their name and photo" : "a copy of it";
  return (
    <Sheet
      title={`Report this ${target.targetType}`}
      description={`Our support team gets ${subject}. The member isn't told who reported them.`}
    >
      <ChipSelect
        label="Reason"
        options={REASON_OPTIONS}
        value={form.values.reason}
        onChange={(reason) => form.setValue("reason", reason)}
      />
      <Notice message={form.getError("reason")} />
      <TextField multiline label="Details (optional)" {...form.getTextFieldProps("details")} />
      <DrawerFooter>
        <Notice message={form.submitError} />
        <Button label="Send report" isLoading={form.isSubmitting} onPress={form.submit} />
      </DrawerFooter>
    </Sheet>
  );
}
