import type { ContactDraft } from "../formats/contact-draft";
import type { YieldIfDue } from "../formats/contact-file";
import { CSV_HEADER, writeCsvRow } from "../formats/csv-writer";
import { writeVCard } from "../formats/vcard-writer";

const EXPORT_FORMATS = {
  vcard: {
    extension: "vcf",
    // Android's Contacts app registers for this type, and some versions not for text/vcard.
    mimeType: "text/x-vcard",
    header: "",
    writeContact: (contact: ContactDraft) => writeVCard(contact, { includesBio: true }),
  },
  csv: { extension: "csv", mimeType: "text/csv", header: CSV_HEADER, writeContact: writeCsvRow },
};

export type ExportFormat = keyof typeof EXPORT_FORMATS;

export interface ExportOptions {
  format: ExportFormat;
  /** The file's name without its extension. It may be any text. */
  title: string;
  /** Notes, and where and when we met. */
  includesPrivateFields: boolean;
}

// File systems allow 255 bytes, and a character takes up to four.
const MAX_FILE_NAME_CHARACTERS = 60;

function buildFileName(title: string, extension: string): string {
  const safeTitle = title.replace(/[^\p{L}\p{M}\p{N}-]+/gu, " ");
  const baseName = [...safeTitle].slice(0, MAX_FILE_NAME_CHARACTERS).join("").trim();
  return `${baseName || "Contact"}.${extension}`;
}

function removePrivateFields(contact: ContactDraft): ContactDraft {
  return { ...contact, notes: "", place: null, connectedAt: undefined };
}

export async function buildContactExport(
  contacts: readonly ContactDraft[],
  { format, title, includesPrivateFields }: ExportOptions,
  yieldIfDue?: YieldIfDue,
): Promise<{ fileName: string; mimeType: string; content: string }> {
  const { extension, mimeType, header, writeContact } = EXPORT_FORMATS[format];
  const records: string[] = [];
  for (const contact of contacts) {
    records.push(writeContact(includesPrivateFields ? contact : removePrivateFields(contact)));
    await yieldIfDue?.();
  }
  // In both formats the name is the first thing that differs, so this orders the file by name.
  const content = header + records.sort().join("");
  return { fileName: buildFileName(title, extension), mimeType, content };
}
