import { parseConfig } from "./config";
import { createAppleClient } from "./features/accounts/apple-client";
import { createSmtpMailer } from "./mail/mailer";
import { closeOnSignal, startServer } from "./server";
import { exitOnStartupError } from "./startup-error";

try {
  const config = parseConfig(process.env);
  const services = { mailer: createSmtpMailer(config), appleClient: createAppleClient(config) };
  closeOnSignal(await startServer(config, services));
} catch (error) {
  exitOnStartupError(error);
}
