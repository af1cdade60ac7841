import { hash, randomUUID } from "node:crypto";
import { once } from "node:events";
import { createServer } from "node:http";
import type { AddressInfo } from "node:net";
import { text as readText } from "node:stream/consumers";
import { exportJWK, exportPKCS8, generateKeyPair, jwtVerify, SignJWT } from "jose";

const ISSUER = "https://appleid.apple.com";
const CLIENT_ID = "com.kithline.app";
const TEAM_ID = "TEAM123456";

/** Serves the key, token and revocation endpoints of Sign in with Apple on loopback. */
export async function startAppleServer() {
  const appleKeys = await generateKeyPair("RS256");
  const teamKeys = await generateKeyPair("ES256", { extractable: true });
  const publicKey = { ...(await exportJWK(appleKeys.publicKey)), kid: "test", alg: "RS256" };
  const revokedTokens: (string | null)[] = [];

  async function handleRequest(path: string | undefined, form: URLSearchParams) {
    if (path === "/auth/keys") return { keys: [publicKey] };
    const expectedClaims = { issuer: TEAM_ID, subject: CLIENT_ID, audience: ISSUER };
    await jwtVerify(form.get("client_secret") ?? "", teamKeys.publicKey, expectedClaims);
    if (form.get("code") === "expired") throw new Error("invalid_grant");
    if (path === "/auth/token") return { refresh_token: `refresh-${form.get("code")}` };
    if (path === "/auth/revoke") revokedTokens.push(form.get("token"));
    return {};
  }

  const server = createServer(async (request, response) => {
    await handleRequest(request.url, new URLSearchParams(await readText(request))).then(
      (body) => response.end(JSON.stringify(body)),
      () => response.writeHead(400).end(),
    );
  }).listen(0, "127.0.0.1");
  await once(server, "listening");

  return {
    origin: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    environment: {
      APPLE_TEAM_ID: TEAM_ID,
      APPLE_KEY_ID: "KEY1234567",
      // Most hosts take a setting on one line, with its line breaks escaped.
      APPLE_PRIVATE_KEY: (await exportPKCS8(teamKeys.privateKey)).replaceAll("\n", "\\n"),
    },
    revokedTokens,
    async createCredential(claims: object = {}, signingKey = appleKeys.privateKey) {
      const nonce = randomUUID();
      const identityToken = await new SignJWT({
        iss: ISSUER,
        aud: CLIENT_ID,
        exp: Math.floor(Date.now() / 1_000) + 600,
        sub: randomUUID(),
        nonce: hash("sha256", nonce),
        ...claims,
      })
        .setProtectedHeader({ alg: "RS256", kid: publicKey.kid })
        .sign(signingKey);
      return { identityToken, nonce };
    },
    close: () => once(server.close(), "close"),
  };
}
