import Papa from "papaparse";
import { listEmails, listPhones } from "../contacts/contact";
import type { ContactDraft } from "./contact-draft";
import { escapeFormula, formatLink, VALUE_SEPARATOR } from "./csv-cells";
import { type ContactField, FIELD_LABELS } from "./field-value";

const COLUMNS: [ContactField, (contact: ContactDraft) => string | null | undefined][] = [
  ["name", (contact) => contact.name],
  ["title", (contact) => contact.title],
  ["company", (contact) => contact.company],
  ["email", (contact) => listEmails(contact).join(VALUE_SEPARATOR)],
  ["phone", (contact) => listPhones(contact).join(VALUE_SEPARATOR)],
  ["link", (contact) => contact.socialLinks.map(formatLink).join(VALUE_SEPARATOR)],
  ["connectedAt", (contact) => contact.connectedAt],
  ["place", (contact) => contact.place],
  ["bio", (contact) => contact.bio],
  ["notes", (contact) => contact.notes],
];

// Every cell is quoted, so that a spreadsheet that also splits at semicolons or tabs keeps it whole.
function writeRow(cells: string[]): string {
  return `${Papa.unparse([cells], { quotes: true })}\r\n`;
}

/** Starts with a byte-order mark, without which Excel does not read UTF-8. */
export const CSV_HEADER = `\ufeff${writeRow(COLUMNS.map(([field]) => FIELD_LABELS[field]))}`;

export function writeCsvRow(contact: ContactDraft): string {
  return writeRow(COLUMNS.map(([, getText]) => escapeFormula(getText(contact) ?? "")));
}
