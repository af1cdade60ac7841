import {
  detectLinkType,
  SOCIAL_LINK_LABELS,
  SOCIAL_LINK_TYPES,
  type SocialLink,
} from "../profile/social-links";
import { isValidEmail } from "../validation";
import type { FieldValue } from "./field-value";

/** Google's separator between several values in one cell. Our export uses it too. */
export const VALUE_SEPARATOR = " ::: ";

// Leading apostrophes match too, so that text which already looks escaped survives a round trip.
const FORMULA_START = /^'*[=+\-@\t\r]/;

/** A spreadsheet treats a cell that starts with an apostrophe as text. */
export function escapeFormula(text: string): string {
  return FORMULA_START.test(text) ? `'${text}` : text;
}

/** Also unwraps `="0123"`, which other exporters use to keep leading zeros. */
export function unescapeFormula(cell: string): string {
  if (cell.startsWith("'")) return FORMULA_START.test(cell) ? cell.slice(1) : cell;
  return cell.replace(/^="([^"]*)"$/, "$1");
}

/** Names the link's type only when the address does not imply it. */
export function formatLink({ type, url }: SocialLink): string {
  return type === detectLinkType(url) ? url : `${SOCIAL_LINK_LABELS[type]}: ${url}`;
}

export function readLink(text: string): FieldValue {
  const linkType = SOCIAL_LINK_TYPES.find((type) =>
    text.startsWith(`${SOCIAL_LINK_LABELS[type]}: https:`),
  );
  return { field: "link", text: linkType ? text.slice(text.indexOf(" ") + 1) : text, linkType };
}

export function splitValues(cell: string): string[] {
  return cell.split(/:::|\n/).map((value) => value.trim());
}

/** Splits a typed list such as "a@example.com; b@example.com" only when every part is an address. */
export function splitEmails(text: string): string[] {
  const parts = text
    .replace(/^mailto:/i, "")
    .split(/[\s,;]+/)
    .filter(Boolean);
  return parts.every(isValidEmail) ? parts : [text];
}
