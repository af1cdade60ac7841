import { v4, v5 } from "uuid";

export function createId(): string {
  return v4();
}

/**
 * Returns the same id on every device and on the server. `privateId` must be known to its owner
 * alone: a member who can predict an id can occupy it first.
 */
export function deriveId(privateId: string, purpose: string): string {
  return v5(`${privateId}/${purpose}`, v5.URL);
}
