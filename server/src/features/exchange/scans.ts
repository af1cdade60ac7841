import type { RouteResponse } from "@kithline/domain/api/route";
import { findContact } from "@kithline/domain/contacts/aliases";
import { saveScan } from "@kithline/domain/exchange/commands";
import { deriveContactId, type ScanResult } from "@kithline/domain/exchange/meeting";
import { getEarlierInstant } from "@kithline/domain/instants";
import type { RecordTransaction } from "@kithline/domain/sync/record-transaction";
import { handleCommand } from "../../sync/command-handler";
import { batchCardGrant, findWebCard, getCardByShareToken } from "../profile/cards";
import { markEmptyScanLookups } from "./scan-lookups";
import { shareCardBack } from "./share-back";

export async function respondWithContact(
  { records }: { records: RecordTransaction },
  { outcome, contactId }: ScanResult,
): Promise<RouteResponse<typeof saveScan.route>> {
  const contact = contactId ? await findContact(records, contactId) : undefined;
  return { outcome, contact: contact ?? null };
}

export const scanHandler = handleCommand(saveScan, {
  // Locking the recipient up front keeps two members who scan each other from deadlocking.
  async prepare(request) {
    const { shareBack, shareToken } = request.input;
    const recipient = shareBack && (await findWebCard(request, shareToken));
    return recipient ? [recipient.card.id] : [];
  },
  async execute(request) {
    const { db, input, userId, records } = request;
    const card = await getCardByShareToken(request, input.shareToken);
    const contactId = input.contactId ?? deriveContactId(input.id);
    await markEmptyScanLookups(db, records, { scanId: input.id, contactId, memberId: card.id });
    const result = await saveScan.apply(records, { ...input, contactId }, card);
    if (result.outcome === "self") return result;

    batchCardGrant(request, userId, card.id);
    if (input.shareBack) {
      const metAt = getEarlierInstant(input.at, records.now);
      await shareCardBack(request, { senderId: userId, recipientId: card.id, metAt });
    }
    return result;
  },
  respond: respondWithContact,
});
