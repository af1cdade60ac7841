import { recognizeHeading } from "./csv-headings";
import { type CsvRow, parseCsvRows } from "./csv-rows";

export interface CsvLayout {
  /** Ready for `parseCsvRows`. */
  text: string;
  delimiter: string;
  /** `undefined` when no row has a heading that we know. Every row is then data. */
  headerRow: CsvRow | undefined;
}

const DELIMITERS = [",", ";", "\t", "|"];
const SAMPLE_LENGTH = 32 * 1024;
const SAMPLE_ROW_COUNT = 30;
// An email, a link or a phone number.
const CONTACT_DETAIL = /\w@\w|:\/\/|\d[\d ()-]{5}\d/;

function listSampleRows(text: string, delimiter: string): CsvRow[] {
  const rows: CsvRow[] = [];
  for (const row of parseCsvRows(text.slice(0, SAMPLE_LENGTH), delimiter)) {
    if (rows.push(row) === SAMPLE_ROW_COUNT) break;
  }
  return rows;
}

function countKnownHeadings({ cells }: CsvRow): number {
  if (cells.some((cell) => CONTACT_DETAIL.test(cell))) return 0;
  return cells.filter(recognizeHeading).length;
}

/** Chooses the delimiter and the row that give the most known headings, then the most cells. */
export function detectCsvLayout(fileText: string): CsvLayout {
  const text = fileText.replace(/\r{1,2}\n|\r/g, "\n").replace(/\ufeff/g, "");
  const [best] = DELIMITERS.flatMap((delimiter) =>
    listSampleRows(text, delimiter).map((row) => ({
      delimiter,
      row,
      headingCount: countKnownHeadings(row),
      cellCount: row.cells.filter(Boolean).length,
    })),
  ).sort(
    (first, second) =>
      second.headingCount - first.headingCount || second.cellCount - first.cellCount,
  );
  const delimiter = best?.delimiter ?? ",";
  const headerRow = best?.headingCount ? best.row : undefined;
  return { text: removePaddingBeforeQuotes(text, delimiter, headerRow), delimiter, headerRow };
}

/** In a file typed as `a, "b, c"`, the space would hide the opening quote from the parser. */
function removePaddingBeforeQuotes(text: string, delimiter: string, headerRow?: CsvRow): string {
  const secondHeading = headerRow?.cells[1];
  const sample = text.slice(0, SAMPLE_LENGTH);
  const textBeforeHeading = secondHeading ? sample.slice(0, sample.indexOf(secondHeading)) : "";
  if (!/ "?$/.test(textBeforeHeading)) return text;
  return text.replace(new RegExp(`(^|[${delimiter}]) +"(?!")`, "gm"), '$1"');
}
