import type { ReactNode } from "react";
import * as z from "zod";
import { useForm } from "shared/hooks/use-form";
import { Button } from "./Button";
import { KEYBOARDS, TextField } from "./TextField";

interface CodeFormProps {
  codeSchema: z.ZodType<string, string>;
  onSubmit: (code: string) => void;
}

export function CodeForm({ codeSchema, onSubmit }: CodeFormProps): ReactNode {
  const form = useForm({
    initialValues: { code: "" },
    schema: z.object({ code: codeSchema }),
    onSubmit: async ({ code }) => onSubmit(code),
  });
  return (
    <>
      <TextField
        autoFocus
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
