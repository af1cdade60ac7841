import type { ReactNode } from "react";
import { layout, radius, spacing } from "core/theme/theme";
import { createThemedStyles } from "core/theme/use-theme";
import { Column, Row } from "./Stack";
import { Text } from "./Text";

export interface FieldProps {
  label: string;
  /** Keeps the label for screen readers only, where the placeholder says the same. */
  isLabelHidden?: boolean;
  error?: string;
  warning?: string;
  hint?: string;
}

export function FieldLabel({ label }: { label: string }): ReactNode {
  return (
    <Text variant="small" weight="medium" color="secondary">
      {label}
    </Text>
  );
}

/** Puts a label above an input, and its error, warning or hint below. */
export function Field({
  label,
  isLabelHidden,
  error,
  warning,
  hint,
  children,
}: FieldProps & { children: ReactNode }): ReactNode {
  const note = warning ?? hint;
  return (
    <Column gap="xs">
      {!isLabelHidden && <FieldLabel label={label} />}
      {children}
      {error ? (
        <Text variant="small" color="red" role="alert">
          {error}
        </Text>
      ) : null}
      {!error && note ? (
        <Text variant="small" color={warning ? "amber" : "hint"}>
          {note}
        </Text>
      ) : null}
    </Column>
  );
}

interface InputFrameProps {
  isFocused?: boolean;
  isInvalid?: boolean;
  children: ReactNode;
}

export function InputFrame({ isFocused, isInvalid, children }: InputFrameProps): ReactNode {
  const styles = useStyles();
  return (
    <Row style={[styles.frame, isFocused && styles.focused, isInvalid && styles.invalid]}>
      {children}
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors, tones }) => ({
  frame: {
    minHeight: layout.controlHeight,
    paddingLeft: spacing.md,
    gap: spacing.sm,
    backgroundColor: colors.page,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.edge,
  },
  focused: { borderColor: tones.accent.foreground },
  invalid: { borderColor: tones.red.foreground },
}));
