import { spawn } from "node:child_process";
import { networkInterfaces } from "node:os";
import path from "node:path";
import { parseArgs } from "node:util";
import { formatCode } from "@kithline/domain/codes/codes";
import { parseConfig } from "@kithline/server/config";
import { createAppleClient } from "@kithline/server/features/accounts/apple-client";
import { usersTable } from "@kithline/server/features/profile/tables";
import { closeOnSignal, type RunningServer, startServer } from "@kithline/server/server";
import { exitOnStartupError, StartupError } from "@kithline/server/startup-error";
import { ensureDatabase } from "./databases";
import { startMailbox } from "./mailbox";
import { seedOnce } from "./seed";
import { TEST_ACCOUNTS } from "./test-accounts";

const { lan: isLanEnabled } = parseArgs({ options: { lan: { type: "boolean" } } }).values;
const apiPort = Number(process.env.PORT || 3000);
const mailboxPort = apiPort + 1;
const expoPort = process.env.EXPO_PORT || "8081";

function findLanAddress(): string {
  if (process.env.REACT_NATIVE_PACKAGER_HOSTNAME) return process.env.REACT_NATIVE_PACKAGER_HOSTNAME;
  const lanInterface = Object.values(networkInterfaces())
    .flat()
    .find((candidate) => candidate?.family === "IPv4" && !candidate.internal);
  if (!lanInterface) throw new StartupError("--lan needs a network, and this computer is on none.");
  return lanInterface.address;
}

async function startDevServer(hostname: string): Promise<RunningServer> {
  const databaseName =
    URL.parse(process.env.DATABASE_URL ?? "")?.pathname.slice(1) || "kithline_dev";
  const config = parseConfig({
    DATABASE_URL: await ensureDatabase(databaseName),
    // The mailbox stands in for SMTP, so this address is never contacted.
    SMTP_URL: "smtp://localhost",
    MAIL_FROM: "no-reply@kithline.example",
    SUPPORT_EMAIL: "support@kithline.example",
    PUBLIC_URL: `http://${hostname}:${apiPort}`,
    APP_SECRET: "development-only-secret",
    MEDIA_DIR: path.join(import.meta.dirname, ".data", databaseName),
    HOST: isLanEnabled ? "0.0.0.0" : "127.0.0.1",
    PORT: String(apiPort),
    LOG_LEVEL: "warn",
  });
  const mailer = startMailbox(config.HOST, mailboxPort);
  return startServer(config, { mailer, appleClient: createAppleClient(config) });
}

async function printTestAccounts({ context }: RunningServer): Promise<void> {
  const users = await context.db.select().from(usersTable);
  console.log("Test accounts. Tap one on Sign-in, or type its code into the scanner:");
  for (const { email } of Object.values(TEST_ACCOUNTS)) {
    const user = users.find((candidate) => candidate.signInEmail === email);
    if (user)
      console.log(`  ${user.name.padEnd(17)}${email.padEnd(27)}${formatCode(user.shareToken)}`);
  }
}

function startExpo(hostname: string): void {
  const hostFlag = isLanEnabled ? "--lan" : "--localhost";
  // Expo looks for expo-dev-client only in dev/package.json, and would otherwise target Expo Go.
  const expo = spawn("expo", ["start", "dev", "--dev-client", hostFlag, "--port", expoPort], {
    stdio: "inherit",
    env: {
      ...process.env,
      EXPO_OFFLINE: "1",
      EXPO_NO_TELEMETRY: "1",
      // With several networks, Expo could choose another address than the API's.
      ...(isLanEnabled && { REACT_NATIVE_PACKAGER_HOSTNAME: hostname }),
      EXPO_PUBLIC_API_URL: `http://${hostname}:${apiPort}`,
      EXPO_PUBLIC_MAILBOX_URL: `http://${hostname}:${mailboxPort}`,
      // Without a terminal nobody can open DevTools, so Expo need not download it.
      ...(!process.stdout.isTTY && { EXPO_UNSTABLE_HEADLESS: "1" }),
    },
  });
  expo.on("exit", (exitCode) => process.exit(exitCode ?? 0));
  process.on("exit", () => expo.kill());
}

try {
  const hostname = isLanEnabled ? findLanAddress() : "localhost";
  const server = await startDevServer(hostname);
  closeOnSignal(server);
  await seedOnce(server);
  console.log(`\nApp  http://${hostname}:${expoPort}\nAPI  http://${hostname}:${apiPort}\n`);
  await printTestAccounts(server);
  startExpo(hostname);
} catch (error) {
  exitOnStartupError(error);
}
