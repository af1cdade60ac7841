import { type Contact, contactCollection } from "../contacts/contact";
import { followCard } from "../contacts/linking";
import { deriveId } from "../ids";
import type { Card } from "../profile/card";
import type { RecordTransaction } from "../sync/record-transaction";
import { joinNonEmpty } from "../text";
import { timelineCollection } from "./entry";

const ROLE_SEPARATOR = " → ";
// A second edit within this window corrects the first instead of adding an entry.
const CORRECTION_WINDOW_MS = 60 * 60 * 1000;

function formatRole(role: Contact["cardRole"]): string {
  return joinNonEmpty([role?.title, role?.company], ", ");
}

/** Filling in a blank title or company is not a change of role. */
function isValueReplaced(before: Contact["cardRole"], after: Contact["cardRole"]): boolean {
  return (["title", "company"] as const).some(
    (field) => before?.[field] && after?.[field] && before[field] !== after[field],
  );
}

/** Updates a linked contact from the member's changed card. */
export function applyCardUpdate(
  records: RecordTransaction,
  contact: Contact,
  card: Card,
): Promise<void> {
  return saveCardUpdate(records, contact, followCard(contact, card));
}

/** Replaces `contact` with `updatedContact`, and logs a new title or company on its card. */
export async function saveCardUpdate(
  records: RecordTransaction,
  contact: Contact,
  updatedContact: Contact,
): Promise<void> {
  records.put(contactCollection, updatedContact);

  const newRole = formatRole(updatedContact.cardRole);
  const currentRole = formatRole(contact.cardRole);
  if (newRole === currentRole) return;

  const entries = await records.findBy(timelineCollection, "contactId", contact.id);
  // An entry that the owner has added text to no longer ends this way, and is left as it is.
  const summarySuffix = ROLE_SEPARATOR + currentRole;
  const recentEntry = entries.find(
    ({ kind, at, summary }) =>
      kind === "role_change" &&
      summary.endsWith(summarySuffix) &&
      Date.parse(records.now) - Date.parse(at) < CORRECTION_WINDOW_MS,
  );
  if (!recentEntry && !isValueReplaced(contact.cardRole, updatedContact.cardRole)) return;

  const oldRole = recentEntry?.summary.slice(0, -summarySuffix.length) ?? currentRole;
  if (recentEntry) records.remove(timelineCollection, recentEntry);
  if (!newRole || oldRole === newRole) return;
  records.put(timelineCollection, {
    id: recentEntry?.id ?? deriveId(contact.id, `role-change/${records.now}`),
    ownerId: records.ownerId,
    contactId: contact.id,
    kind: "role_change",
    at: records.now,
    summary: oldRole + ROLE_SEPARATOR + newRole,
    place: null,
  });
}
