import { accountRoutes } from "@kithline/domain/accounts/routes";
import { createSmtpMailer } from "@kithline/server/mail/mailer";
import { SMTPServer, type SMTPServerOptions } from "smtp-server";
import { beforeEach, expect, onTestFinished, test, vi } from "vitest";
import { startSharedServer } from "../support/shared-server";
import { createUniqueEmail, findFreePort } from "../support/test-server";

const server = await startSharedServer();
const WRONG_CODE = { status: 400, code: "wrong_code" };
const UNAVAILABLE_SMTP: SMTPServerOptions = {
  onConnect: (_session, callback) => callback(new Error("Service not available")),
};
let email: string;

beforeEach(() => {
  email = createUniqueEmail();
});

async function requestCode() {
  await server.anonymousApi.call(accountRoutes.requestSignInCode, { email });
  return server.inbox.getLatestCode(email);
}

function submitCode(code: string, typedEmail = email) {
  return server.anonymousApi.call(accountRoutes.signInWithEmail, { email: typedEmail, code });
}

function repeatInParallel<Result>(count: number, action: () => Promise<Result>) {
  return Promise.allSettled(Array.from({ length: count }, action));
}

function submitWrongCodes(code: string, count: number) {
  return repeatInParallel(count, () => submitCode(code === "000000" ? "000001" : "000000"));
}

/** Sends mail to another local SMTP server until the returned spy is restored. */
async function redirectMail(options: SMTPServerOptions) {
  const port = await findFreePort();
  const smtp = new SMTPServer({
    disabledCommands: ["AUTH", "STARTTLS"],
    disableReverseLookup: true,
    ...options,
  });
  await new Promise<void>((resolve) => smtp.listen(port, "127.0.0.1", resolve));
  const mailer = createSmtpMailer({
    ...server.context.config,
    SMTP_URL: `smtp://127.0.0.1:${port}`,
  });
  const spy = vi.spyOn(server.context.mailer, "sendMail").mockImplementation(mailer.sendMail);
  onTestFinished(() => {
    spy.mockRestore();
    smtp.close();
  });
  return spy;
}

test("a first sign-in makes an account whose card lacks the sign-in address", async () => {
  const { user } = await submitCode(await requestCode());
  expect(user).toMatchObject({ name: "", signInEmail: email, email: null, discoverable: true });
});

test("letter case and spaces in an address do not matter", async () => {
  const member = await server.createMember();
  email = member.email;
  const typedEmail = ` ${email.toUpperCase().replace("@", " @ ")}\u00a0`;
  expect((await submitCode(await requestCode(), typedEmail)).user.id).toBe(member.id);
});

test("known and unknown addresses get the same reply", async () => {
  for (const address of [email, (await server.createMember()).email]) {
    const response = await server.app.inject().post("/auth/email/code").body({ email: address });
    expect([response.statusCode, response.body]).toEqual([204, ""]);
  }
});

test("neither the code nor the address is stored in the clear", async () => {
  const code = await requestCode();
  const { rows } = await server.context.pool.query("SELECT * FROM email_codes");
  expect(rows).not.toEqual([]);
  expect(JSON.stringify(rows)).not.toMatch(new RegExp(`${code}|${email}`));
});

test("a code works once, even when it is sent in parallel", async () => {
  const code = await requestCode();
  const results = await repeatInParallel(4, () => submitCode(code));
  expect(results.filter(({ status }) => status === "fulfilled")).toHaveLength(1);
});

test("a new code replaces the earlier one", async () => {
  const earlierCode = await requestCode();
  await requestCode();
  await expect(submitCode(earlierCode)).rejects.toMatchObject(WRONG_CODE);
});

test.each([
  ["9 minutes", "fulfilled"],
  ["10 minutes 1 second", "rejected"],
])("a sign-in after %s is %s", async (age, status) => {
  const code = await requestCode();
  await server.context.pool.query("UPDATE email_codes SET expires_at = expires_at - $1::interval", [
    age,
  ]);
  expect(await Promise.allSettled([submitCode(code)])).toMatchObject([{ status }]);
});

test.each([
  [4, "fulfilled"],
  [5, "rejected"],
])("a sign-in after %i wrong tries is %s", async (wrongCount, status) => {
  const code = await requestCode();
  await submitWrongCodes(code, wrongCount);
  expect(await Promise.allSettled([submitCode(code)])).toMatchObject([{ status }]);
});

test("requests are limited per address", async () => {
  await repeatInParallel(5, requestCode);
  await expect(requestCode()).rejects.toMatchObject({ status: 429 });
  email = createUniqueEmail();
  await expect(requestCode()).resolves.toMatch(/^\d{6}$/);
});

test("failures are limited across codes", async () => {
  for (let codeCount = 0; codeCount < 3; codeCount += 1)
    await submitWrongCodes(await requestCode(), 5);
  await expect(submitCode(await requestCode())).rejects.toMatchObject({ status: 429 });
});

test("an SMTP outage is reported, and leaves the delivered code valid", async () => {
  const code = await requestCode();
  await redirectMail(UNAVAILABLE_SMTP);
  await expect(requestCode()).rejects.toMatchObject({ status: 503, code: "mail_failed" });
  await expect(submitCode(code)).resolves.toHaveProperty("token");
});

test("retries during an SMTP outage do not lock the address out", async () => {
  const outage = await redirectMail(UNAVAILABLE_SMTP);
  await repeatInParallel(5, requestCode);
  outage.mockRestore();
  await expect(submitCode(await requestCode())).resolves.toHaveProperty("token");
});

test("an address that the mail server rejects is reported as bad input", async () => {
  await redirectMail({
    onRcptTo: (_address, _session, callback) => callback(new Error("No such user")),
  });
  await expect(requestCode()).rejects.toMatchObject({ status: 400 });
});
