import { parseCode, type ParsedCode } from "../codes/codes";
import type { ContactDraft } from "../formats/contact-draft";
import { readCodeText } from "../formats/read-code";

const VCARD_URL_LINES = /^URL:.*\r?\n/gm;

type ScannedText =
  | ({ type: "code" } & ParsedCode)
  | { type: "offlineCard"; shareToken: string; draft: ContactDraft }
  | { type: "foreignCard"; draft: ContactDraft }
  | { type: "unsupported"; explanation: string };

export function classifyScannedText(text: string): ScannedText {
  const parsedCode = parseCode(text);
  if (parsedCode) return { type: "code", ...parsedCode };

  const linkLine = text.match(VCARD_URL_LINES)?.find((line) => parseCode(line)?.kind === "profile");
  const shareToken = linkLine && parseCode(linkLine)?.code;
  // The share token must not be saved on the contact, from where an export would pass it on.
  const reading = readCodeText(linkLine ? text.replace(linkLine, "") : text);

  if ("explanation" in reading) return { type: "unsupported", ...reading };
  return shareToken
    ? { type: "offlineCard", shareToken, ...reading }
    : { type: "foreignCard", ...reading };
}
