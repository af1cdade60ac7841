import { contactCollection } from "@kithline/domain/contacts/contact";
import { applyCardUpdate } from "@kithline/domain/timeline/role-change";
import { eq } from "drizzle-orm";
import type { ServerContext } from "../../context";
import type { Job } from "../../jobs/jobs";
import { runWrite, type Write } from "../../sync/write";
import { loadCards } from "../profile/cards";
import { contactsTable } from "./tables";

function updateLinkedContact(
  context: ServerContext,
  ownerId: string,
  memberId: string,
): Promise<void> {
  return runWrite(context, [ownerId], async (write) => {
    const records = await write.lockRecords(ownerId);
    const [contact] = await records.findBy(contactCollection, "linkedUserId", memberId);
    const cards = await loadCards({ ...write, userId: ownerId }, [memberId], "granted");
    const card = cards.get(memberId);
    if (contact && card) await applyCardUpdate(records, contact, card);
  });
}

/** Copies a member's changed card to everyone who has them as a contact. */
export const updateLinkedContactsJob: Job<{ memberId: string }> = {
  name: "updateLinkedContacts",
  async run(context, { memberId }) {
    const rows = await context.db
      .select({ ownerId: contactsTable.ownerId })
      .from(contactsTable)
      .where(eq(contactsTable.linkedUserId, memberId));
    for (const { ownerId } of rows) await updateLinkedContact(context, ownerId, memberId);
  },
};

/** Other members keep their contact and notes. The photo goes, because it is the member's file. */
export async function unlinkContacts(write: Write, memberId: string): Promise<void> {
  const rows = await write.db
    .update(contactsTable)
    .set({ linkedUserId: null, photoMediaId: null, cardRole: null, editedFields: [] })
    .where(eq(contactsTable.linkedUserId, memberId))
    .returning({ id: contactsTable.id, ownerId: contactsTable.ownerId });
  for (const { id, ownerId } of rows) write.markChanged([ownerId], contactCollection, [id]);
}
