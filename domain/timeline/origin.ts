import type { Contact } from "../contacts/contact";
import { getLaterInstant } from "../instants";

/** Whether the connection was a meeting. Imports and event exports never claim one. */
export function isMeetingOrigin({ source, place }: Pick<Contact, "source" | "place">): boolean {
  if (source === "import" || source === "event") return false;
  return source === "qr" || place !== null;
}

/** Returns "last spoke" as screens show it: a meeting counts even when it has no timeline entry. */
export function getLastSpokeAt(contact: Contact): string | null {
  const metAt = isMeetingOrigin(contact) ? contact.connectedAt : null;
  return getLaterInstant(contact.lastSpokeAt, metAt);
}
