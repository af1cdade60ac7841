import { randomBytes } from "node:crypto";
import type { accountRoutes, Session } from "@kithline/domain/accounts/routes";
import type { ParsedInput } from "@kithline/domain/api/route";
import { generateCode } from "@kithline/domain/codes/codes";
import { userCollection } from "@kithline/domain/profile/user";
import { nameSchema } from "@kithline/domain/validation";
import { eq } from "drizzle-orm";
import type { ServerContext } from "../../context";
import { consumeRateLimit, type RateLimit } from "../../security/rate-limits";
import { runWrite } from "../../sync/write";
import { usersTable } from "../profile/tables";
import { createSession } from "./sessions";

const APPLE_SIGN_INS_PER_SUBJECT: RateLimit = {
  name: "apple-sign-ins",
  maxCount: 10,
  windowSeconds: 15 * 60,
  message: "You've signed in several times.",
};
// A whole venue shares one IP address.
export const APPLE_SIGN_INS_PER_IP_ADDRESS: RateLimit = {
  name: "apple-sign-ins-by-ip",
  maxCount: 5_000,
  windowSeconds: 15 * 60,
  message: "Too many sign-ins from this network.",
};

type VerifiedIdentity = Pick<
  typeof usersTable.$inferInsert,
  "signInEmail" | "appleSubject" | "appleRefreshToken" | "suggestedName"
>;

/** Opens a session for the account whose `matchField` equals the identity's, creating it if new. */
function signIn(
  context: ServerContext,
  identity: VerifiedIdentity,
  matchField: "signInEmail" | "appleSubject",
): Promise<Session> {
  return runWrite(context, [], async (write) => {
    const [user] = await write.db
      .insert(usersTable)
      .values({ ...identity, shareToken: generateCode("profile", randomBytes) })
      .onConflictDoUpdate({
        target: usersTable[matchField],
        set: {
          // The update needs one column at least, and the others can all be absent.
          [matchField]: identity[matchField],
          suggestedName: identity.suggestedName,
          appleSubject: identity.appleSubject,
          appleRefreshToken: identity.appleRefreshToken ?? undefined,
        },
      })
      .returning({ id: usersTable.id });
    if (!user) throw new Error("The user upsert returned no row");
    write.markChanged([user.id], userCollection, [user.id]);
    return createSession(write, user.id);
  });
}

export function signInWithVerifiedEmail(context: ServerContext, email: string): Promise<Session> {
  return signIn(context, { signInEmail: email }, "signInEmail");
}

export async function signInWithApple(
  context: ServerContext,
  input: ParsedInput<typeof accountRoutes.signInWithApple>,
  ipAddress: string,
): Promise<Session> {
  const { subject, verifiedEmail } = await context.appleClient.verifyIdentityToken(
    input.identityToken,
    input.nonce,
  );
  await consumeRateLimit(context, APPLE_SIGN_INS_PER_SUBJECT, subject);
  // Counted last, so that one visitor cannot use up the limit of a whole venue.
  await consumeRateLimit(context, APPLE_SIGN_INS_PER_IP_ADDRESS, ipAddress);
  const identity = {
    appleSubject: subject,
    appleRefreshToken: await fetchRefreshToken(context, input.authorizationCode),
    // Saving this as `name` would skip Profile setup, and list the member in Discover unasked.
    suggestedName: nameSchema.safeParse(input.name).data,
  };
  const isKnownSubject = await context.db.$count(usersTable, eq(usersTable.appleSubject, subject));
  return isKnownSubject || !verifiedEmail
    ? signIn(context, identity, "appleSubject")
    : signIn(context, { ...identity, signInEmail: verifiedEmail }, "signInEmail");
}

/** The token is needed only to revoke access later, so a failure must not block sign-in. */
async function fetchRefreshToken(
  { appleClient, logger }: ServerContext,
  authorizationCode: string | undefined,
): Promise<string | null> {
  if (!authorizationCode) return null;
  try {
    return await appleClient.fetchRefreshToken(authorizationCode);
  } catch (error) {
    logger.warn({ err: error }, "Apple token exchange failed");
    return null;
  }
}
