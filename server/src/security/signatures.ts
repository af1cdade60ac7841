import { createHmac, timingSafeEqual } from "node:crypto";
import type { Config } from "../config";

/** Computes an HMAC of `parts` under `APP_SECRET`. The first part names the purpose. */
export function computeSignature(config: Config, parts: readonly string[]): string {
  return createHmac("sha256", config.APP_SECRET).update(JSON.stringify(parts)).digest("base64url");
}

export function isSignatureValid(
  config: Config,
  parts: readonly string[],
  signature: string,
): boolean {
  const expected = Buffer.from(computeSignature(config, parts));
  const actual = Buffer.from(signature);
  return expected.length === actual.length && timingSafeEqual(expected, actual);
}
