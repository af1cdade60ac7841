import { randomBytes } from "node:crypto";
import { once } from "node:events";
import { mkdtemp, rm } from "node:fs/promises";
import { type AddressInfo, createServer } from "node:net";
import { tmpdir } from "node:os";
import path from "node:path";
import { generateCode } from "@kithline/domain/codes/codes";
import { foldText } from "@kithline/domain/text";
import { parseConfig } from "@kithline/server/config";
import { createAppleClient } from "@kithline/server/features/accounts/apple-client";
import { usersTable } from "@kithline/server/features/profile/tables";
import { createSmtpMailer } from "@kithline/server/mail/mailer";
import { startServer } from "@kithline/server/server";
import { createApiClient, createApiMember } from "../../dev/api-member";
import { dropDatabase, ensureDatabase } from "../../dev/databases";
import type { ProfileInput } from "../../dev/test-accounts";
import { startSmtpInbox } from "./smtp-inbox";

export async function findFreePort() {
  const server = createServer().listen(0, "127.0.0.1");
  await once(server, "listening");
  const { port } = server.address() as AddressInfo;
  await once(server.close(), "close");
  return port;
}

export function createUniqueEmail() {
  return `member.${randomBytes(4).toString("hex")}@example.com`;
}

interface TestServerOptions {
  /** Overrides settings. Pass another server's `environment` to share its database and media. */
  environment?: Record<string, string>;
  appleOrigin?: string;
}

/** Creates a throwaway database, media directory and SMTP inbox, and the settings that name them. */
export async function createTestEnvironment(
  overrides: Record<string, string> = {},
  templateName?: string,
) {
  const databaseName = `kithline_test_${randomBytes(6).toString("hex")}`;
  const databaseUrl = overrides.DATABASE_URL ?? (await ensureDatabase(databaseName, templateName));
  const mediaDirectory = await mkdtemp(path.join(tmpdir(), "kithline-media-"));
  const inbox = await startSmtpInbox();
  const port = await findFreePort();
  const environment = {
    DATABASE_URL: databaseUrl,
    SMTP_URL: inbox.url,
    MAIL_FROM: "no-reply@kithline.example",
    SUPPORT_EMAIL: "support@kithline.example",
    APP_SECRET: randomBytes(24).toString("hex"),
    MEDIA_DIR: mediaDirectory,
    LOG_LEVEL: "error",
    ...overrides,
    PUBLIC_URL: `http://127.0.0.1:${port}`,
    PORT: String(port),
  };

  async function dispose() {
    await Promise.all([
      inbox.close(),
      dropDatabase(databaseName),
      rm(mediaDirectory, { recursive: true }),
    ]);
  }
  return { environment, inbox, dispose };
}

/** Starts the real server in this process, on loopback, in an environment of its own. */
export async function startTestServer(options: TestServerOptions = {}) {
  const { environment, inbox, dispose } = await createTestEnvironment(
    options.environment,
    process.env.TEST_DATABASE_TEMPLATE,
  );
  const url = environment.PUBLIC_URL;
  const config = parseConfig(environment);
  const server = await startServer(config, {
    mailer: createSmtpMailer(config),
    // Defaults to this server's own address, so that no test can reach Apple.
    appleClient: createAppleClient(config, options.appleOrigin ?? url),
  });

  async function createMember({ name = "Test Member", ...profile }: ProfileInput = {}) {
    const signInEmail = createUniqueEmail();
    const shareToken = generateCode("profile", randomBytes);
    const row = { signInEmail, shareToken, name, searchText: foldText(name) };
    // A name that was set through the API would queue two jobs to copy the changed card.
    await server.context.db.insert(usersTable).values(row);
    return createApiMember(server, signInEmail, profile);
  }

  return {
    url,
    environment,
    inbox,
    app: server.app,
    context: server.context,
    anonymousApi: createApiClient(url),
    createMember,
    async close() {
      await server.close();
      await dispose();
    },
  };
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
