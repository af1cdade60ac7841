import { getFirstName } from "shared/utils/format";

export const FIRST_NAME_PLACEHOLDER = "{first name}";
const PLACEHOLDER_PATTERN = /\{ ?first[ _]?name ?\}/gi;

export function hasNamePlaceholder(text: string): boolean {
  return text.search(PLACEHOLDER_PATTERN) >= 0;
}

export function personalizeText(text: string, recipientName: string): string {
  // A replacement string would give "$&" in a name a special meaning.
  return text.replace(PLACEHOLDER_PATTERN, () => getFirstName(recipientName));
}

/** One email goes to everyone, so "Hi {first name}" becomes "Hi there". */
export function buildBccUrl(emails: readonly string[], text: string): string {
  const addresses = emails.map((email) => encodeURIComponent(email)).join(",");
  // RFC 6068 requires CRLF line breaks in a body.
  const body = text.replace(PLACEHOLDER_PATTERN, "there").replace(/\r?\n/g, "\r\n");
  return `mailto:?bcc=${addresses}&body=${encodeURIComponent(body)}`;
}
