import { accountRoutes } from "@kithline/domain/accounts/routes";
import { afterAll, beforeAll, expect, test } from "vitest";
import type { ApiMember } from "../../dev/api-member";
import { waitForJobs } from "../support/server-state";
import { createUniqueEmail, startTestServer, type TestServer } from "../support/test-server";

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

async function requestChange(member: ApiMember, email = createUniqueEmail()) {
  await member.api.call(accountRoutes.requestEmailChange, { email });
  return { email, code: server.inbox.getLatestCode(email) };
}

async function createMemberWithChangedEmail() {
  const member = await server.createMember();
  const confirmation = await requestChange(member);
  await member.api.call(accountRoutes.confirmEmailChange, confirmation);
  return { member, confirmation };
}

async function signInAndGetUserId(email: string) {
  await server.anonymousApi.call(accountRoutes.requestSignInCode, { email });
  const code = server.inbox.getLatestCode(email);
  return (await server.anonymousApi.call(accountRoutes.signInWithEmail, { email, code })).user.id;
}

test("the new address opens the account, and the old one no longer does", async () => {
  const { member, confirmation } = await createMemberWithChangedEmail();
  await waitForJobs(server);
  expect(await signInAndGetUserId(confirmation.email)).toBe(member.id);
  expect(await signInAndGetUserId(member.email)).not.toBe(member.id);
});

test("the old address gets one notice, without the new address, also after a retry", async () => {
  const { member, confirmation } = await createMemberWithChangedEmail();
  await member.api.call(accountRoutes.confirmEmailChange, confirmation);
  await waitForJobs(server);
  expect(server.inbox.listMessages(member.email)).toMatchObject([
    {
      subject: "Your Kithline sign-in email was changed",
      text: expect.not.stringContaining(confirmation.email),
    },
  ]);
});

test("a change code does not sign in", async () => {
  const confirmation = await requestChange(await server.createMember());
  await expect(
    server.anonymousApi.call(accountRoutes.signInWithEmail, confirmation),
  ).rejects.toMatchObject({ code: "wrong_code" });
});

test("an address in use is revealed only to someone who has its code", async () => {
  const [member, otherMember] = [await server.createMember(), await server.createMember()];
  const { email, code } = await requestChange(member, otherMember.email);
  const confirmWith = (typedCode: string) =>
    member.api.call(accountRoutes.confirmEmailChange, { email, code: typedCode });

  await expect(confirmWith(code === "000000" ? "111111" : "000000")).rejects.toMatchObject({
    code: "wrong_code",
  });
  await expect(confirmWith(code)).rejects.toMatchObject({ code: "email_taken" });
});
