import type { CsvColumn } from "@kithline/domain/formats/csv-columns";
import type { ColumnTarget } from "@kithline/domain/formats/csv-headings";
import { FIELD_LABELS } from "@kithline/domain/formats/field-value";
import { type ReactNode, useState } from "react";
import { useDrawer } from "core/drawer/use-drawer";
import type { Tone } from "core/theme/theme";
import { Badge } from "shared/components/Badge";
import { Button } from "shared/components/Button";
import { ChipSelect } from "shared/components/ChipSelect";
import { ListRow } from "shared/components/ListRow";
import { Sheet } from "shared/components/Sheet";
import { Column } from "shared/components/Stack";

const TARGET_LABELS: Record<ColumnTarget, string> = {
  ...FIELD_LABELS,
  other: "Line in notes",
  skip: "Leave out",
};
const TARGET_OPTIONS = Object.entries(TARGET_LABELS).map(([value, label]) => ({
  value: value as ColumnTarget,
  label,
}));

export interface ColumnsProps {
  columns: CsvColumn[];
  onChange: (columns: CsvColumn[]) => void;
}

function getBadgeTone({ isRecognized, target }: CsvColumn): Tone {
  if (!isRecognized) return "blue";
  return target in FIELD_LABELS ? "accent" : "neutral";
}

export function ColumnsSheet({ columns: initialColumns, onChange }: ColumnsProps): ReactNode {
  const { openDrawer, closeDrawer } = useDrawer();
  // Drawer content keeps the props that it was opened with.
  const [columns, setColumns] = useState(initialColumns);

  function assignColumn(index: number, target: ColumnTarget): void {
    const updatedColumns = columns.map((column) =>
      column.index === index ? { ...column, target, isRecognized: true } : column,
    );
    setColumns(updatedColumns);
    onChange(updatedColumns);
  }

  return (
    <Column gap="lg">
      <Sheet isList title="Columns" description="Tap a column to say what it holds.">
        {columns.map((column) => (
          <ListRow
            key={column.index}
            title={column.heading}
            subtitle={column.example}
            trailing={
              <Column>
                <Badge label={TARGET_LABELS[column.target]} tone={getBadgeTone(column)} />
              </Column>
            }
            onPress={() =>
              openDrawer(
                <TargetSheet
                  column={column}
                  onSelect={(target) => assignColumn(column.index, target)}
                />,
              )
            }
          />
        ))}
      </Sheet>
      <Column gutter>
        <Button label="Done" onPress={closeDrawer} />
      </Column>
    </Column>
  );
}

interface TargetSheetProps {
  column: CsvColumn;
  onSelect: (target: ColumnTarget) => void;
}

function TargetSheet({ column, onSelect }: TargetSheetProps): ReactNode {
  const { closeDrawer } = useDrawer();
  return (
    <Sheet title={column.heading} description={`For example: ${column.example}`}>
      <ChipSelect
        label="This column holds"
        options={TARGET_OPTIONS}
        value={column.target}
        onChange={(target) => {
          onSelect(target);
          closeDrawer();
        }}
      />
    </Sheet>
  );
}
