import { BottomSheetTextInput } from "@gorhom/bottom-sheet";
import { type ReactNode, useState } from "react";
import { Platform, TextInput, type TextInputProps } from "react-native";
import { useIsInDrawer } from "core/drawer/use-drawer";
import { layout, spacing, typography } from "core/theme/theme";
import { createThemedStyles, useTheme } from "core/theme/use-theme";
import { Field, type FieldProps, InputFrame } from "./Field";
import { Column, Row } from "./Stack";
import { MAX_FONT_SCALE } from "./Text";

/** Keyboard settings to spread into a `TextField`. */
export const KEYBOARDS = {
  name: { autoCapitalize: "words", autoCorrect: false },
  email: { inputMode: "email", autoCapitalize: "none", autoCorrect: false },
  phone: { inputMode: "tel" },
  url: { inputMode: "url", autoCapitalize: "none", autoCorrect: false },
  code: { autoCapitalize: "characters", autoCorrect: false, autoComplete: "off" },
} satisfies Record<string, TextInputProps>;

export interface TextFieldProps extends FieldProps, TextInputProps {
  /** Content inside the frame, before and after the text. */
  prefix?: ReactNode;
  suffix?: ReactNode;
  /** A control beside the frame, such as a switch or a remove button. */
  accessory?: ReactNode;
}

export function TextField({
  label,
  isLabelHidden,
  error,
  warning,
  hint,
  prefix,
  suffix,
  accessory,
  onFocus,
  onBlur,
  style,
  ...inputProps
}: TextFieldProps): ReactNode {
  const theme = useTheme();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  // The sheet's own input lifts the sheet above the keyboard, and throws in a browser.
  const Input = useIsInDrawer() && Platform.OS !== "web" ? BottomSheetTextInput : TextInput;

  return (
    <Field {...{ label, isLabelHidden, error, warning, hint }}>
      <Row gap="sm">
        <Column fill>
          <InputFrame isFocused={isFocused} isInvalid={Boolean(error)}>
            {prefix}
            <Input
              aria-label={label}
              maxFontSizeMultiplier={MAX_FONT_SCALE}
              placeholderTextColor={theme.colors.hint}
              style={[styles.input, inputProps.multiline && styles.multiline, style]}
              onFocus={(event) => {
                setIsFocused(true);
                onFocus?.(event);
              }}
              onBlur={(event) => {
                setIsFocused(false);
                onBlur?.(event);
              }}
              {...inputProps}
            />
            {suffix}
          </InputFrame>
        </Column>
        {accessory}
      </Row>
    </Field>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: layout.touchTarget,
    paddingVertical: 0,
    paddingLeft: 0,
    paddingRight: spacing.md,
    color: colors.main,
    fontSize: typography.body.fontSize,
    fontFamily: typography.body.fontFamily,
    // The frame shows focus, so the browser's outline would be a second ring.
    outlineStyle: "solid",
    outlineWidth: 0,
  },
  multiline: {
    minHeight: 96,
    maxHeight: 220,
    paddingVertical: spacing.md,
    textAlignVertical: "top",
  },
}));
