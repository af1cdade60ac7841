import type { ReactNode } from "react";
import { ChipSelect, type SelectProps } from "./ChipSelect";

export const FOLLOW_UP_DAY_OPTIONS = [
  { value: 1, label: "Tomorrow" },
  { value: 3, label: "3 days" },
  { value: 7, label: "1 week" },
];

const OPTIONS = [{ value: null, label: "None" }, ...FOLLOW_UP_DAY_OPTIONS];

/** `value` is the number of days until the reminder, or `null` for no reminder. */
export function FollowUpChips(
  props: Pick<SelectProps<number | null>, "value" | "onChange">,
): ReactNode {
  return <ChipSelect fill label="Follow up" options={OPTIONS} {...props} />;
}
