// Other programs' parsers also split lines at these Unicode separators.
const LINE_BREAKS = /\r\n|[\r\n\v\f\u0085\u2028\u2029]/g;

/** Escapes a text value for vCard or iCalendar, which share one syntax. */
export function escapeText(text: string, specialCharacters = /[\\;,]/g): string {
  return text.replace(specialCharacters, "\\$&").replace(LINE_BREAKS, "\\n");
}

/** Splits at each `separator` that no backslash escapes. The parts keep their escapes. */
export function splitEscapedText(text: string, separator: string): string[] {
  const parts: string[] = [];
  let startIndex = 0;
  for (let index = 0; index < text.length; index += 1) {
    if (text[index] === "\\") index += 1;
    else if (text[index] === separator) {
      parts.push(text.slice(startIndex, index));
      startIndex = index + 1;
    }
  }
  parts.push(text.slice(startIndex));
  return parts;
}

export function unescapeText(text: string): string {
  if (!text.includes("\\")) return text;
  return text.replace(/\\([n\\;,:"])/gi, (_escape, character: string) =>
    character.toLowerCase() === "n" ? "\n" : character,
  );
}
