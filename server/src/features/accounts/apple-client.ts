import { hash } from "node:crypto";
import { DomainError } from "@kithline/domain/errors";
import { createRemoteJWKSet, errors, importPKCS8, jwtVerify, SignJWT } from "jose";
import * as z from "zod";
import type { Config } from "../../config";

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

export function createAppleClient(config: Config, appleOrigin: string = APPLE_ISSUER): AppleClient {
  const { APPLE_CLIENT_ID, APPLE_TEAM_ID, APPLE_KEY_ID, APPLE_PRIVATE_KEY } = config;
  const keySet = createRemoteJWKSet(new URL("/auth/keys", appleOrigin));

  async function postForm(path: string, fields: Record<string, string>): Promise<Response | null> {
    if (!APPLE_TEAM_ID || !APPLE_KEY_ID || !APPLE_PRIVATE_KEY) return null;
    const clientSecret = await new SignJWT()
      .setProtectedHeader({ alg: "ES256", kid: APPLE_KEY_ID })
      .setIssuer(APPLE_TEAM_ID)
      .setSubject(APPLE_CLIENT_ID)
      .setAudience(APPLE_ISSUER)
      .setIssuedAt()
      .setExpirationTime("5 minutes")
      .sign(await importPKCS8(APPLE_PRIVATE_KEY, "ES256"));
    const credentials = { client_id: APPLE_CLIENT_ID, client_secret: clientSecret };
    const response = await fetch(new URL(path, appleOrigin), {
      method: "POST",
      body: new URLSearchParams({ ...fields, ...credentials }),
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
