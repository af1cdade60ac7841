import type { Contact } from "../contacts/contact";

/** Whether the connection was a meeting. Imports and event exports never claim one. */
export function isMeetingOrigin({ source, place }: Pick<Contact, "source" | "place">): boolean {
  if (source === "import" || source === "event") return false;
  return source === "qr" || place !== null;
}
