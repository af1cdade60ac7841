import { getRoundStart } from "@kithline/domain/goals/goal";
import { everyDaysSchema } from "@kithline/domain/goals/routes";
import type { DateTime } from "luxon";
import { type ReactNode, useState } from "react";
import { DrawerFooter } from "core/drawer/DrawerFooter";
import { Button } from "shared/components/Button";
import { ChipSelect } from "shared/components/ChipSelect";
import { DateTimeField } from "shared/components/DateTimeField";
import { Notice } from "shared/components/Notice";
import { Sheet } from "shared/components/Sheet";
import { TextField } from "shared/components/TextField";
import { showToast } from "shared/components/Toast";
import { useNow } from "shared/hooks/use-now";
import { formatDayHeading, formatInstant, parseInstant } from "shared/utils/dates";
import { formatCount } from "shared/utils/format";
import { selectGoalForTarget } from "store/reminders/goal-selectors";
import { useAppDispatch, useAppSelector } from "store/use-store";
import { FREQUENCY_PRESETS } from "../frequencies";
import { type GoalTarget, saveGoals, selectLastInteractionAt } from "../goal-targets";
import { type GoalForm, useGoalForm } from "../hooks/use-goal-form";

function GoalFields({ form, children }: { form: GoalForm; children?: ReactNode }): ReactNode {
  return (
    <>
      <ChipSelect
        label="How often"
        options={FREQUENCY_PRESETS}
        value={Number(form.values.everyDays)}
        onChange={(dayCount) => form.setValue("everyDays", String(dayCount))}
      />
      <TextField
        selectTextOnFocus
        label="Days between catch-ups"
        inputMode="numeric"
        {...form.getTextFieldProps("everyDays")}
      />
      {children}
      <DrawerFooter>
        <Notice message={form.submitError} />
        <Button label="Save" isLoading={form.isSubmitting} onPress={form.submit} />
      </DrawerFooter>
    </>
  );
}

function describeNextDate(startAt: string, everyDays: number, now: DateTime): string | undefined {
  if (!everyDaysSchema.safeParse(everyDays).success) return undefined;
  const due = parseInstant(startAt).plus({ days: everyDays });
  return due <= now.endOf("day")
    ? "That makes it due now."
    : `Next: ${formatDayHeading(formatInstant(due), now)}`;
}

/** Sets the goal of one contact or circle, or edits and resumes the one that it has. */
export function GoalFormSheet({ target }: { target: GoalTarget }): ReactNode {
  const dispatch = useAppDispatch();
  const now = useNow();
  // Kept from the first render, so that saving does not retitle the sheet as it closes.
  const [goal] = useState(useAppSelector((state) => selectGoalForTarget(state, target.targetId)));
  const lastInteractionAt = useAppSelector((state) => selectLastInteractionAt(state, target));
  const form = useGoalForm(async (fields) => {
    await dispatch(saveGoals([target], fields));
    showToast("Goal saved.");
  }, goal?.everyDays);

  const { everyDays, lastMetAt: editedAt } = form.values;
  const defaultAt = goal
    ? (goal.lastMetAt ?? goal.createdAt)
    : (lastInteractionAt ?? formatInstant(now));
  const startAt = editedAt ?? (goal ? getRoundStart(goal) : defaultAt);
  return (
    <Sheet
      title={goal ? "Edit goal" : "Set goal"}
      description={
        goal?.active === false
          ? `Your goal for ${target.name} is paused. Saving resumes it.`
          : `Keep in touch with ${target.name}`
      }
    >
      <GoalFields form={form}>
        <DateTimeField
          label="Last in touch"
          mode="date"
          value={editedAt ?? defaultAt}
          max={formatInstant(now)}
          error={form.getError("lastMetAt")}
          hint={describeNextDate(startAt, Number(everyDays), now)}
          onChange={(instant) => form.setValue("lastMetAt", instant)}
        />
      </GoalFields>
    </Sheet>
  );
}

export function GroupGoalFormSheet({ targets }: { targets: readonly GoalTarget[] }): ReactNode {
  const dispatch = useAppDispatch();
  const form = useGoalForm(async (fields) => {
    await dispatch(saveGoals(targets, fields));
    showToast(`${formatCount(targets.length, "goal")} saved.`);
  });
  const people = formatCount(targets.length, "person", "people");
  return (
    <Sheet
      title="Set a goal for each"
      description={`For ${people}, counted from when you were last in touch. Any goal they already have changes to match.`}
    >
      <GoalFields form={form} />
    </Sheet>
  );
}
