import type { AddressInfo } from "node:net";
import type { MailMessage } from "@kithline/server/mail/mailer";
import { simpleParser } from "mailparser";
import { SMTPServer } from "smtp-server";

export async function startSmtpInbox() {
  const messages: MailMessage[] = [];
  const server = new SMTPServer({
    disabledCommands: ["AUTH", "STARTTLS"],
    disableReverseLookup: true,
    onData(stream, session, callback) {
      simpleParser(stream).then(({ subject = "", text = "" }) => {
        for (const { address } of session.envelope.rcptTo)
          messages.push({ to: address, subject, text });
        callback();
      }, callback);
    },
  });
  await new Promise<void>((resolve) => server.listen(0, "127.0.0.1", resolve));

  const listMessages = (email: string) => messages.filter((message) => message.to === email);
  return {
    url: `smtp://127.0.0.1:${(server.server.address() as AddressInfo).port}`,
    listMessages,
    getLatestCode: (email: string) =>
      /\b\d{6}\b/.exec(listMessages(email).at(-1)?.text ?? "")?.[0] ?? "",
    close: () => new Promise<void>((resolve) => server.close(resolve)),
  };
}
