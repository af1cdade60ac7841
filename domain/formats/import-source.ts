import type { ImportSource } from "./contact-file";
import type { CsvColumn } from "./csv-columns";
import type { ColumnTarget } from "./csv-headings";
import { readCsvEntries } from "./csv-reader";
import { type DateOrder, detectDateOrder } from "./date-text";
import type { ReadEntry } from "./read-entry";

const NAME_TARGETS: ColumnTarget[] = ["name", "givenName", "familyName"];

export function hasNameColumn(columns: readonly CsvColumn[]): boolean {
  return columns.some((column) => NAME_TARGETS.includes(column.target));
}

/** With `ambiguousDate`, the entries' dates are provisional until `dateOrder` is given. */
export function readEntries(
  source: ImportSource,
  dateOrder: DateOrder = "day-first",
): { entries: Iterable<ReadEntry>; ambiguousDate?: string } {
  if ("entries" in source) return source;
  const { rows, columns } = source;
  const dateTexts = columns
    .filter((column) => column.target === "connectedAt")
    .flatMap((column) => rows.map((row) => row.cells[column.index] ?? ""));
  const detection = detectDateOrder(dateTexts);
  if ("order" in detection) return { entries: readCsvEntries(rows, columns, detection.order) };
  return { entries: readCsvEntries(rows, columns, dateOrder), ...detection };
}
