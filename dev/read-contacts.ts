import { readFile, stat } from "node:fs/promises";
import { parseArgs } from "node:util";
import { listEmails, listPhones } from "@kithline/domain/contacts/contact";
import { createValidationError } from "@kithline/domain/errors";
import type { ContactDraft } from "@kithline/domain/formats/contact-draft";
import { readContactFile } from "@kithline/domain/formats/contact-file";
import type { DateOrder } from "@kithline/domain/formats/date-text";
import { decodeText } from "@kithline/domain/formats/decode-text";
import { readEntries } from "@kithline/domain/formats/import-source";
import { readCodeText } from "@kithline/domain/formats/read-code";
import type { ReadEntry } from "@kithline/domain/formats/read-entry";
import { DateTime } from "luxon";

// Prints what the importer reads from a file, or what the scanner reads from the text in a .txt.

const USAGE = "Usage: npm run -s contacts:read -- FILE [--day-first | --month-first]";
const DATE_ORDERS: DateOrder[] = ["day-first", "month-first"];

async function readCodeFile(filePath: string): Promise<ReadEntry[]> {
  const reading = readCodeText(decodeText(await readFile(filePath)));
  if ("explanation" in reading) throw createValidationError(reading.explanation);
  return [{ location: "Code", draft: reading.draft }];
}

async function readImportFile(filePath: string, dateOrder?: DateOrder): Promise<ReadEntry[]> {
  const { size } = await stat(filePath);
  const source = await readContactFile({ byteCount: size, readBytes: () => readFile(filePath) });
  if ("columns" in source && !source.columns.some((column) => column.isRecognized)) {
    throw createValidationError("No column has a known heading, such as Name or Email.");
  }
  const { entries, ambiguousDate } = readEntries(source, dateOrder);
  if (ambiguousDate && !dateOrder) {
    throw createValidationError(
      `The date ${ambiguousDate} can be read two ways. Add --day-first or --month-first.`,
    );
  }
  return [...entries];
}

function formatDraft(draft: ContactDraft): object {
  return {
    name: draft.name,
    company: draft.company ?? "",
    title: draft.title ?? "",
    emails: listEmails(draft),
    phones: listPhones(draft),
    links: draft.socialLinks.map((link) => link.url),
    notes: draft.notes,
    connectedOn: draft.connectedAt && DateTime.fromISO(draft.connectedAt).toISODate(),
    place: draft.place,
    bio: draft.bio,
  };
}

try {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: { "day-first": { type: "boolean" }, "month-first": { type: "boolean" } },
  });
  const [filePath] = positionals;
  if (!filePath) throw createValidationError(USAGE);
  const dateOrder = DATE_ORDERS.find((order) => values[order]);
  const entries = await (filePath.toLowerCase().endsWith(".txt")
    ? readCodeFile(filePath)
    : readImportFile(filePath, dateOrder));
  const contacts = entries.flatMap((entry) => ("draft" in entry ? formatDraft(entry.draft) : []));
  const problems = entries.filter((entry) => "reason" in entry);
  console.log(JSON.stringify({ contacts, problems }, null, 2));
} catch (error) {
  // Domain, file system and argument errors have a code. Anything else is a defect.
  if (!(error instanceof Error && "code" in error)) throw error;
  console.error(error.message);
  process.exitCode = 1;
}
