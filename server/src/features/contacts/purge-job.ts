import { contactCollection } from "@kithline/domain/contacts/contact";
import { purgeContactRecords } from "@kithline/domain/contacts/references";
import { LIMITS } from "@kithline/domain/limits";
import { groupBy } from "@kithline/domain/objects";
import { lt } from "drizzle-orm";
import { DateTime } from "luxon";
import type { Job } from "../../jobs/jobs";
import { runWrite } from "../../sync/write";
import { contactsTable } from "./tables";

export const purgeDeletedContactsJob: Job = {
  name: "purgeDeletedContacts",
  schedule: "17 3 * * *",
  async run(context) {
    const cutoff = DateTime.utc().minus({ days: LIMITS.deletedContactRetentionDays }).toISO();
    const rows = await context.db
      .select({ id: contactsTable.id, ownerId: contactsTable.ownerId })
      .from(contactsTable)
      .where(lt(contactsTable.deletedAt, cutoff));

    for (const [ownerId, ownerRows] of groupBy(rows, (row) => row.ownerId)) {
      await runWrite(context, [ownerId], async (write) => {
        const records = await write.lockRecords(ownerId);
        const ids = ownerRows.map((row) => row.id);
        // The owner may have restored a contact before the lock was taken.
        const contacts = await records.getMany(contactCollection, ids);
        const expiredContacts = contacts.filter(({ deletedAt }) => deletedAt && deletedAt < cutoff);
        await purgeContactRecords(records, expiredContacts);
      });
    }
  },
};
