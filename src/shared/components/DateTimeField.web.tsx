import { DateTime } from "luxon";
import { type CSSProperties, type ReactNode, useState } from "react";
import { layout, spacing, typography } from "core/theme/theme";
import { useTheme } from "core/theme/use-theme";
import { clampToRange, type DateTimeFieldProps } from "./date-time-field-props";
import { Field, InputFrame } from "./Field";

const INPUT_FORMATS = { date: "yyyy-MM-dd", datetime: "yyyy-MM-dd'T'HH:mm" } as const;

export function DateTimeField(props: DateTimeFieldProps): ReactNode {
  const { label, error, mode, value, onChange, min, max } = props;
  const theme = useTheme();
  // Typing passes through incomplete and out-of-range dates, which must not be overwritten.
  const [draftText, setDraftText] = useState<string>();

  function formatInputValue(instant: string | undefined): string | undefined {
    return instant && DateTime.fromISO(instant, { locale: "en-US" }).toFormat(INPUT_FORMATS[mode]);
  }

  function handleChange(text: string): void {
    setDraftText(text);
    const { hour, minute } = DateTime.fromISO(value);
    const dateTime = DateTime.fromISO(text).set(mode === "date" ? { hour, minute } : {});
    if (dateTime.isValid) onChange(clampToRange(dateTime.toJSDate(), props));
  }

  return (
    <Field {...props}>
      <InputFrame isFocused={draftText !== undefined} isInvalid={Boolean(error)}>
        <input
          aria-label={label}
          type={mode === "date" ? "date" : "datetime-local"}
          value={draftText ?? formatInputValue(value)}
          min={formatInputValue(min)}
          max={formatInputValue(max)}
          onFocus={(event) => setDraftText(event.target.value)}
          onChange={(event) => handleChange(event.target.value)}
          onBlur={() => setDraftText(undefined)}
          style={{
            ...inputStyle,
            color: theme.colors.main,
            colorScheme: theme.isDark ? "dark" : "light",
          }}
        />
      </InputFrame>
    </Field>
  );
}

const inputStyle: CSSProperties = {
  flex: 1,
  minWidth: 0,
  height: layout.touchTarget,
  paddingRight: spacing.md,
  border: "none",
  outline: "none",
  background: "none",
  fontSize: typography.body.fontSize,
  fontFamily: typography.body.fontFamily,
};
