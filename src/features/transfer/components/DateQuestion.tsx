import { type DateOrder, parseDateText } from "@kithline/domain/formats/date-text";
import type { ReactNode } from "react";
import { ChipSelect, type SelectOption } from "shared/components/ChipSelect";
import { Panel } from "shared/components/Panel";
import { formatDate } from "shared/utils/dates";

const ORDER_OPTIONS: SelectOption<DateOrder>[] = [
  { value: "day-first", label: "Day first" },
  { value: "month-first", label: "Month first" },
];

interface DateQuestionProps {
  dateText: string;
  value: DateOrder | undefined;
  onChange: (order: DateOrder | undefined) => void;
}

export function DateQuestion({ dateText, value, onChange }: DateQuestionProps): ReactNode {
  const options = ORDER_OPTIONS.map((option) => {
    const instant = parseDateText(dateText, option.value);
    return instant ? { ...option, label: formatDate(instant) } : option;
  });
  return (
    <Panel>
      <ChipSelect
        label={`Which day is ${dateText}?`}
        options={options}
        value={value}
        onChange={onChange}
      />
    </Panel>
  );
}
