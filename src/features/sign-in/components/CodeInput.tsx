import { SIGN_IN_CODE_LENGTH } from "@kithline/domain/accounts/routes";
import type { ReactNode } from "react";
import { View } from "react-native";
import { CodeField } from "react-native-confirmation-code-field";
import { radius, spacing } from "core/theme/theme";
import { createThemedStyles } from "core/theme/use-theme";
import { Text } from "shared/components/Text";

interface CodeInputProps {
  value: string;
  onChange: (code: string) => void;
  onComplete: (code: string) => void;
}

export function CodeInput({ value, onChange, onComplete }: CodeInputProps): ReactNode {
  const styles = useStyles();

  function handleChangeText(text: string): void {
    const digits = text.replace(/\D/g, "");
    // Digits that overflow the field start a new code, as when the right one is pasted after a typo.
    const startIndex = digits.length > SIGN_IN_CODE_LENGTH ? value.length : 0;
    const code = digits.slice(startIndex, startIndex + SIGN_IN_CODE_LENGTH);
    onChange(code);
    if (code.length === SIGN_IN_CODE_LENGTH && code !== value) onComplete(code);
  }

  return (
    <CodeField
      autoFocus
      aria-label="Six-digit code"
      autoComplete="one-time-code"
      textContentType="oneTimeCode"
      keyboardType="number-pad"
      cellCount={SIGN_IN_CODE_LENGTH}
      // The default limit would cut a pasted code that has spaces or follows an earlier one.
      maxLength={SIGN_IN_CODE_LENGTH * 3}
      value={value}
      onChangeText={handleChangeText}
      rootStyle={styles.cells}
      renderCell={({ index, symbol, isFocused }) => (
        <View key={index} aria-hidden style={[styles.cell, isFocused && styles.focusedCell]}>
          <Text variant="display">{symbol}</Text>
        </View>
      )}
    />
  );
}

const useStyles = createThemedStyles(({ colors, tones }) => ({
  cells: { gap: spacing.sm },
  cell: {
    flex: 1,
    minHeight: 56,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.edge,
  },
  focusedCell: { borderColor: tones.accent.foreground, backgroundColor: tones.accent.background },
}));
