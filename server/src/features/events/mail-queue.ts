import { DomainError } from "@kithline/domain/errors";
import { sql } from "drizzle-orm";
import type { ServerContext } from "../../context";
import type { Job } from "../../jobs/jobs";
import { isRecipientRejection, type MailMessage } from "../../mail/mailer";
import { consumeRateLimit, type RateLimit, refundRateLimit } from "../../security/rate-limits";

// Above the default of 0, so that a large event's emails run after every other waiting job.
const MAIL_JOB_PRIORITY = 10;

const RECIPIENT_LIMIT: RateLimit = {
  name: "event-mail-recipient",
  maxCount: 10,
  windowSeconds: 3_600,
  message: "Too many emails were sent to this address.",
};

/** Queues one job per payload in one statement. Each replaces a waiting job for the same ticket. */
export async function enqueueMailJobs<Payload extends { ticketId: string }>(
  { db }: ServerContext,
  { name }: Job<Payload>,
  payloads: readonly Payload[],
  delayMinutes = 0,
): Promise<void> {
  if (payloads.length === 0) return;
  await db.execute(sql`
    SELECT count(graphile_worker.add_job(
      ${name}, payload,
      job_key := ${name} || (payload ->> 'ticketId'),
      priority := ${MAIL_JOB_PRIORITY},
      run_at := now() + make_interval(mins => ${delayMinutes})))
    FROM json_array_elements(${JSON.stringify(payloads)}) AS payload`);
}

/** Throws only when a retry can succeed, and then counts nothing against the limits. */
export async function sendLimitedMail(
  context: ServerContext,
  message: MailMessage,
  senderLimits: readonly [limit: RateLimit, key: string][] = [],
): Promise<"sent" | "limited" | "rejected"> {
  const limits = [...senderLimits, [RECIPIENT_LIMIT, message.to.toLowerCase()] as const];
  try {
    for (const [limit, key] of limits) await consumeRateLimit(context, limit, key);
    await context.mailer.sendMail(message);
    return "sent";
  } catch (error) {
    if (error instanceof DomainError) return "limited";
    if (isRecipientRejection(error)) return "rejected";
    for (const [limit, key] of limits) await refundRateLimit(context, limit, key);
    throw error;
  }
}
