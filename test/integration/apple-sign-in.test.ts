import { accountRoutes } from "@kithline/domain/accounts/routes";
import { createId } from "@kithline/domain/ids";
import { createAppleClient } from "@kithline/server/features/accounts/apple-client";
import { APPLE_SIGN_INS_PER_IP_ADDRESS } from "@kithline/server/features/accounts/sign-in";
import { consumeRateLimit } from "@kithline/server/security/rate-limits";
import { generateKeyPair } from "jose";
import { afterAll, expect, test } from "vitest";
import { createApiClient } from "../../dev/api-member";
import { startAppleServer } from "../support/apple-server";
import { startSharedServer } from "../support/shared-server";

const apple = await startAppleServer();
const server = await startSharedServer({
  appleOrigin: apple.origin,
  environment: apple.environment,
});
afterAll(() => apple.close());

async function signIn(claims: object, fields: object = {}) {
  const input = { ...(await apple.createCredential(claims)), ...fields };
  return server.anonymousApi.call(accountRoutes.signInWithApple, input);
}

test.each([
  ["another issuer", { iss: "https://issuer.example" }],
  ["another audience", { aud: "com.example.other" }],
  ["a past expiry", { exp: 1_000 }],
  ["no expiry", { exp: undefined }],
  ["another nonce", { nonce: "0".repeat(64) }],
  ["no nonce", { nonce: undefined }],
  ["no subject", { sub: undefined }],
])("a token with %s is refused", async (_name, claims) => {
  await expect(signIn(claims)).rejects.toMatchObject({ status: 401 });
});

test("a token signed with an unpublished key is refused", async () => {
  const credential = await apple.createCredential({}, (await generateKeyPair("RS256")).privateKey);
  await expect(signIn({}, credential)).rejects.toMatchObject({ status: 401 });
});

test("a failed key download is a temporary error, not a refusal", async () => {
  const { identityToken, nonce } = await apple.createCredential();
  const client = createAppleClient(server.context.config, server.url);
  await expect(client.verifyIdentityToken(identityToken, nonce)).rejects.toMatchObject({
    status: 503,
  });
});

test("the name from the first sign-in is kept for Profile setup", async () => {
  const claims = { sub: createId() };
  const first = await signIn(claims, { name: "Ana Reyes" });
  const second = await signIn(claims);
  expect(second.user).toMatchObject({ id: first.user.id, name: "", suggestedName: "Ana Reyes" });
});

test.each([true, "true"])("email_verified %j joins the address's account", async (isVerified) => {
  const member = await server.createMember({ name: "Ana Reyes" });
  const claims = { email: member.email.toUpperCase(), email_verified: isVerified };
  const { user } = await signIn(claims, { name: "A. Reyes" });
  expect(user).toMatchObject({ id: member.id, name: "Ana Reyes" });
});

test.each([false, "false", undefined])("email_verified %j joins no account", async (isVerified) => {
  const member = await server.createMember();
  const { user } = await signIn({ email: member.email, email_verified: isVerified });
  expect(user.id).not.toBe(member.id);
  expect(user.signInEmail).toBeNull();
});

test("a known Apple ID keeps its account after its address changes", async () => {
  const claims = { sub: createId(), email_verified: true };
  const first = await signIn({ ...claims, email: "before@example.com" });
  const second = await signIn({ ...claims, email: (await server.createMember()).email });
  expect(second.user.id).toBe(first.user.id);
});

test("a relay address signs in by email too, and stays off the card", async () => {
  const email = "x7k2p9@privaterelay.appleid.com";
  const { user } = await signIn({ email, email_verified: "true", is_private_email: "true" });
  await server.anonymousApi.call(accountRoutes.requestSignInCode, { email });
  const code = server.inbox.getLatestCode(email);
  const session = await server.anonymousApi.call(accountRoutes.signInWithEmail, { email, code });
  expect(session.user).toMatchObject({ id: user.id, email: null });
});

test("a failed token exchange does not block sign-in", async () => {
  await expect(signIn({}, { authorizationCode: "expired" })).resolves.toHaveProperty("token");
});

test("the refresh token never reaches the device", async () => {
  const session = await signIn({}, { authorizationCode: "secret" });
  expect(JSON.stringify(session)).not.toContain("refresh-secret");
});

test("deleting the account revokes the token of an earlier sign-in", async () => {
  const claims = { sub: createId() };
  await signIn(claims, { authorizationCode: "first" });
  const { token } = await signIn(claims);
  await createApiClient(server.url, token).call(accountRoutes.deleteAccount, {});
  await expect.poll(() => apple.revokedTokens).toEqual(["refresh-first"]);
});

test("the eleventh sign-in of one Apple account is refused, and another account's is not", async () => {
  const claims = { sub: createId() };
  for (let count = 0; count < 10; count += 1) await signIn(claims);

  await expect(signIn(claims)).rejects.toMatchObject({ status: 429 });
  await expect(signIn({ sub: createId() })).resolves.toHaveProperty("token");
});

test("an IP address gets 5,000 sign-ins, and an invalid token uses none of them", async () => {
  const remoteAddress = "10.0.0.7";
  await consumeRateLimit(server.context, APPLE_SIGN_INS_PER_IP_ADDRESS, remoteAddress, 4_999);
  const statusCodes = [];
  for (const claims of [{ exp: 1_000 }, { sub: createId() }, { sub: createId() }]) {
    const payload = await apple.createCredential(claims);
    const request = { method: "POST", url: "/auth/apple", payload, remoteAddress } as const;
    statusCodes.push((await server.app.inject(request)).statusCode);
  }
  expect(statusCodes).toEqual([401, 200, 429]);
});
