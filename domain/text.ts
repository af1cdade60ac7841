const ASCII_ONLY = /^[\x20-\x7e\s]*$/;
const COMBINING_MARKS = /[\u0300-\u036f]/g;
// Unicode does not decompose these letters into a base letter and an accent.
const UNDECOMPOSED_LETTERS: Record<string, string> = {
  ß: "ss",
  æ: "ae",
  œ: "oe",
  ø: "o",
  đ: "d",
  ð: "d",
  ł: "l",
  ı: "i",
  þ: "th",
  "’": "'",
};
const UNDECOMPOSED_PATTERN = new RegExp(`[${Object.keys(UNDECOMPOSED_LETTERS).join("")}]`, "g");

/** Removes case and accents, for search and duplicate matching. */
export function foldText(text: string): string {
  const lowercaseText = text.toLowerCase();
  if (ASCII_ONLY.test(lowercaseText)) return lowercaseText;
  return lowercaseText
    .normalize("NFD")
    .replace(COMBINING_MARKS, "")
    .replace(UNDECOMPOSED_PATTERN, (letter) => UNDECOMPOSED_LETTERS[letter] ?? letter);
}

export function joinNonEmpty(
  parts: readonly (string | null | undefined | false)[],
  separator: string,
): string {
  return parts.filter(Boolean).join(separator);
}
