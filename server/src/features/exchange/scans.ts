import { findContact } from "@kithline/domain/contacts/aliases";
import { saveScan } from "@kithline/domain/exchange/commands";
import { handleCommand } from "../../sync/command-handler";
import { getCardByShareToken, grantCardAccess } from "../profile/cards";

export const scanHandler = handleCommand(saveScan, {
  async execute(request) {
    const card = await getCardByShareToken(request, request.input.shareToken);
    const result = await saveScan.apply(request.records, request.input, card);
    if (result.outcome !== "self") await grantCardAccess(request, request.userId, [card.id]);
    return result;
  },
  async respond({ records }, { outcome, contactId }) {
    const contact = contactId ? await findContact(records, contactId) : undefined;
    return { outcome, contact: contact ?? null };
  },
});
