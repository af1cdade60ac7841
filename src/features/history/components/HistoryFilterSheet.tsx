import { type ReactNode, useState } from "react";
import { DrawerFooter } from "core/drawer/DrawerFooter";
import { useDrawer } from "core/drawer/use-drawer";
import { PlaceField } from "features/places";
import { SOURCE_OPTIONS } from "features/timeline";
import { Button } from "shared/components/Button";
import { ChipSelect } from "shared/components/ChipSelect";
import { DateTimeField } from "shared/components/DateTimeField";
import { Sheet } from "shared/components/Sheet";
import { Row } from "shared/components/Stack";
import { useNow } from "shared/hooks/use-now";
import { formatInstant } from "shared/utils/dates";
import { EMPTY_HISTORY_FILTER, type HistoryFilter } from "../history-filter";

const DATE_OPTIONS = [
  { value: false, label: "Any time" },
  { value: true, label: "Between two dates" },
];

interface HistoryFilterSheetProps {
  initialFilter: HistoryFilter;
  onApply: (filter: HistoryFilter) => void;
}

export function HistoryFilterSheet({ initialFilter, onApply }: HistoryFilterSheetProps): ReactNode {
  const { closeDrawer } = useDrawer();
  const now = useNow();
  const [draft, setDraft] = useState(initialFilter);
  const { dateRange } = draft;
  const defaultRange = { from: formatInstant(now.minus({ months: 3 })), to: formatInstant(now) };

  function applyFilter(filter: HistoryFilter): void {
    onApply({ ...filter, place: filter.place.trim() });
    closeDrawer();
  }

  return (
    <Sheet title="Filters">
      <PlaceField
        label="Place"
        placeholder="Anywhere"
        value={draft.place}
        onChangeText={(place) => setDraft({ ...draft, place })}
      />
      <ChipSelect
        label="How you connected"
        options={[{ value: null, label: "Any" }, ...SOURCE_OPTIONS]}
        value={draft.source}
        onChange={(source) => setDraft({ ...draft, source })}
      />
      <ChipSelect
        label="When"
        options={DATE_OPTIONS}
        value={dateRange !== null}
        onChange={(hasRange) =>
          setDraft({ ...draft, dateRange: hasRange ? (dateRange ?? defaultRange) : null })
        }
      />
      {dateRange && (
        <>
          <DateTimeField
            label="From"
            mode="date"
            value={dateRange.from}
            max={dateRange.to}
            onChange={(from) => setDraft({ ...draft, dateRange: { ...dateRange, from } })}
          />
          <DateTimeField
            label="To"
            mode="date"
            value={dateRange.to}
            min={dateRange.from}
            max={defaultRange.to}
            onChange={(to) => setDraft({ ...draft, dateRange: { ...dateRange, to } })}
          />
        </>
      )}
      <DrawerFooter>
        <Row gap="sm">
          <Button
            fill
            variant="secondary"
            label="Reset"
            onPress={() => applyFilter({ ...EMPTY_HISTORY_FILTER, query: draft.query })}
          />
          <Button fill label="Apply" onPress={() => applyFilter(draft)} />
        </Row>
      </DrawerFooter>
    </Sheet>
  );
}
