import { getBOMEncoding, isomorphicDecode } from "@exodus/bytes/encoding-lite.js";
import { dequal } from "dequal/lite";
import { createValidationError } from "../errors";
import { formatLimit, formatMegabytes, LIMITS } from "../limits";
import { buildCsvColumns, type CsvColumn } from "./csv-columns";
import { detectCsvLayout } from "./csv-layout";
import { type CsvRow, parseCsvRows } from "./csv-rows";
import { decodeText } from "./decode-text";
import type { ReadEntry } from "./read-entry";
import { readVCardBytes } from "./vcard-reader";

/** Awaited between records. The app passes a time slicer, so that the screen keeps responding. */
export type YieldIfDue = () => Promise<void> | void;

export interface ContactFile {
  /** Known without reading the file. */
  byteCount: number;
  readBytes(): Promise<Uint8Array>;
}

/** A table stays as rows and columns, because the user can reassign the columns. */
export type ImportSource = { entries: ReadEntry[] } | { rows: CsvRow[]; columns: CsvColumn[] };

const SAMPLE_BYTE_COUNT = 4_096;
// More than this means a binary file, or UTF-16 without a byte-order mark.
const MAX_STRAY_NUL_COUNT = 4;
const VCARD_START = /^[ \t]*BEGIN: ?VCARD/im;
// The signatures of ZIP (.xlsx, .numbers, LinkedIn's archive) and of the older .xls.
const ARCHIVE_SIGNATURES = ["PK\x03\x04", "\xd0\xcf\x11\xe0"];

/** Throws a `DomainError` that names the cause when the file can't be imported at all. */
export async function readContactFile(
  file: ContactFile,
  yieldIfDue?: YieldIfDue,
): Promise<ImportSource> {
  if (file.byteCount > LIMITS.importFileBytes) {
    throw createValidationError(
      `This file is over ${formatMegabytes(LIMITS.importFileBytes)}. Export it without photos, or in parts.`,
    );
  }
  const bytes = await file.readBytes();
  const sample = readSample(bytes);
  assertTextFile(sample);
  if (VCARD_START.test(sample)) {
    return { entries: await collectRecords(readVCardBytes(bytes), yieldIfDue) };
  }

  const { text, delimiter, headerRow } = detectCsvLayout(decodeText(bytes));
  const rows = await collectRecords(
    skipHeaders(parseCsvRows(text, delimiter), headerRow),
    yieldIfDue,
  );
  return { rows, columns: buildCsvColumns(headerRow?.cells ?? [], rows) };
}

/** The ASCII characters at the start of the file, which are enough to tell its format. */
function readSample(bytes: Uint8Array): string {
  const sample = isomorphicDecode(bytes.subarray(0, SAMPLE_BYTE_COUNT));
  return getBOMEncoding(bytes) ? sample.replace(/[^\n\r -~]/g, "") : sample;
}

function assertTextFile(sample: string): void {
  if (ARCHIVE_SIGNATURES.some((signature) => sample.startsWith(signature))) {
    throw createValidationError(
      "This is a workbook or a zip archive. Save the sheet as CSV, or unzip it and choose the .csv or .vcf inside.",
    );
  }
  if (sample.split("\0").length > MAX_STRAY_NUL_COUNT || sample.startsWith("%PDF")) {
    throw createValidationError("This isn't a CSV or vCard file in the UTF-8 encoding.");
  }
}

/** Also skips a title above the header, and the header's repeats in concatenated files. */
function* skipHeaders(rows: Iterable<CsvRow>, headerRow: CsvRow | undefined): Generator<CsvRow> {
  for (const row of rows) {
    const isHeader =
      headerRow && (row.rowNumber <= headerRow.rowNumber || dequal(row.cells, headerRow.cells));
    if (!isHeader) yield row;
  }
}

async function collectRecords<Item>(
  records: Iterable<Item>,
  yieldIfDue?: YieldIfDue,
): Promise<Item[]> {
  const items: Item[] = [];
  for (const record of records) {
    if (items.push(record) > LIMITS.contactsPerAccount) {
      throw createValidationError(
        `This file has more than ${formatLimit(LIMITS.contactsPerAccount)} contacts, which is the most that an account holds.`,
      );
    }
    await yieldIfDue?.();
  }
  if (items.length === 0) throw createValidationError("There are no contacts in this file.");
  return items;
}
