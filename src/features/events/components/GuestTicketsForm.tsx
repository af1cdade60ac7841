import { ticketCountSchema } from "@kithline/domain/events/routes";
import { LIMITS } from "@kithline/domain/limits";
import { createTextSchema } from "@kithline/domain/validation";
import type { ReactNode } from "react";
import * as z from "zod";
import { DrawerFooter } from "core/drawer/DrawerFooter";
import { Button } from "shared/components/Button";
import { Notice } from "shared/components/Notice";
import { Sheet } from "shared/components/Sheet";
import { KEYBOARDS, TextField } from "shared/components/TextField";
import { useSheetDiscardGuard } from "shared/hooks/use-discard-guard";
import { useForm } from "shared/hooks/use-form";
import { parseCountText } from "../count-text";
import { useIssueTickets } from "../hooks/use-issue-tickets";

const guestTicketsSchema = z.object({
  count: z
    .string()
    .transform((text) => parseCountText(text) ?? 0)
    .pipe(ticketCountSchema),
  name: createTextSchema("Name", LIMITS.nameLength),
});

/** Issues tickets that are for no contact. */
export function GuestTicketsForm({ eventId }: { eventId: string }): ReactNode {
  const issueTickets = useIssueTickets(eventId);
  const form = useForm({
    initialValues: { count: "1", name: "" },
    schema: guestTicketsSchema,
    onSubmit: ({ count, name }) =>
      issueTickets(Array.from({ length: count }, () => ({ holderName: name || undefined }))),
  });
  useSheetDiscardGuard(form.hasUnsavedChanges && form.values.name !== "");

  return (
    <Sheet
      title="Tickets for other guests"
      description="Each ticket gets a link for you to share. Guests need no account."
    >
      <TextField
        label="Number of tickets"
        inputMode="numeric"
        selectTextOnFocus
        {...form.getTextFieldProps("count")}
      />
      <TextField
        label="Name"
        hint="Optional. Without one, the tickets are numbered."
        autoComplete="off"
        {...KEYBOARDS.name}
        {...form.getTextFieldProps("name")}
      />
      <DrawerFooter>
        <Notice message={form.submitError} />
        <Button label="Issue" isLoading={form.isSubmitting} onPress={form.submit} />
      </DrawerFooter>
    </Sheet>
  );
}
