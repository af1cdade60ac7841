import { hash, randomBytes } from "node:crypto";
import type { Session } from "@kithline/domain/accounts/routes";
import { DomainError } from "@kithline/domain/errors";
import { and, eq, ne, sql, type SQL } from "drizzle-orm";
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

const RENEWAL_INTERVAL_MS = 24 * 60 * 60 * 1_000;

const isExpiredSession = sql`${sessionsTable.lastUsedAt} < now() - interval '1 year'`;

const sessionColumns = {
  sessionId: sessionsTable.id,
  userId: sessionsTable.userId,
  lastUsedAt: sessionsTable.lastUsedAt,
};

const findSessionByHash = defineBatchedLookup<
  { tokenHash: string },
  SessionIdentity & { lastUsedAt: string }
>(
  "select_sessions",
  sql`${selectFieldsFrom(sessionsTable, sessionColumns)}
    WHERE ${sessionsTable.tokenHash} = lookup.key->>'tokenHash' AND NOT (${isExpiredSession})`,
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
  const session = await findSessionByHash(db, { tokenHash: hashToken(token) });
  if (!session) return undefined;

  const { sessionId, userId, lastUsedAt } = session;
  if (Date.now() - Date.parse(lastUsedAt) > RENEWAL_INTERVAL_MS) {
    await db
      .update(sessionsTable)
      .set({ lastUsedAt: sql`now()` })
      .where(eq(sessionsTable.id, sessionId));
  }
  return { sessionId, userId };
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

async function revokeSessions(
  { db, sockets }: ServerContext,
  condition: SQL | undefined,
): Promise<void> {
  const rows = await db.delete(sessionsTable).where(condition).returning({ id: sessionsTable.id });
  // An empty room list would disconnect every socket.
  if (rows.length === 0) return;
  sockets.in(rows.map(({ id }) => getSessionRoom(id))).disconnectSockets(true);
}

export function revokeCurrentSession(request: ServerContext & SessionIdentity): Promise<void> {
  return revokeSessions(request, eq(sessionsTable.id, request.sessionId));
}

export function revokeOtherSessions(request: ServerContext & SessionIdentity): Promise<void> {
  const { userId, sessionId } = request;
  return revokeSessions(
    request,
    and(eq(sessionsTable.userId, userId), ne(sessionsTable.id, sessionId)),
  );
}

export function revokeExpiredSessions(context: ServerContext): Promise<void> {
  return revokeSessions(context, isExpiredSession);
}
