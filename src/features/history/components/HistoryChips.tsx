import SlidersHorizontalIcon from "lucide-react-native/icons/sliders-horizontal";
import XIcon from "lucide-react-native/icons/x";
import { memo, type ReactNode } from "react";
import { useDrawer } from "core/drawer/use-drawer";
import { DISPLAYED_KINDS, KIND_DISPLAYS, SOURCE_OPTIONS } from "features/timeline";
import { Chip, ChipScroller } from "shared/components/Chip";
import { Column } from "shared/components/Stack";
import { formatDate } from "shared/utils/dates";
import { EMPTY_HISTORY_FILTER, type HistoryFilter } from "../history-filter";
import { HistoryCircleChips } from "./HistoryCircleChips";
import { HistoryFilterSheet } from "./HistoryFilterSheet";

const KIND_OPTIONS: { kind: HistoryFilter["kind"]; label: string }[] = [
  { kind: null, label: "All" },
  { kind: "connection", label: "Connections" },
  ...DISPLAYED_KINDS.map((kind) => ({ kind, label: KIND_DISPLAYS[kind].plural })),
];

/** Describes the criteria that are set in the sheet. An unset one has no label. */
function describeCriteria({
  source,
  place,
  dateRange,
}: HistoryFilter): { field: keyof HistoryFilter; label: string | null | undefined }[] {
  return [
    { field: "source", label: SOURCE_OPTIONS.find((option) => option.value === source)?.label },
    { field: "place", label: place },
    {
      field: "dateRange",
      label: dateRange && `${formatDate(dateRange.from)} – ${formatDate(dateRange.to)}`,
    },
  ];
}

interface HistoryChipsProps {
  filter: HistoryFilter;
  onChange: (patch: Partial<HistoryFilter>) => void;
}

interface KindChipsProps extends Pick<HistoryChipsProps, "onChange"> {
  selectedKind: HistoryFilter["kind"];
}

const KindChips = memo(function KindChips({ selectedKind, onChange }: KindChipsProps): ReactNode {
  return KIND_OPTIONS.map(({ kind, label }) => (
    <Chip
      key={label}
      label={label}
      isSelected={selectedKind === kind}
      onPress={() => onChange({ kind })}
    />
  ));
});

export function HistoryChips({ filter, onChange }: HistoryChipsProps): ReactNode {
  const { openDrawer } = useDrawer();
  return (
    <Column>
      <ChipScroller>
        <Chip
          icon={SlidersHorizontalIcon}
          label="Filters"
          onPress={() =>
            openDrawer(<HistoryFilterSheet initialFilter={filter} onApply={onChange} />)
          }
        />
        {describeCriteria(filter).map(({ field, label }) =>
          label ? (
            <Chip
              key={field}
              isSelected
              role="checkbox"
              icon={XIcon}
              label={label}
              onPress={() => onChange({ [field]: EMPTY_HISTORY_FILTER[field] })}
            />
          ) : null,
        )}
        <KindChips selectedKind={filter.kind} onChange={onChange} />
      </ChipScroller>
      <HistoryCircleChips
        selectedId={filter.circle?.id}
        onSelect={(circle) => onChange({ circle })}
      />
    </Column>
  );
}
