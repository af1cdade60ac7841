import type { CsvColumn } from "@kithline/domain/formats/csv-columns";
import { hasNameColumn } from "@kithline/domain/formats/import-source";
import ColumnsIcon from "lucide-react-native/icons/columns-3";
import type { ReactNode } from "react";
import { useDrawer } from "core/drawer/use-drawer";
import type { Tone } from "core/theme/theme";
import { Notice } from "shared/components/Notice";
import { formatCount } from "shared/utils/format";
import { type ColumnsProps, ColumnsSheet } from "./ColumnsSheet";

function describeColumns(columns: readonly CsvColumn[]): { tone: Tone; message: string } {
  if (!hasNameColumn(columns)) return { tone: "amber", message: "Which column holds the names?" };
  const unknownCount = columns.filter((column) => !column.isRecognized).length;
  if (unknownCount === 0) return { tone: "neutral", message: "Every column is matched." };
  return {
    tone: "blue",
    message: `${formatCount(unknownCount, "unknown column")} will go to the notes.`,
  };
}

export function ColumnsNotice(props: ColumnsProps): ReactNode {
  const { openDrawer } = useDrawer();
  return (
    <Notice
      {...describeColumns(props.columns)}
      icon={ColumnsIcon}
      action={{ label: "Columns", onPress: () => openDrawer(<ColumnsSheet {...props} />) }}
    />
  );
}
