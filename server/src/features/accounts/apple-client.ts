import { createPrivateKey, hash, type KeyObject } from "node:crypto";
import { DomainError } from "@kithline/domain/errors";
import { createRemoteJWKSet, errors, jwtVerify, SignJWT } from "jose";
import * as z from "zod";
import type { Config } from "../../config";
import { StartupError } from "../../startup-error";

const APPLE_ISSUER = "https://appleid.apple.com";
const REQUEST_TIMEOUT_MS = 5_000;

export interface AppleIdentity {
  subject: string;
  /** `null` unless Apple has verified the address. */
  verifiedEmail: string | null;
}

export interface AppleClient {
  verifyIdentityToken(identityToken: string, nonce: string): Promise<AppleIdentity>;
  /** Returns `null` when the server has no Apple credentials. */
  fetchRefreshToken(authorizationCode: string): Promise<string | null>;
  revokeRefreshToken(refreshToken: string): Promise<void>;
}

const claimsSchema = z.object({
  sub: z.string(),
  nonce: z.string(),
  email: z.string().toLowerCase().optional(),
  // Apple sends this as a boolean or as the string "true" or "false".
  email_verified: z.union([z.boolean(), z.stringbool()]).optional(),
});

const tokenResponseSchema = z.object({ refresh_token: z.string() });

function createRejectedTokenError(): DomainError {
  return new DomainError(401, "invalid_apple_token", "Apple couldn't confirm that sign-in.");
}

/** jose reports a failed key download as a timeout, a bare `JOSEError` or a network error. */
function convertVerificationError(error: unknown): DomainError {
  const isTokenFault =
    error instanceof errors.JOSEError &&
    ![errors.JOSEError.code, errors.JWKSTimeout.code].includes(error.code);
  return isTokenFault
    ? createRejectedTokenError()
    : new DomainError(503, "apple_unreachable", "We couldn't reach Apple. Please try again.");
}

function readCredentials(config: Config): { teamId: string; keyId: string; key: KeyObject } | null {
  const { APPLE_TEAM_ID: teamId, APPLE_KEY_ID: keyId, APPLE_PRIVATE_KEY: pem } = config;
  // The team id alone is valid: universal links need only that.
  if (!keyId && !pem) return null;
  if (!teamId || !keyId || !pem) {
    throw new StartupError(
      "Cannot start. An Apple key needs all of APPLE_TEAM_ID, APPLE_KEY_ID and APPLE_PRIVATE_KEY.",
    );
  }
  try {
    return { teamId, keyId, key: createPrivateKey(pem.replaceAll("\\n", "\n")) };
  } catch {
    throw new StartupError("Cannot start. Set APPLE_PRIVATE_KEY to the text of the .p8 key file.");
  }
}

export function createAppleClient(config: Config, appleOrigin: string = APPLE_ISSUER): AppleClient {
  const { APPLE_CLIENT_ID } = config;
  const credentials = readCredentials(config);
  const keySet = createRemoteJWKSet(new URL("/auth/keys", appleOrigin));

  async function postForm(path: string, fields: Record<string, string>): Promise<Response | null> {
    if (!credentials) return null;
    const clientSecret = await new SignJWT()
      .setProtectedHeader({ alg: "ES256", kid: credentials.keyId })
      .setIssuer(credentials.teamId)
      .setSubject(APPLE_CLIENT_ID)
      .setAudience(APPLE_ISSUER)
      .setIssuedAt()
      .setExpirationTime("5 minutes")
      .sign(credentials.key);
    const clientFields = { client_id: APPLE_CLIENT_ID, client_secret: clientSecret };
    const response = await fetch(new URL(path, appleOrigin), {
      method: "POST",
      body: new URLSearchParams({ ...fields, ...clientFields }),
      signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
    });
    if (!response.ok) throw new Error(`Apple answered POST ${path} with status ${response.status}`);
    return response;
  }

  return {
    async verifyIdentityToken(identityToken, nonce) {
      const { payload } = await jwtVerify(identityToken, keySet, {
        issuer: APPLE_ISSUER,
        audience: APPLE_CLIENT_ID,
        algorithms: ["RS256"],
        requiredClaims: ["exp"],
      }).catch((error: unknown) => {
        throw convertVerificationError(error);
      });
      const claims = claimsSchema.safeParse(payload).data;
      if (claims?.nonce !== hash("sha256", nonce)) throw createRejectedTokenError();
      return {
        subject: claims.sub,
        verifiedEmail: claims.email_verified && claims.email ? claims.email : null,
      };
    },

    async fetchRefreshToken(code) {
      const response = await postForm("/auth/token", { grant_type: "authorization_code", code });
      return response && tokenResponseSchema.parse(await response.json()).refresh_token;
    },

    async revokeRefreshToken(token) {
      await postForm("/auth/revoke", { token, token_type_hint: "refresh_token" });
    },
  };
}
