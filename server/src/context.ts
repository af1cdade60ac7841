import type { FastifyBaseLogger } from "fastify";
import type { Pool } from "pg";
import type { Server as SocketServer } from "socket.io";
import type { Config } from "./config";
import type { Database } from "./db/database";
import type { ServerFeature } from "./feature";
import type { AppleClient } from "./features/accounts/apple-client";
import type { Mailer } from "./mail/mailer";

/** The outside services that an entry point hands to the server. */
export interface ServerServices {
  mailer: Mailer;
  appleClient: AppleClient;
}

export interface ServerContext extends ServerServices {
  config: Config;
  pool: Pool;
  /** The pool, or inside `runWrite` the open transaction. */
  db: Database;
  sockets: SocketServer;
  logger: FastifyBaseLogger;
  features: readonly ServerFeature[];
}

/** The context of work done on behalf of one member. */
export interface MemberContext extends ServerContext {
  userId: string;
}
