import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import CalendarIcon from "lucide-react-native/icons/calendar";
import ClockIcon from "lucide-react-native/icons/clock";
import type { ReactNode } from "react";
import { Platform } from "react-native";
import { useTheme } from "core/theme/use-theme";
import { formatDate, formatTime } from "shared/utils/dates";
import { Button } from "./Button";
import { clampToRange, type DateTimeFieldProps } from "./date-time-field-props";
import { Field } from "./Field";
import { Row } from "./Stack";

export function DateTimeField(props: DateTimeFieldProps): ReactNode {
  const { label, mode, value, onChange, min, max } = props;
  const theme = useTheme();
  const pickerOptions = {
    value: new Date(value),
    minimumDate: min ? new Date(min) : undefined,
    maximumDate: max ? new Date(max) : undefined,
    onValueChange: (_event: unknown, date: Date) => onChange(clampToRange(date, props)),
  };

  // iOS has an inline control. Android has only dialogs, one for the date and one for the time.
  return (
    <Field {...props}>
      {Platform.OS === "ios" ? (
        <Row>
          <DateTimePicker
            {...pickerOptions}
            accessibilityLabel={label}
            mode={mode}
            display="compact"
            themeVariant={theme.isDark ? "dark" : "light"}
            accentColor={theme.tones.accent.foreground}
          />
        </Row>
      ) : (
        <Row gap="sm">
          <Button
            fill
            variant="secondary"
            icon={CalendarIcon}
            label={formatDate(value)}
            aria-label={`${label}, ${formatDate(value)}`}
            onPress={() => DateTimePickerAndroid.open({ ...pickerOptions, mode: "date" })}
          />
          {mode === "datetime" && (
            <Button
              variant="secondary"
              icon={ClockIcon}
              label={formatTime(value)}
              aria-label={`${label}, ${formatTime(value)}`}
              onPress={() => DateTimePickerAndroid.open({ ...pickerOptions, mode: "time" })}
            />
          )}
        </Row>
      )}
    </Field>
  );
}
