import { parseCode } from "@kithline/domain/codes/codes";
import type { ReactNode } from "react";
import * as z from "zod";
import { useDrawer } from "core/drawer/use-drawer";
import { Button } from "shared/components/Button";
import { Sheet } from "shared/components/Sheet";
import { KEYBOARDS, TextField } from "shared/components/TextField";
import { useForm } from "shared/hooks/use-form";

const codeFormSchema = z.object({
  code: z
    .string()
    .refine((text) => parseCode(text) !== null, "A code is a letter and four groups of four."),
});

export function CodeEntrySheet({ onSubmit }: { onSubmit: (text: string) => void }): ReactNode {
  const { closeDrawer } = useDrawer();
  const form = useForm({
    initialValues: { code: "" },
    schema: codeFormSchema,
    async onSubmit({ code }) {
      closeDrawer();
      onSubmit(code);
    },
  });
  return (
    <Sheet title="Enter a code" description="Type the code under their QR, or paste a link.">
      <TextField
        autoFocus
        label="Code"
        placeholder="P-XXXX-XXXX-XXXX-XXXX"
        onSubmitEditing={form.submit}
        {...KEYBOARDS.code}
        {...form.getTextFieldProps("code")}
      />
      <Button label="Continue" onPress={form.submit} />
    </Sheet>
  );
}
