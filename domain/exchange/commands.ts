import { formatCode } from "../codes/codes";
import { findContact } from "../contacts/aliases";
import { connectMember, type MemberConnection } from "../contacts/connect-member";
import { buildContact, type Contact, contactCollection } from "../contacts/contact";
import { deriveId } from "../ids";
import { getEarlierInstant } from "../instants";
import type { Card } from "../profile/card";
import { defineCommand } from "../sync/command";
import type { RecordTransaction } from "../sync/record-transaction";
import { timelineCollection } from "../timeline/entry";
import { exchangeRoutes, type ScanOutcome } from "./routes";

const WAITING_CONTACT_NAME = "Scanned card";

export interface ScanResult {
  outcome: ScanOutcome;
  contactId: string | null;
}

/** `context` is the scanned card. A device that has not received it yet passes `undefined`. */
export const saveScan = defineCommand({
  name: "saveScan",
  route: exchangeRoutes.saveScan,
  async apply(records, scan, card: Card | undefined): Promise<ScanResult> {
    if (card?.id === records.ownerId) return { outcome: "self", contactId: null };
    const savedEntry = await records.get(timelineCollection, scan.id);
    if (savedEntry) return { outcome: "existing", contactId: savedEntry.contactId };

    const at = getEarlierInstant(scan.at, records.now);
    const place = scan.place ?? null;
    const proposal = {
      id: scan.contactId ?? deriveId(scan.id, "contact"),
      name: scan.name || WAITING_CONTACT_NAME,
      source: "qr",
      connectedAt: at,
      place,
      eventId: scan.eventId,
      originEntryId: scan.id,
    } satisfies Partial<Contact>;
    const { contact, outcome } = card
      ? await connectMember(records, card, proposal)
      : await addWaitingContact(records, proposal);

    records.put(timelineCollection, {
      id: scan.id,
      ownerId: records.ownerId,
      contactId: contact.id,
      kind: "scan",
      at,
      summary: scan.note ?? "",
      place,
    });
    return { outcome, contactId: contact.id };
  },
  describe: ({ shareToken, name, note, place }, card) => ({
    title: `Scan of ${card?.name ?? formatCode(shareToken)}`,
    typedValues: [name, place, note],
  }),
  getDefaultIdempotencyKey: ({ id }) => id,
  // Without this, two waiting scans of one code race, and the later one could become the origin.
  getOrderingKeys: ({ shareToken }) => [shareToken],
});

/** Adds a contact that exists only on the device, until the server's version replaces it. */
async function addWaitingContact(
  records: RecordTransaction,
  proposal: Pick<Contact, "id" | "name"> & Partial<Contact>,
): Promise<MemberConnection> {
  const contact = (await findContact(records, proposal.id)) ?? buildContact(records, proposal);
  records.put(contactCollection, contact);
  return { contact, outcome: "added" };
}
