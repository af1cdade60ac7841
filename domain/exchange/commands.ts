import { formatCode } from "../codes/codes";
import { addContactAlias, findContact } from "../contacts/aliases";
import { listEmails, listPhones } from "../contacts/contact";
import type { Card } from "../profile/card";
import { userCollection } from "../profile/user";
import { defineCommand } from "../sync/command";
import { timelineCollection } from "../timeline/entry";
import { deriveContactId, recordMeeting, type ScanResult } from "./meeting";
import { exchangeRoutes } from "./routes";
import { suggestionCollection } from "./suggestion";

export const WAITING_CONTACT_NAME = "Scanned card";

/**
 * `context` is the scanned card. A device that has not received it yet passes `undefined`, and
 * gets a contact that exists only there, until the server's version replaces it.
 */
export const saveScan = defineCommand({
  name: "saveScan",
  route: exchangeRoutes.saveScan,
  async apply(records, scan, card: Card | undefined): Promise<ScanResult> {
    if (card?.id === records.ownerId) return { outcome: "self", contactId: null };
    // Reading the profile makes a share-back wait in the outbox for an edit that hides a field.
    if (scan.shareBack) await records.get(userCollection, records.ownerId);
    const details = { ...scan.offlineDetails, name: scan.name || WAITING_CONTACT_NAME };
    return recordMeeting(records, { ...scan, kind: "scan" }, card ? { card } : { details });
  },
  describe: ({ shareToken, name, note, place }, card) => ({
    title: `Scan of ${card?.name ?? (name || formatCode(shareToken))}`,
    typedValues: [place, note],
  }),
  getDefaultIdempotencyKey: ({ id }) => id,
  // Without this, two waiting scans of one code race, and the later one could become the origin.
  getOrderingKeys: ({ shareToken }) => [shareToken],
});

export const saveScannedDetails = defineCommand({
  name: "saveScannedDetails",
  route: exchangeRoutes.saveScannedDetails,
  async apply(records, { details, sameAsId, ...scan }): Promise<ScanResult> {
    const contactId = scan.contactId ?? deriveContactId(scan.id);
    const samePerson = sameAsId && (await findContact(records, sameAsId));
    // Writes queued behind an expired scan still name `contactId`, so it has to resolve.
    if (samePerson && !(await findContact(records, contactId))) {
      addContactAlias(records, contactId, samePerson.id);
    }
    return recordMeeting(records, { ...scan, contactId, kind: "scan" }, { details });
  },
  describe: ({ details, note, place }) => ({
    title: `Scan of ${details.name}`,
    typedValues: [
      details.title,
      details.company,
      ...listPhones(details),
      ...listEmails(details),
      ...(details.socialLinks ?? []).map((link) => link.url),
      place,
      note,
    ],
  }),
  getDefaultIdempotencyKey: ({ id }) => id,
});

/** The timeline entry takes the suggestion's id, so two devices that accept it log one meeting. */
export const acceptSuggestion = defineCommand({
  name: "acceptSuggestion",
  route: exchangeRoutes.acceptSuggestion,
  async apply(records, input): Promise<ScanResult> {
    const savedEntry = await records.get(timelineCollection, input.id);
    if (savedEntry) {
      records.put(timelineCollection, { ...savedEntry, summary: input.note || savedEntry.summary });
      return { outcome: "existing", contactId: savedEntry.contactId };
    }
    const suggestion = await records.getOrThrow(suggestionCollection, input.id);
    const { memberId, details, message, metAt } = suggestion;
    records.remove(suggestionCollection, suggestion);
    return recordMeeting(
      records,
      { ...input, at: metAt, kind: "meeting" },
      memberId
        ? { card: { ...details, id: memberId } }
        : { details: { ...details, notes: message && `Their message: ${message}` } },
    );
  },
  describe: ({ note, place }) => ({ title: "Adding a shared card", typedValues: [place, note] }),
  getDefaultIdempotencyKey: ({ id }) => id,
});

export const dismissSuggestion = defineCommand({
  name: "dismissSuggestion",
  route: exchangeRoutes.dismissSuggestion,
  async apply(records, { id }) {
    records.remove(suggestionCollection, await records.getOrThrow(suggestionCollection, id));
  },
  describe: () => ({ title: "Dismissing a shared card" }),
});
