import { receiveCard } from "@kithline/domain/contacts/connect-member";
import { contactCollection } from "@kithline/domain/contacts/contact";
import { suggestionCollection } from "@kithline/domain/exchange/suggestion";
import { saveCardUpdate } from "@kithline/domain/timeline/role-change";
import type { Write } from "../../sync/write";
import { grantCardAccess, loadCards } from "../profile/cards";
import { suggestionsTable } from "./tables";

/** Gives the sender's card to the recipient: as a suggestion, or on the contact they already have. */
export async function shareCardBack(
  write: Write,
  { senderId, recipientId, metAt }: { senderId: string; recipientId: string; metAt: string },
): Promise<void> {
  const records = await write.lockRecords(recipientId);
  await grantCardAccess(write, recipientId, [senderId]);

  const [contact] = await records.findBy(contactCollection, "linkedUserId", senderId);
  if (contact && !contact.deletedAt) {
    const cards = await loadCards({ ...write, userId: recipientId }, [senderId], "granted");
    const card = cards.get(senderId);
    if (card) await saveCardUpdate(records, contact, receiveCard(contact, card));
    return;
  }
  const [suggestion] = await write.db
    .insert(suggestionsTable)
    .values({ ownerId: recipientId, memberId: senderId, metAt })
    .onConflictDoNothing()
    .returning({ id: suggestionsTable.id });
  if (suggestion) write.markChanged([recipientId], suggestionCollection, [suggestion.id]);
}
