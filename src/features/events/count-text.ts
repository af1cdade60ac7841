/** Reads a typed count with any thousands separator. Blank text parses to `null`. */
export function parseCountText(text: string): number | null {
  const digits = text.trim().replace(/[\s,.'](?=\d{3}$)/, "");
  return digits === "" ? null : Number(digits);
}
