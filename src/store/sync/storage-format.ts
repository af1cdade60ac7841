import type { KeyValueStorage } from "core/services/data-services";

const STORAGE_FORMAT_VERSION = 1;

/** The `replica` area can be rebuilt from the server. The others cannot. */
export function buildKeyPrefix(userId: string, area: "replica" | "outbox" | "drafts"): string {
  return `kithline/v${STORAGE_FORMAT_VERSION}/${userId}/${area}/`;
}

export async function listKeysWithPrefix(
  storage: KeyValueStorage,
  prefix: string,
): Promise<string[]> {
  return (await storage.listKeys()).filter((key) => key.startsWith(prefix));
}

export function parseJsonOrNull(text: string | null): unknown {
  try {
    return JSON.parse(text ?? "null");
  } catch {
    return null;
  }
}
