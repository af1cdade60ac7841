import type { Ticket } from "@kithline/domain/events/ticket";
import { type Param, sql } from "drizzle-orm";
import type { Write } from "../../sync/write";
import { ticketsTable } from "../events/tables";
import { markTicketsChanged } from "../events/ticket-repository";

/** Saves the `status` and `checkedInAt` of tickets whose event `write` has locked. */
export async function saveCheckInTimes(
  write: Write,
  organizerId: string,
  tickets: readonly Ticket[],
): Promise<void> {
  if (tickets.length === 0) return;
  const listValues = (field: keyof Ticket): Param => sql.param(tickets.map((row) => row[field]));
  await write.db.execute(sql`
    UPDATE ${ticketsTable} SET status = changed.status, checked_in_at = changed.checked_in_at
    FROM unnest(
      ${listValues("id")}::uuid[],
      ${listValues("status")}::text[],
      ${listValues("checkedInAt")}::timestamptz[]
    ) AS changed(id, status, checked_in_at)
    WHERE ${ticketsTable.id} = changed.id`);
  markTicketsChanged(write, organizerId, tickets);
}
