import Papa from "papaparse";
import { createValidationError } from "../errors";

export interface CsvRow {
  /** As a spreadsheet numbers it. */
  rowNumber: number;
  /** Trimmed. Empty for a malformed row. */
  cells: string[];
  isMalformed: boolean;
}

interface ParsedWindow {
  rows: string[][];
  /** How many characters `rows` took. */
  length: number;
  hasMisplacedQuote: boolean;
}

// A window is parsed without yielding. The long one holds the longest row that a contact can fill.
const WINDOW_LENGTH = 8 * 1024;
const LONG_WINDOW_LENGTH = 256 * 1024;
// Each malformed row costs a scan of one window.
const MAX_MALFORMED_ROWS = 100;
// People divide a sheet with rows of dashes, and pasted text brings its code fence along.
const BLANK_OR_RULE = /^[-=_*`~ ]*$/;

/** Returns the whole rows in a window of `text`, up to the first malformed one. */
function parseWindow(
  text: string,
  offset: number,
  windowLength: number,
  delimiter: string,
): ParsedWindow {
  const window = text.slice(offset, offset + windowLength);
  const isLastWindow = offset + windowLength >= text.length;
  const parsed: ParsedWindow = { rows: [], length: 0, hasMisplacedQuote: false };
  Papa.parse<string[]>(window, {
    delimiter,
    newline: "\n",
    fastMode: false,
    step({ data, errors, meta }, parser) {
      const isCutOff = !isLastWindow && meta.cursor >= window.length;
      parsed.hasMisplacedQuote = errors[0]?.code === "InvalidQuotes";
      if (errors.length > 0 || isCutOff) return parser.abort();
      parsed.rows.push(data);
      parsed.length = meta.cursor;
    },
  });
  return parsed;
}

function parseNextRows(text: string, offset: number, delimiter: string): ParsedWindow {
  const parsed = parseWindow(text, offset, WINDOW_LENGTH, delimiter);
  if (parsed.length > 0 || parsed.hasMisplacedQuote) return parsed;
  return parseWindow(text, offset, LONG_WINDOW_LENGTH, delimiter);
}

/**
 * Yields the rows that are not empty, parsing one window at a time. `text` has LF line ends and no
 * byte-order marks. A stray quotation mark costs its own line, and not the rest of the file.
 */
export function* parseCsvRows(text: string, delimiter: string): Generator<CsvRow> {
  let rowNumber = 0;
  let malformedRowCount = 0;
  for (let offset = 0; offset < text.length;) {
    const { rows, length } = parseNextRows(text, offset, delimiter);
    for (const row of rows) {
      rowNumber += 1;
      const cells = row.map((cell) => cell.trim());
      if (!cells.every((cell) => BLANK_OR_RULE.test(cell)))
        yield { rowNumber, cells, isMalformed: false };
    }
    offset += length;
    if (length > 0) continue;

    rowNumber += 1;
    malformedRowCount += 1;
    if (malformedRowCount > MAX_MALFORMED_ROWS) {
      throw createValidationError(
        `Many rows, such as row ${rowNumber}, have a quotation mark that isn't closed. Open the file in a spreadsheet and save it again as CSV.`,
      );
    }
    yield { rowNumber, cells: [], isMalformed: true };
    offset = text.indexOf("\n", offset) + 1 || text.length;
  }
}
