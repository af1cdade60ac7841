import { buildWebLink } from "@kithline/domain/codes/codes";
import { isEventOver } from "@kithline/domain/events/rules";
import { and, eq, isNull, type SQL } from "drizzle-orm";
import type { Job } from "../../jobs/jobs";
import type { MailMessage } from "../../mail/mailer";
import type { Write } from "../../sync/write";
import { buildNotBlockedCondition } from "../profile/cards";
import { usersTable } from "../profile/tables";
import { type EventWithOrganizer, isActiveTicketRow } from "./event-access";
import type { MessageBuilder } from "./mail-messages";
import { enqueueMailJobs, sendLimitedMail } from "./mail-queue";
import { ticketsTable } from "./tables";

const RETRY_DELAY_SECONDS = 15 * 60;

/** A notice past the rate limit waits, so a guest always gets the event's final state. */
export const emailGuestNoticeJob: Job<{ ticketId: string; message: MailMessage }> = {
  name: "emailGuestNotice",
  async run(context, payload) {
    if ((await sendLimitedMail(context, payload.message)) === "limited") {
      await enqueueMailJobs(context, emailGuestNoticeJob, [payload], RETRY_DELAY_SECONDS);
    }
  },
};

/**
 * Emails the holders of active tickets: members at their sign-in address, and others where their
 * ticket was emailed. Nobody is told about an event that is over or already cancelled.
 */
export async function enqueueNotices(
  write: Write,
  event: EventWithOrganizer,
  buildMessage: MessageBuilder,
  ticketCondition?: SQL,
): Promise<void> {
  if (isEventOver(event, write.now)) return;
  const { id, code, deliveredEmail, holderUserId } = ticketsTable;
  const tickets = await write.db
    .select({ id, code, deliveredEmail, signInEmail: usersTable.signInEmail })
    .from(ticketsTable)
    .leftJoin(usersTable, eq(usersTable.id, holderUserId))
    .where(
      and(
        eq(ticketsTable.eventId, event.id),
        isActiveTicketRow,
        isNull(ticketsTable.dismissedAt),
        buildNotBlockedCondition(holderUserId, event.organizerId),
        ticketCondition,
      ),
    );

  const payloads = tickets.flatMap((ticket) => {
    const to = ticket.signInEmail ?? ticket.deliveredEmail;
    if (!to) return [];
    const content = buildMessage(event, buildWebLink(write.config.PUBLIC_URL, ticket.code));
    return { ticketId: ticket.id, message: { to, ...content } };
  });
  await enqueueMailJobs(write, emailGuestNoticeJob, payloads);
}
