import { buildWebLink } from "@kithline/domain/codes/codes";
import { and, eq } from "drizzle-orm";
import type { Job } from "../../jobs/jobs";
import type { RateLimit } from "../../security/rate-limits";
import { runWrite, type Write } from "../../sync/write";
import { findEvents, isActiveTicketRow } from "./event-access";
import { buildTicketMessage } from "./mail-messages";
import { enqueueMailJobs, sendLimitedMail } from "./mail-queue";
import { eventsTable, type TicketRow, ticketsTable } from "./tables";
import { updateTicketRows } from "./ticket-rows";

const ORGANIZER_LIMIT: RateLimit = {
  name: "ticket-mail-organizer",
  maxCount: 500,
  windowSeconds: 86_400,
  message: "You have emailed too many tickets.",
};

/** A ticket past a rate limit is marked `failed`, so that the organizer shares its link instead. */
export const emailTicketJob: Job<{ ticketId: string }> = {
  name: "emailTicket",
  async run(context, { ticketId }) {
    const isQueued = and(
      eq(ticketsTable.id, ticketId),
      eq(ticketsTable.emailStatus, "queued"),
      isActiveTicketRow,
    );
    const [ticket] = await context.db.select().from(ticketsTable).where(isQueued);
    if (!ticket?.email) return;
    const [event] = await findEvents(context, eq(eventsTable.id, ticket.eventId));
    if (!event) return;

    const ticketUrl = buildWebLink(context.config.PUBLIC_URL, ticket.code);
    const message = { to: ticket.email, ...buildTicketMessage(event, ticketUrl) };
    const isSent =
      !event.cancelledAt &&
      (await sendLimitedMail(context, message, [[ORGANIZER_LIMIT, event.organizerId]])) === "sent";
    const fields: Partial<TicketRow> = isSent
      ? { emailStatus: "sent", deliveredEmail: ticket.email }
      : { emailStatus: "failed" };
    await runWrite(context, [], (write) => updateTicketRows(write, event, isQueued, fields));
  },
};

export function enqueueTicketEmails(write: Write, tickets: readonly TicketRow[]): Promise<void> {
  const payloads = tickets.filter((ticket) => ticket.email).map(({ id }) => ({ ticketId: id }));
  return enqueueMailJobs(write, emailTicketJob, payloads);
}
