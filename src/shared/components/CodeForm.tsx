import type { ReactNode } from "react";
import * as z from "zod";
import { useForm } from "shared/hooks/use-form";
import { Button } from "./Button";
import { KEYBOARDS, TextField } from "./TextField";

interface CodeFormProps {
  codeSchema: z.ZodType<string, string>;
  initialCode?: string;
  onSubmit: (code: string) => void;
}

export function CodeForm({ codeSchema, initialCode = "", onSubmit }: CodeFormProps): ReactNode {
  const form = useForm({
    initialValues: { code: initialCode },
    schema: z.object({ code: codeSchema }),
    onSubmit: async ({ code }) => onSubmit(code),
  });
  return (
    <>
      <TextField
        autoFocus
        selectTextOnFocus={initialCode !== ""}
        label="Code"
        placeholder="Code or link"
        onSubmitEditing={form.submit}
        {...KEYBOARDS.code}
        {...form.getTextFieldProps("code")}
      />
      <Button label="Continue" onPress={form.submit} />
    </>
  );
}
