import type { accountRoutes } from "@kithline/domain/accounts/routes";
import { createConflictError, createValidationError } from "@kithline/domain/errors";
import { type User, userCollection } from "@kithline/domain/profile/user";
import { eq } from "drizzle-orm";
import { getSqlState, SQL_STATES } from "../../db/errors";
import type { MemberRequest } from "../../http/route-handler";
import { enqueueJob, type Job } from "../../jobs/jobs";
import { consumeRateLimit, type RateLimit } from "../../security/rate-limits";
import { runWrite, type Write } from "../../sync/write";
import { usersTable } from "../profile/tables";
import { getUser } from "../profile/user-repository";
import { type EmailCodeSubject, redeemEmailCode, sendEmailCode } from "./email-codes";

const REQUESTS_PER_ACCOUNT: RateLimit = {
  name: "email-change-requests",
  maxCount: 10,
  windowSeconds: 60 * 60,
  message: "You've asked for several codes.",
};

/** The notice leaves out the new address, because a former employer may read the old mailbox. */
export const sendEmailChangeNoticeJob: Job<{ previousEmail: string }> = {
  name: "sendEmailChangeNotice",
  async run({ mailer, config }, { previousEmail }) {
    const supportText = config.SUPPORT_EMAIL ? `, or write to ${config.SUPPORT_EMAIL}` : "";
    await mailer.sendMail({
      to: previousEmail,
      subject: "Your Kithline sign-in email was changed",
      text: `This address no longer signs in to your Kithline account.\n\nIf you didn't make this change, change it back in Settings on a device where you're still signed in${supportText}.\n`,
    });
  },
};

// The user id makes a code worthless for signing in and for any other account.
function buildSubject(userId: string, email: string): EmailCodeSubject {
  return { purpose: `email-change/${userId}`, email };
}

/** Answers the same whether or not the address has an account. */
export async function requestEmailChange(
  request: MemberRequest<typeof accountRoutes.requestEmailChange>,
): Promise<void> {
  const { userId, input, ipAddress } = request;
  if ((await getUser(request)).signInEmail === input.email) {
    throw createValidationError("You already sign in with that address.");
  }
  await consumeRateLimit(request, REQUESTS_PER_ACCOUNT, userId);
  await sendEmailCode(request, buildSubject(userId, input.email), ipAddress);
}

export async function confirmEmailChange(
  request: MemberRequest<typeof accountRoutes.confirmEmailChange>,
): Promise<User> {
  const { userId, input } = request;
  // A retry after a lost response finds the change made and its code spent.
  const user = await getUser(request);
  if (user.signInEmail === input.email) return user;

  await redeemEmailCode(request, buildSubject(userId, input.email), input.code);
  try {
    return await runWrite(request, [userId], (write) =>
      saveSignInEmail(write, userId, input.email),
    );
  } catch (error) {
    if (getSqlState(error) !== SQL_STATES.uniqueViolation) throw error;
    // Only someone who has just proved that they own the address learns this.
    throw createConflictError(
      "email_taken",
      "That address already signs in to another Kithline account. Delete that account first, or use another address.",
    );
  }
}

async function saveSignInEmail(write: Write, userId: string, signInEmail: string): Promise<User> {
  const { signInEmail: previousEmail } = await getUser({ ...write, userId });
  await write.db.update(usersTable).set({ signInEmail }).where(eq(usersTable.id, userId));
  write.markChanged([userId], userCollection, [userId]);
  if (previousEmail && previousEmail !== signInEmail) {
    await enqueueJob(write, sendEmailChangeNoticeJob, { previousEmail });
  }
  return getUser({ ...write, userId });
}
