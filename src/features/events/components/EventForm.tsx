import { eventFieldsSchema } from "@kithline/domain/events/routes";
import {
  END_BEFORE_START_MESSAGE,
  getCapacityError,
  isValidPeriod,
} from "@kithline/domain/events/rules";
import InfoIcon from "lucide-react-native/icons/info";
import type { ReactNode } from "react";
import * as z from "zod";
import { Button } from "shared/components/Button";
import { DateTimeField } from "shared/components/DateTimeField";
import { DetailLine } from "shared/components/DetailLine";
import { Notice } from "shared/components/Notice";
import { ScrollPage } from "shared/components/ScrollPage";
import { Column } from "shared/components/Stack";
import { TextField } from "shared/components/TextField";
import { usePageDiscardGuard } from "shared/hooks/use-discard-guard";
import { useForm } from "shared/hooks/use-form";
import { parseCountText } from "../count-text";

export type EventFields = z.output<typeof eventFieldsSchema>;

const capacityTextSchema = z
  .string()
  .transform(parseCountText)
  .pipe(eventFieldsSchema.shape.capacity);

function createFormSchema(activeTicketCount: number): z.ZodType<EventFields> {
  return eventFieldsSchema
    .extend({ capacity: capacityTextSchema })
    .refine(isValidPeriod, { path: ["endAt"], error: END_BEFORE_START_MESSAGE })
    .superRefine(({ capacity }, context) => {
      const message = getCapacityError(capacity, activeTicketCount);
      if (message) context.addIssue({ code: "custom", path: ["capacity"], message });
    });
}

interface EventFormProps {
  title: string;
  initialFields: EventFields;
  activeTicketCount?: number;
  /** Says what saving does beyond the event itself. */
  hint: string | undefined;
  onSubmit: (fields: EventFields) => Promise<void>;
}

export function EventForm({
  title,
  initialFields,
  activeTicketCount = 0,
  hint,
  onSubmit,
}: EventFormProps): ReactNode {
  const form = useForm({
    initialValues: { ...initialFields, capacity: String(initialFields.capacity ?? "") },
    schema: createFormSchema(activeTicketCount),
    onSubmit,
  });
  const { startAt, endAt } = form.values;
  usePageDiscardGuard(form.hasUnsavedChanges);

  /** Moving the start keeps the event's length, as calendars do. */
  function moveStart(instant: string): void {
    const durationMs = Date.parse(endAt) - Date.parse(startAt);
    form.setValue("startAt", instant);
    if (durationMs > 0)
      form.setValue("endAt", new Date(Date.parse(instant) + durationMs).toISOString());
  }

  const footer = (
    <>
      <Notice message={form.submitError ?? form.fieldErrorSummary} />
      <Button label="Save" isLoading={form.isSubmitting} onPress={form.submit} />
    </>
  );

  return (
    <ScrollPage footer={footer} title={title}>
      <Column gutter gap="lg">
        <TextField
          label="Title"
          autoFocus={initialFields.title === ""}
          autoCapitalize="words"
          {...form.getTextFieldProps("title")}
        />
        <DateTimeField
          label="Starts"
          mode="datetime"
          value={startAt}
          error={form.getError("startAt")}
          onChange={moveStart}
        />
        <DateTimeField
          label="Ends"
          mode="datetime"
          value={endAt}
          error={form.getError("endAt")}
          onChange={(instant) => form.setValue("endAt", instant)}
        />
        <TextField label="Venue" autoCapitalize="words" {...form.getTextFieldProps("venue")} />
        <TextField
          label="Capacity"
          placeholder="No limit"
          inputMode="numeric"
          {...form.getTextFieldProps("capacity")}
        />
        <TextField label="Description" multiline {...form.getTextFieldProps("description")} />
        <DetailLine icon={InfoIcon} text={hint} />
      </Column>
    </ScrollPage>
  );
}
