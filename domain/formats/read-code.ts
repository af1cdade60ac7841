import { buildContactDraft, type ContactDraft } from "./contact-draft";
import type { FieldValue } from "./field-value";
import { readBizcard, readMecard } from "./keyed-codes";
import { isWebAddress, readMailto, readTel, readWebAddress } from "./url-codes";
import { readVCardText } from "./vcard-reader";

export type CodeReading = { draft: ContactDraft } | { explanation: string };

const READERS_BY_SCHEME = new Map<string, (body: string) => FieldValue[]>([
  ["mecard", readMecard],
  ["bizcard", readBizcard],
  ["mailto", readMailto],
  ["tel", readTel],
]);

const OTHER_CODE_KINDS: [pattern: RegExp, description: string][] = [
  [/^WIFI:/i, "joins a Wi-Fi network"],
  [/^BEGIN:V(CALENDAR|EVENT)/i, "holds a calendar event"],
  [/^geo:/i, "points to a place on a map"],
  [/^(sms|smsto|mms|mmsto|matmsg):/i, "starts a message"],
  [/^(otpauth|otpauth-migration|fido):/i, "signs in to another service"],
  [/^(bitcoin:|ethereum:|upi:|BCD\s|SPC\s|000201)/i, "asks for a payment"],
];

/** Reads a code that is not one of Kithline's own. Never throws. */
export function readCodeText(text: string): CodeReading {
  const code = text.trim();
  if (/^BEGIN:VCARD/i.test(code)) return readVCardCode(code);

  const draft = buildContactDraft(readFieldValues(code));
  if (draft.name || isWebAddress(code)) return { draft };

  const description = OTHER_CODE_KINDS.find(([pattern]) => pattern.test(code))?.[1];
  return {
    explanation: description
      ? `This code ${description}. It isn't a contact card.`
      : "This code doesn't hold a contact card or a profile link.",
  };
}

function readVCardCode(code: string): CodeReading {
  const [entry] = readVCardText(code);
  if (entry && "draft" in entry) return { draft: entry.draft };
  return { explanation: "This contact card is empty or damaged, so it can't be read." };
}

function readFieldValues(code: string): FieldValue[] {
  if (isWebAddress(code)) return readWebAddress(code);
  const [scheme = ""] = code.split(":", 1);
  return READERS_BY_SCHEME.get(scheme.toLowerCase())?.(code.slice(scheme.length + 1)) ?? [];
}
