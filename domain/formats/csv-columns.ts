import { createValidationError } from "../errors";
import { type ColumnTarget, recognizeHeading, simplifyHeading } from "./csv-headings";
import type { CsvRow } from "./csv-rows";
import { isPartOfName } from "./person-name";

export interface CsvColumn {
  index: number;
  heading: string;
  /** The column's first value. */
  example: string;
  target: ColumnTarget;
  isRecognized: boolean;
}

const MAX_COLUMN_COUNT = 500;
const MAX_LABEL_LENGTH = 200;
const HONORIFIC = /^(mr|mrs|ms|miss|mx|dr|prof|sir|dame|rev|herr|frau)\.?$/i;

/** Lists the columns that hold a value, each with the field that its heading suggests. */
export function buildCsvColumns(headings: readonly string[], rows: readonly CsvRow[]): CsvColumn[] {
  const examples = new Map<number, string>();
  for (const { cells } of rows) {
    cells.forEach((cell, index) => {
      if (cell && !examples.has(index)) examples.set(index, cell.slice(0, MAX_LABEL_LENGTH));
    });
  }
  if (examples.size > MAX_COLUMN_COUNT) {
    throw createValidationError(`A file can have at most ${MAX_COLUMN_COUNT} columns.`);
  }

  const targets = headings.map(recognizeHeading);
  const resolveTarget = (index: number): ColumnTarget | undefined => {
    if (targets[index] === "name") return resolveNameTarget(index, targets, rows);
    if (simplifyHeading(headings[index] ?? "") !== "title") return targets[index];
    // In Outlook, "Title" is the honorific and "Job Title" is the job.
    const hasOtherTitle = targets.some((target, other) => target === "title" && other !== index);
    return hasOtherTitle || HONORIFIC.test(examples.get(index) ?? "") ? "other" : "title";
  };

  return [...examples]
    .sort(([firstIndex], [secondIndex]) => firstIndex - secondIndex)
    .map(([index, example]) => {
      const target = resolveTarget(index);
      const heading = headings[index]?.slice(0, MAX_LABEL_LENGTH) || `Column ${index + 1}`;
      return { index, heading, example, target: target ?? "other", isRecognized: !!target };
    });
}

/** Beside "Surname" alone, "Name" is the first name, unless it already includes the surname. */
function resolveNameTarget(
  nameIndex: number,
  targets: readonly (ColumnTarget | undefined)[],
  rows: readonly CsvRow[],
): ColumnTarget {
  const hasGivenName = targets.includes("givenName");
  if (hasGivenName === targets.includes("familyName")) return "name";
  const partIndex = targets.indexOf(hasGivenName ? "givenName" : "familyName");
  const cells = rows.find((row) => row.cells[nameIndex] && row.cells[partIndex])?.cells ?? [];
  if (isPartOfName(cells[partIndex] ?? "", cells[nameIndex] ?? "")) return "name";
  return hasGivenName ? "familyName" : "givenName";
}
