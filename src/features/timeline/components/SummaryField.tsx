import type { ReactNode } from "react";
import { TextField, type TextFieldProps } from "shared/components/TextField";

export function SummaryField(props: Partial<TextFieldProps>): ReactNode {
  return (
    <TextField multiline label="Summary" placeholder="What was it about? (optional)" {...props} />
  );
}
