import { createCodeSchema } from "@kithline/domain/codes/schemas";
import { type ReactNode, useState } from "react";
import * as z from "zod";
import { Button } from "shared/components/Button";
import { Sheet } from "shared/components/Sheet";
import { KEYBOARDS, TextField } from "shared/components/TextField";
import { useForm } from "shared/hooks/use-form";
import { EventCodeSheet } from "./EventCodeSheet";

const entrySchema = z.object({
  code: z.union(
    [createCodeSchema("event"), createCodeSchema("ticket")],
    "An event's code is E or T and four groups of four.",
  ),
});

export function EventCodeEntrySheet(): ReactNode {
  const [code, setCode] = useState<string>();
  const form = useForm({
    initialValues: { code: "" },
    schema: entrySchema,
    onSubmit: async (entry) => setCode(entry.code),
  });

  if (code) return <EventCodeSheet code={code} />;
  return (
    <Sheet title="Join with a code" description="Type the organizer's code, or paste their link.">
      <TextField
        {...form.getTextFieldProps("code")}
        {...KEYBOARDS.code}
        autoFocus
        label="Code"
        placeholder="E-XXXX-XXXX-XXXX-XXXX"
        onSubmitEditing={form.submit}
      />
      <Button label="Continue" onPress={form.submit} />
    </Sheet>
  );
}
