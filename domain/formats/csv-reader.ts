import type { CsvColumn } from "./csv-columns";
import { readLink, splitEmails, splitValues, unescapeFormula, VALUE_SEPARATOR } from "./csv-cells";
import type { CsvRow } from "./csv-rows";
import { type DateOrder, parseDateText } from "./date-text";
import type { FieldValue } from "./field-value";
import { buildReadEntry, type ReadEntry } from "./read-entry";

// What Outlook writes for an empty field, and the group that Google puts every contact in.
const PLACEHOLDER = /^(0\/0\/00|unspecified|\* my ?contacts)$/i;
// A spreadsheet rounds a long number to this form, so it can't be dialled.
const SCIENTIFIC_NOTATION = /^\d[.,]\d+e\+\d+$/i;
// Under "Instagram", a value such as "ada.okafor" is a handle and not a web address.
const SOCIAL_NETWORK_HEADING = /linkedin|twitter|instagram|facebook/i;

export function* readCsvEntries(
  rows: readonly CsvRow[],
  columns: readonly CsvColumn[],
  dateOrder: DateOrder,
): Generator<ReadEntry> {
  // "Phone 1" is the primary phone wherever its column stands.
  const orderedColumns = [...columns].sort(
    (first, second) =>
      getHeadingNumber(first) - getHeadingNumber(second) || first.index - second.index,
  );
  for (const { rowNumber, cells, isMalformed } of rows) {
    const location = `Row ${rowNumber}`;
    if (isMalformed) {
      yield { location, reason: "It has a quotation mark that is misplaced or isn't closed." };
      continue;
    }
    const values = orderedColumns.flatMap((column) => {
      const cell = cells[column.index];
      return cell ? readCell(unescapeFormula(cell), column, dateOrder) : [];
    });
    yield buildReadEntry(location, values);
  }
}

function getHeadingNumber({ heading }: CsvColumn): number {
  return Number(/\d+/.exec(heading)?.[0] ?? 1);
}

function readCell(
  cell: string,
  { target, heading }: CsvColumn,
  dateOrder: DateOrder,
): FieldValue[] {
  const keepInNotes = (text: string): FieldValue => ({ field: "other", label: heading, text });
  switch (target) {
    case "skip":
      return [];
    case "other": {
      const values = cell.split(VALUE_SEPARATOR).filter((value) => !PLACEHOLDER.test(value));
      return [keepInNotes(values.join(", "))];
    }
    case "email":
      return splitValues(cell)
        .flatMap(splitEmails)
        .map((text) => ({ field: "email", text }));
    case "phone":
      return splitValues(cell).map((text) =>
        SCIENTIFIC_NOTATION.test(text) ? keepInNotes(text) : { field: "phone", text },
      );
    case "link":
      return splitValues(cell).map((text) =>
        !text.includes("/") && SOCIAL_NETWORK_HEADING.test(heading)
          ? keepInNotes(text)
          : readLink(text),
      );
    case "connectedAt": {
      const instant = parseDateText(cell, dateOrder);
      return [instant ? { field: "connectedAt", text: instant } : keepInNotes(cell)];
    }
    default:
      return [{ field: target, text: cell }];
  }
}
