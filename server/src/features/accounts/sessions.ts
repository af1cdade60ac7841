import { hash, randomBytes } from "node:crypto";
import type { Session } from "@kithline/domain/accounts/routes";
import { DomainError } from "@kithline/domain/errors";
import { eq, sql } from "drizzle-orm";
import type { FastifyRequest } from "fastify";
import type { ServerContext } from "../../context";
import { defineBatchedLookup } from "../../db/batched-lookup";
import { selectFieldsFrom } from "../../db/statements";
import { getSessionRoom } from "../../sockets/rooms";
import { getUser } from "../profile/user-repository";
import { sessionsTable } from "./tables";

export interface SessionIdentity {
  sessionId: string;
  userId: string;
}

const findSessionByHash = defineBatchedLookup<{ tokenHash: string }, SessionIdentity>(
  "select_sessions",
  sql`${selectFieldsFrom(sessionsTable, { sessionId: sessionsTable.id, userId: sessionsTable.userId })}
    WHERE ${sessionsTable.tokenHash} = lookup.key->>'tokenHash'`,
);

function hashToken(token: string): string {
  return hash("sha256", token, "base64url");
}

export async function createSession(context: ServerContext, userId: string): Promise<Session> {
  const token = randomBytes(32).toString("base64url");
  await context.db.insert(sessionsTable).values({ userId, tokenHash: hashToken(token) });
  return { token, user: await getUser({ ...context, userId }) };
}

export async function findSession(
  { db }: ServerContext,
  token: unknown,
): Promise<SessionIdentity | undefined> {
  if (typeof token !== "string") return undefined;
  return findSessionByHash(db, { tokenHash: hashToken(token) });
}

export async function authenticateRequest(
  context: ServerContext,
  request: FastifyRequest,
): Promise<SessionIdentity> {
  const token = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? "")?.[1];
  const identity = await findSession(context, token);
  if (!identity) throw new DomainError(401, "unauthorized", "Please sign in again.");
  return identity;
}

export async function revokeSession(
  { db, sockets }: ServerContext,
  sessionId: string,
): Promise<void> {
  await db.delete(sessionsTable).where(eq(sessionsTable.id, sessionId));
  sockets.in(getSessionRoom(sessionId)).disconnectSockets(true);
}
