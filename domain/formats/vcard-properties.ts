import { getOrInsert } from "../objects";

export interface VCardProperty {
  /** Apple and Google tie a label to a property with a shared group, as in `item1.TEL`. */
  group: string;
  /** In upper case, like the keys of `parameters`. */
  name: string;
  parameters: ReadonlyMap<string, string>;
  isQuotedPrintable: boolean;
  /** Unfolded, but still encoded and escaped. */
  rawValue: string;
}

type PropertyHeader = Omit<VCardProperty, "rawValue">;

const MAX_CACHED_HEADERS = 1_000;
const QUOTED_PRINTABLE_HEADER = /^[^:]*QUOTED-PRINTABLE/i;
const CARD_END = /^END:VCARD\s*$/i;

function* splitLines(text: string): Generator<string> {
  // Some exports end their lines with CR CR LF.
  const lineEnd = /\r{0,2}\n|\r/g;
  let startIndex = 0;
  for (let match = lineEnd.exec(text); match; match = lineEnd.exec(text)) {
    yield text.slice(startIndex, match.index);
    startIndex = lineEnd.lastIndex;
  }
  yield text.slice(startIndex);
}

/** Joins folded lines and quoted-printable soft line breaks. */
function* unfoldLines(text: string): Generator<string> {
  let logicalLine = "";
  let isQuotedPrintable = false;
  let followsSoftBreak = false;
  for (const line of splitLines(text)) {
    let segment = line;
    if (!followsSoftBreak || CARD_END.test(line)) {
      if (line.startsWith(" ") || line.startsWith("\t")) {
        segment = line.slice(1);
      } else {
        yield logicalLine;
        logicalLine = "";
        isQuotedPrintable = QUOTED_PRINTABLE_HEADER.test(line);
      }
    }
    // RFC 2045 allows white space between a soft line break's "=" and the line's end.
    followsSoftBreak = isQuotedPrintable && segment.trimEnd().endsWith("=");
    logicalLine += followsSoftBreak ? segment.trimEnd().slice(0, -1) : segment;
  }
  yield logicalLine;
}

/** A colon inside a quoted parameter value does not end the header. */
function findHeaderEnd(line: string): number {
  let isQuoted = false;
  for (let index = 0; index < line.length; index += 1) {
    if (line[index] === '"') isQuoted = !isQuoted;
    else if (line[index] === ":" && !isQuoted) return index;
  }
  return line.indexOf(":");
}

function parseHeader(header: string): PropertyHeader {
  const [qualifiedName = "", ...parameterTexts] = header.split(";");
  const nameIndex = qualifiedName.lastIndexOf(".") + 1;
  const parameters = new Map<string, string>();
  for (const parameterText of parameterTexts) {
    const [key = "", value = ""] = parameterText.split("=");
    parameters.set(key.trim().toUpperCase(), value.replace(/"/g, "").trim());
  }
  return {
    group: qualifiedName.slice(0, nameIndex).toUpperCase(),
    name: qualifiedName.slice(nameIndex).trim().toUpperCase(),
    parameters,
    isQuotedPrintable: QUOTED_PRINTABLE_HEADER.test(header),
  };
}

export function* parseProperties(text: string): Generator<VCardProperty> {
  // Every card of a file repeats the same few headers.
  const parsedHeaders = new Map<string, PropertyHeader>();
  for (const line of unfoldLines(text)) {
    if (!line) continue;
    const headerEnd = findHeaderEnd(line);
    // A line without a header is the rest of a value whose line break was not escaped.
    const header = headerEnd < 0 ? "NOTE" : line.slice(0, headerEnd);
    if (parsedHeaders.size > MAX_CACHED_HEADERS) parsedHeaders.clear();
    const { group, name, parameters, isQuotedPrintable } = getOrInsert(parsedHeaders, header, () =>
      parseHeader(header),
    );
    yield { group, name, parameters, isQuotedPrintable, rawValue: line.slice(headerEnd + 1) };
  }
}
