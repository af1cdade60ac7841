import * as z from "zod";
import type { Route } from "../api/route";
import { LIMITS } from "../limits";
import { userSchema } from "../profile/user";
import { createTextSchema, emailSchema } from "../validation";

export const SIGN_IN_CODE_LENGTH = 6;

const signInEmailSchema = z
  .string()
  .transform((text) => text.replace(/\s/g, "").toLowerCase())
  .pipe(emailSchema);

const signInCodeSchema = z
  .string()
  .trim()
  .regex(new RegExp(`^\\d{${SIGN_IN_CODE_LENGTH}}$`), "Enter the six-digit code.");

const sessionSchema = z.object({ token: z.string(), user: userSchema });

export type Session = z.output<typeof sessionSchema>;

export const accountRoutes = {
  requestSignInCode: {
    method: "POST",
    path: "/auth/email/code",
    summary: "Email a sign-in code",
    isPublic: true,
    body: z.object({ email: signInEmailSchema }),
  },
  signInWithEmail: {
    method: "POST",
    path: "/auth/email",
    summary: "Exchange a sign-in code for a session",
    isPublic: true,
    body: z.object({ email: signInEmailSchema, code: signInCodeSchema }),
    response: sessionSchema,
  },
  signInWithApple: {
    method: "POST",
    path: "/auth/apple",
    summary: "Exchange an Apple identity token for a session",
    isPublic: true,
    body: z.object({
      identityToken: createTextSchema("The identity token", LIMITS.textLength),
      /** The raw nonce. The identity token holds its SHA-256 digest in hex. */
      nonce: createTextSchema("The nonce", LIMITS.shortTextLength).min(16),
      authorizationCode: createTextSchema("The authorization code", LIMITS.textLength).optional(),
      name: createTextSchema("Name", LIMITS.textLength).optional(),
    }),
    response: sessionSchema,
  },
  requestEmailChange: {
    method: "POST",
    path: "/me/email/code",
    summary: "Email a code to my new sign-in address",
    body: z.object({ email: signInEmailSchema }),
  },
  confirmEmailChange: {
    method: "POST",
    path: "/me/email",
    summary: "Change my sign-in address with the code that was sent to it",
    body: z.object({ email: signInEmailSchema, code: signInCodeSchema }),
    response: userSchema,
  },
  signOut: { method: "DELETE", path: "/auth/session", summary: "Revoke the current session" },
  signOutOtherDevices: {
    method: "DELETE",
    path: "/auth/other-sessions",
    summary: "Revoke all my sessions except the current one",
  },
  deleteAccount: { method: "DELETE", path: "/me", summary: "Delete my account and all its data" },
} satisfies Record<string, Route>;
