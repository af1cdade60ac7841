import { randomInt } from "node:crypto";
import { SIGN_IN_CODE_LENGTH } from "@kithline/domain/accounts/routes";
import { createValidationError, DomainError } from "@kithline/domain/errors";
import { and, eq, gt, lt, sql } from "drizzle-orm";
import type { ServerContext } from "../../context";
import { isRecipientRejection } from "../../mail/mailer";
import {
  consumeRateLimit,
  type RateLimit,
  refundRateLimit,
  resetRateLimit,
} from "../../security/rate-limits";
import { computeSignature } from "../../security/signatures";
import { emailCodesTable } from "./tables";

const CODE_LIFETIME_MINUTES = 10;
const MAX_ATTEMPTS_PER_CODE = 5;

const REQUESTS_PER_ADDRESS: RateLimit = {
  name: "code-requests",
  maxCount: 5,
  windowSeconds: 15 * 60,
  message: "We've sent several codes to this address.",
};
const FAILURES_PER_ADDRESS: RateLimit = {
  name: "code-failures",
  maxCount: 15,
  windowSeconds: 60 * 60,
  message: "Too many wrong codes.",
};
// A whole venue shares one IP address, so this leaves room for a thousand guests and retries.
const REQUESTS_PER_IP_ADDRESS: RateLimit = {
  name: "code-requests-by-ip",
  maxCount: 5_000,
  windowSeconds: 15 * 60,
  message: "Too many sign-ins from this network.",
};

export interface EmailCodeSubject {
  /** Separates codes that prove different things, such as sign-in and a change of address. */
  purpose: string;
  email: string;
}

function hashSubject({ config }: ServerContext, { purpose, email }: EmailCodeSubject): string {
  return computeSignature(config, ["email-code-subject", purpose, email]);
}

function hashCode({ config }: ServerContext, subjectHash: string, code: string): string {
  return computeSignature(config, ["email-code", subjectHash, code]);
}

async function deliverCode(context: ServerContext, email: string, code: string): Promise<void> {
  try {
    await context.mailer.sendMail({
      to: email,
      subject: `${code} is your Kithline code`,
      text: `Your Kithline code is ${code}\n\nIt works once, for ${CODE_LIFETIME_MINUTES} minutes. If you didn't ask for it, you can ignore this email.\n`,
    });
  } catch (error) {
    // An SMTP error message can quote the recipient, so only its code is logged.
    context.logger.error({ code: (error as NodeJS.ErrnoException).code }, "sending mail failed");
    if (isRecipientRejection(error)) {
      throw createValidationError("We can't send email to that address. Check it for a typo.");
    }
    await refundRateLimit(context, REQUESTS_PER_ADDRESS, email);
    throw new DomainError(503, "mail_failed", "We couldn't send the email. Please try again.");
  }
}

/** Emails a new code. Once it is sent, it replaces any earlier one for `subject`. */
export async function sendEmailCode(
  context: ServerContext,
  subject: EmailCodeSubject,
  ipAddress: string,
): Promise<void> {
  await consumeRateLimit(context, REQUESTS_PER_ADDRESS, subject.email);
  await consumeRateLimit(context, REQUESTS_PER_IP_ADDRESS, ipAddress);

  const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, "0");
  await deliverCode(context, subject.email, code);

  const subjectHash = hashSubject(context, subject);
  const row = {
    subjectHash,
    codeHash: hashCode(context, subjectHash, code),
    attemptCount: 0,
    expiresAt: new Date(Date.now() + CODE_LIFETIME_MINUTES * 60_000).toISOString(),
  };
  await context.db
    .insert(emailCodesTable)
    .values(row)
    .onConflictDoUpdate({ target: emailCodesTable.subjectHash, set: row });
}

/** Uses up the code for `subject`, or throws if `code` is wrong, spent or expired. */
export async function redeemEmailCode(
  context: ServerContext,
  subject: EmailCodeSubject,
  code: string,
): Promise<void> {
  // Attempts are counted before they are checked, so parallel guesses cannot outrun the limits.
  await consumeRateLimit(context, FAILURES_PER_ADDRESS, subject.email);
  const subjectHash = hashSubject(context, subject);
  const isForSubject = eq(emailCodesTable.subjectHash, subjectHash);
  const attempt = await context.db
    .update(emailCodesTable)
    .set({ attemptCount: sql`${emailCodesTable.attemptCount} + 1` })
    .where(
      and(
        isForSubject,
        lt(emailCodesTable.attemptCount, MAX_ATTEMPTS_PER_CODE),
        gt(emailCodesTable.expiresAt, sql`now()`),
      ),
    );
  if (attempt.rowCount === 0) {
    throw new DomainError(400, "wrong_code", "That code no longer works. Ask for a new one.");
  }

  const redemption = await context.db
    .delete(emailCodesTable)
    .where(and(isForSubject, eq(emailCodesTable.codeHash, hashCode(context, subjectHash, code))));
  if (redemption.rowCount === 0) {
    throw new DomainError(400, "wrong_code", "That code isn't right. Check the latest email.");
  }
  await resetRateLimit(context, FAILURES_PER_ADDRESS, subject.email);
  await resetRateLimit(context, REQUESTS_PER_ADDRESS, subject.email);
}

export async function deleteExpiredEmailCodes({ db }: ServerContext): Promise<void> {
  await db.delete(emailCodesTable).where(lt(emailCodesTable.expiresAt, sql`now()`));
}
