import { getBOMEncoding, TextDecoder } from "@exodus/bytes/encoding-lite.js";
import { createValidationError } from "../errors";

/** Decodes `bytes` as `charset`, or as their byte-order mark says. Throws rather than guess. */
export function decodeText(
  bytes: Uint8Array,
  charset: string = getBOMEncoding(bytes) ?? "utf-8",
): string {
  try {
    return new TextDecoder(charset, { fatal: true }).decode(bytes);
  } catch {
    throw createValidationError(
      `Some characters can't be read in the ${charset.slice(0, 20).toUpperCase()} encoding. ` +
        `Save the file again as UTF-8 (in Excel, choose "CSV UTF-8").`,
    );
  }
}
