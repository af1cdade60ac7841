import type { FieldProps } from "./Field";

/** Values are ISO instants, edited in the device's zone. The `date` mode keeps the time of day. */
export interface DateTimeFieldProps extends FieldProps {
  mode: "date" | "datetime";
  value: string;
  onChange: (instant: string) => void;
  min?: string;
  max?: string;
}

/** Android's time dialog and a browser's typed input both accept values outside the range. */
export function clampToRange(date: Date, { min, max }: DateTimeFieldProps): string {
  const instant = date.toISOString();
  if (min && instant < min) return min;
  return max && instant > max ? max : instant;
}
