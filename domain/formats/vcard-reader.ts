import {
  getBOMEncoding,
  isomorphicDecode,
  isomorphicEncode,
  TextEncoder,
} from "@exodus/bytes/encoding-lite.js";
import { DomainError } from "../errors";
import { decodeText } from "./decode-text";
import { unescapeText } from "./escaped-text";
import type { FieldValue } from "./field-value";
import { isPartOfName } from "./person-name";
import { buildReadEntry, type ReadEntry } from "./read-entry";
import { isIgnoredProperty, mapProperty, mapStructuredName } from "./vcard-fields";
import { parseProperties, type VCardProperty } from "./vcard-properties";

const NON_ASCII_BYTE = /[\x80-\xff]/;
// Concatenated files have a byte-order mark before each card.
const BYTE_ORDER_MARKS = /^\xef\xbb\xbf/gm;

export function readVCardBytes(bytes: Uint8Array): Generator<ReadEntry> {
  const fileCharset = getBOMEncoding(bytes);
  if (fileCharset?.startsWith("utf-16")) return readVCardText(decodeText(bytes));
  return readCards(isomorphicDecode(bytes), fileCharset);
}

export function readVCardText(text: string): Generator<ReadEntry> {
  return readCards(isomorphicDecode(new TextEncoder().encode(text)), "utf-8");
}

/**
 * `byteString` has one character per byte. Values are decoded after parsing, because a fold can
 * split a character and each property can declare its own charset.
 */
function* readCards(byteString: string, fileCharset: string | null): Generator<ReadEntry> {
  let cardNumber = 0;
  for (const properties of splitCards(byteString.replace(BYTE_ORDER_MARKS, ""))) {
    cardNumber += 1;
    yield readCard(`Card ${cardNumber}`, properties, fileCharset);
  }
}

function* splitCards(byteString: string): Generator<VCardProperty[]> {
  let card: VCardProperty[] | null = null;
  for (const property of parseProperties(byteString)) {
    const { name, rawValue } = property;
    if ((name === "BEGIN" || name === "END") && /^\s*VCARD/i.test(rawValue)) {
      if (card) yield card;
      // Concatenated files without a final line break read "END:VCARDBEGIN:VCARD".
      card = name === "BEGIN" || /BEGIN:VCARD/i.test(rawValue) ? [] : null;
    } else if (!isIgnoredProperty(property)) {
      card?.push(property);
    }
  }
  if (card) yield card;
}

function readCard(
  location: string,
  properties: readonly VCardProperty[],
  fileCharset: string | null,
): ReadEntry {
  const decodedProperties: [VCardProperty, string][] = [];
  const undecodedValues: FieldValue[] = [];
  const labelsByGroup = new Map<string, string>();
  for (const property of properties) {
    const { name, group, rawValue, isQuotedPrintable } = property;
    try {
      const value = decodeValue(property, fileCharset);
      if (name !== "X-ABLABEL") decodedProperties.push([property, value]);
      else if (group) labelsByGroup.set(group, unescapeText(value).replace(/_\$!<|>!\$_/g, ""));
    } catch (error) {
      // Invalid raw bytes mean that the whole file is in another encoding.
      if (!(error instanceof DomainError && isQuotedPrintable)) throw error;
      if (name === "FN" || name === "N") return { location, reason: error.message };
      undecodedValues.push({ field: "other", label: "Text that couldn't be read", text: rawValue });
    }
  }

  const fullName = unescapeText(decodedProperties.find(([{ name }]) => name === "FN")?.[1] ?? "");
  const values: FieldValue[] = [];
  for (const [property, value] of decodedProperties) {
    const propertyValues =
      property.name === "N"
        ? mapStructuredName(value).filter(({ text }) => text && !isPartOfName(text, fullName))
        : mapProperty(property, value, labelsByGroup.get(property.group));
    values.push(...propertyValues);
  }
  return buildReadEntry(location, [...values, ...undecodedValues]);
}

function decodeValue(property: VCardProperty, fileCharset: string | null): string {
  const { rawValue, parameters, isQuotedPrintable } = property;
  const byteString = isQuotedPrintable ? decodeQuotedPrintable(rawValue) : rawValue;
  const charset = (!isQuotedPrintable && fileCharset) || parameters.get("CHARSET");
  if (!charset && !NON_ASCII_BYTE.test(byteString)) return byteString;
  return decodeText(isomorphicEncode(byteString), charset || "utf-8");
}

function decodeQuotedPrintable(text: string): string {
  return text.replace(/=([\da-f]{2})/gi, (_escape, hex: string) =>
    String.fromCharCode(parseInt(hex, 16)),
  );
}
