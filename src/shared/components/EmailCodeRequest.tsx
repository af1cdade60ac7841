import type { ReactNode } from "react";
import type { Form } from "shared/hooks/use-form";
import { Button } from "./Button";
import { Notice } from "./Notice";
import { KEYBOARDS, TextField } from "./TextField";

interface EmailCodeRequestProps {
  label: string;
  form: Form<{ email: string }>;
}

/** An email field with the button that asks for a six-digit code. */
export function EmailCodeRequest({ label, form }: EmailCodeRequestProps): ReactNode {
  return (
    <>
      <TextField
        label={label}
        placeholder="you@example.com"
        autoComplete="email"
        enterKeyHint="send"
        onSubmitEditing={form.submit}
        {...KEYBOARDS.email}
        {...form.getTextFieldProps("email")}
      />
      <Notice message={form.submitError} />
      <Button label="Email me a code" isLoading={form.isSubmitting} onPress={form.submit} />
    </>
  );
}
