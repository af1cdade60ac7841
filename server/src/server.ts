import { access, constants, mkdir } from "node:fs/promises";
import type { FastifyInstance } from "fastify";
import { createApp, registerAppRoutes } from "./app";
import type { Config } from "./config";
import type { ServerContext, ServerServices } from "./context";
import { connectPool, getDatabase } from "./db/database";
import { migrateDatabase } from "./db/migrate";
import { serverFeatures } from "./features";
import { startJobRunner } from "./jobs/job-runner";
import { MIGRATIONS_DIRECTORY } from "./paths";
import { registerJsonLimits } from "./security/json-limits";
import { acceptSocketConnections, createSocketServer } from "./sockets/socket-server";
import { StartupError } from "./startup-error";

const IDLE_CONNECTION_CHECK_INTERVAL_MS = 100;
const SHUTDOWN_TIMEOUT_MS = 25_000;

export interface RunningServer {
  app: FastifyInstance;
  context: ServerContext;
  /** Finishes the requests and jobs in progress, then releases every connection. */
  close(): Promise<void>;
}

async function prepareMediaDirectory(directory: string): Promise<void> {
  try {
    await mkdir(directory, { recursive: true });
    await access(directory, constants.W_OK);
  } catch (error) {
    const { code } = error as NodeJS.ErrnoException;
    throw new StartupError(
      `Cannot write to ${directory} (${code}). Set MEDIA_DIR to a writable directory.`,
    );
  }
}

async function closeHttpServer(app: FastifyInstance): Promise<void> {
  // A connection whose request ends after this call would stay open for the keep-alive timeout.
  const timer = setInterval(
    () => app.server.closeIdleConnections(),
    IDLE_CONNECTION_CHECK_INTERVAL_MS,
  );
  await app.close().finally(() => clearInterval(timer));
}

export async function startServer(
  config: Config,
  services: ServerServices,
): Promise<RunningServer> {
  const app = createApp(config);
  registerJsonLimits(app);
  const pool = await connectPool(config.DATABASE_URL, app.log);
  await migrateDatabase(pool, MIGRATIONS_DIRECTORY);
  await prepareMediaDirectory(config.MEDIA_DIR);

  const context: ServerContext = {
    ...services,
    config,
    pool,
    db: getDatabase(pool),
    sockets: createSocketServer(app, pool),
    logger: app.log,
    features: serverFeatures,
  };
  acceptSocketConnections(context);
  await registerAppRoutes(app, context);
  const jobRunner = await startJobRunner(context);
  await app
    .listen({ host: config.HOST, port: config.PORT })
    .catch((error: NodeJS.ErrnoException) => {
      if (!error.syscall) throw error;
      throw new StartupError(
        `Cannot listen on ${config.HOST}:${config.PORT} (${error.code}). Set HOST and PORT to a free address.`,
      );
    });

  async function close(): Promise<void> {
    // Closing the transports, unlike disconnecting, makes clients reconnect to another process.
    context.sockets.engine.close();
    await closeHttpServer(app);
    await jobRunner.stop();
    await context.sockets.close();
    await pool.end();
  }
  return { app, context, close };
}

async function shutDown(server: RunningServer): Promise<void> {
  server.app.log.info("shutting down");
  setTimeout(() => {
    server.app.log.error(`requests or jobs were still running after ${SHUTDOWN_TIMEOUT_MS} ms`);
    process.exit(1);
  }, SHUTDOWN_TIMEOUT_MS);
  await server.close();
  process.exit(0);
}

export function closeOnSignal(server: RunningServer): void {
  let closing: Promise<void> | undefined;
  for (const signal of ["SIGINT", "SIGTERM"]) {
    process.on(signal, () => {
      closing ??= shutDown(server);
    });
  }
}
