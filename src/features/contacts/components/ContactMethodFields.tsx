import { LIMITS } from "@kithline/domain/limits";
import PlusIcon from "lucide-react-native/icons/plus";
import XIcon from "lucide-react-native/icons/x";
import { type ReactNode, useState } from "react";
import { layout } from "core/theme/theme";
import { IconButton } from "shared/components/IconButton";
import { KEYBOARDS, TextField } from "shared/components/TextField";
import type { Form } from "shared/hooks/use-form";
import type { ContactFormValues } from "../contact-form";

const LABELS = { phone: "Phone", email: "Email" };

interface ContactMethodFieldsProps {
  form: Form<ContactFormValues>;
  kind: keyof typeof LABELS;
  getWarning?: (value: string) => string | undefined;
}

/** One field per phone or email. The first adds a field, and each other removes itself. */
export function ContactMethodFields({
  form,
  kind,
  getWarning,
}: ContactMethodFieldsProps): ReactNode {
  const fieldName = `${kind}s` as const;
  const values = form.values[fieldName];
  const [hasAddedField, setHasAddedField] = useState(false);
  const [focusedIndex, setFocusedIndex] = useState<number>();

  function addField(): void {
    setHasAddedField(true);
    form.setValue(fieldName, [...values, ""]);
  }

  function removeField(removedIndex: number): void {
    const remainingValues = values.filter((_value, index) => index !== removedIndex);
    form.setValue(fieldName, remainingValues);
  }

  return values.map((value, index) => (
    <TextField
      key={index}
      label={index === 0 ? LABELS[kind] : `${LABELS[kind]} ${index + 1}`}
      autoComplete="off"
      autoFocus={hasAddedField}
      // A value is incomplete while it is being typed.
      warning={index === focusedIndex ? undefined : getWarning?.(value)}
      onFocus={() => setFocusedIndex(index)}
      onBlur={() => setFocusedIndex(undefined)}
      {...KEYBOARDS[kind]}
      {...form.getTextFieldProps(`${fieldName}.${index}`)}
      accessory={
        index === 0 ? (
          <IconButton
            icon={PlusIcon}
            label={`Add another ${kind}`}
            size={layout.controlHeight}
            disabled={values.length > LIMITS.valuesPerField}
            onPress={addField}
          />
        ) : (
          <IconButton
            icon={XIcon}
            label={`Remove ${kind} ${index + 1}`}
            size={layout.controlHeight}
            onPress={() => removeField(index)}
          />
        )
      }
    />
  ));
}
