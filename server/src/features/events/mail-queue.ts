import type { ServerContext } from "../../context";
import { enqueueJobs, type Job } from "../../jobs/jobs";
import { isRecipientRejection, type MailMessage } from "../../mail/mailer";
import {
  consumeRateLimit,
  type RateLimit,
  RateLimitError,
  refundRateLimit,
} from "../../security/rate-limits";

// Above the default of 0, so that a large event's emails run after every other waiting job.
const MAIL_JOB_PRIORITY = 10;

const RECIPIENT_LIMIT: RateLimit = {
  name: "event-mail-recipient",
  maxCount: 10,
  windowSeconds: 3_600,
  message: "Too many emails were sent to this address.",
};

/** Each job replaces a waiting one for the same ticket. */
export function enqueueMailJobs<Payload extends { ticketId: string }>(
  context: ServerContext,
  job: Job<Payload>,
  payloads: readonly Payload[],
  delaySeconds = 0,
): Promise<void> {
  return enqueueJobs(context, job, payloads, {
    getKey: ({ ticketId }) => ticketId,
    priority: MAIL_JOB_PRIORITY,
    delaySeconds,
  });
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
    if (error instanceof RateLimitError) return "limited";
    if (isRecipientRejection(error)) return "rejected";
    for (const [limit, key] of limits) await refundRateLimit(context, limit, key);
    throw error;
  }
}
