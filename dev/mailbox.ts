import { createServer } from "node:http";
import type { Mailer } from "@kithline/server/mail/mailer";
import { TEST_ACCOUNTS } from "./test-accounts";

const TEST_EMAILS = new Set(Object.values(TEST_ACCOUNTS).map((account) => account.email));

/** Prints every message, and serves each test account's latest code at `/<address>`. */
export function startMailbox(host: string, port: number): Mailer {
  const codesByEmail = new Map<string, string | undefined>();

  createServer((request, response) => {
    response.setHeader("access-control-allow-origin", "*");
    response.end(codesByEmail.get(request.url?.slice(1) ?? ""));
  }).listen(port, host);

  return {
    async sendMail({ to, subject, text }) {
      console.log(`\nMail to ${to}: ${subject}\n${text}`);
      if (TEST_EMAILS.has(to)) codesByEmail.set(to, /\d{6}/.exec(subject)?.[0]);
    },
  };
}
