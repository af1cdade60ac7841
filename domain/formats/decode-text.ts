import { getBOMEncoding, TextDecoder } from "@exodus/bytes/encoding-lite.js";
import { createValidationError } from "../errors";

// A vCard is decoded value by value, and creating a decoder costs more than decoding one.
const utf8Decoder = new TextDecoder("utf-8", { fatal: true });

/** Decodes `bytes` as `charset`, or as their byte-order mark says. Throws rather than guess. */
export function decodeText(
  bytes: Uint8Array,
  charset: string = getBOMEncoding(bytes) ?? "utf-8",
): string {
  try {
    const decoder = charset === "utf-8" ? utf8Decoder : new TextDecoder(charset, { fatal: true });
    return decoder.decode(bytes);
  } catch {
    throw createValidationError(
      `Some characters can't be read in the ${charset.slice(0, 20).toUpperCase()} encoding. ` +
        `Save the file again as UTF-8 (in Excel, choose "CSV UTF-8").`,
    );
  }
}
