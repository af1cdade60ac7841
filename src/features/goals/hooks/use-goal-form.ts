import { everyDaysSchema } from "@kithline/domain/goals/routes";
import { instantSchema } from "@kithline/domain/validation";
import * as z from "zod";
import { useDrawer } from "core/drawer/use-drawer";
import { useSheetDiscardGuard } from "shared/hooks/use-discard-guard";
import { type Form, useForm } from "shared/hooks/use-form";

const DEFAULT_EVERY_DAYS = 30;

const goalFormSchema = z.object({
  everyDays: z.string().transform(Number).pipe(everyDaysSchema),
  lastMetAt: instantSchema.optional(),
});

/** `lastMetAt` stays `undefined` until the member changes "Last in touch". */
export type GoalForm = Form<z.input<typeof goalFormSchema>>;

export function useGoalForm(
  onSave: (fields: z.output<typeof goalFormSchema>) => Promise<void>,
  everyDays = DEFAULT_EVERY_DAYS,
): GoalForm {
  const { closeDrawer } = useDrawer();
  const initialValues: GoalForm["values"] = { everyDays: String(everyDays) };
  const form = useForm({
    initialValues,
    schema: goalFormSchema,
    onSubmit: (fields) => onSave(fields).then(closeDrawer),
  });
  useSheetDiscardGuard(form.hasUnsavedChanges);
  return form;
}
