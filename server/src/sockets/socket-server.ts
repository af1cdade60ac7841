import { parseRouteInput } from "@kithline/domain/api/route";
import { LIMITS } from "@kithline/domain/limits";
import { SYNC_NUDGE_EVENT } from "@kithline/domain/sync/routes";
import { SOCKET_UNAUTHORIZED_MESSAGE, type SocketAck } from "@kithline/domain/sync/socket";
import type { FastifyInstance } from "fastify";
import type { Pool } from "pg";
import { Server as SocketServer, type Socket } from "socket.io";
import type { ServerContext } from "../context";
import { findSession, type SessionIdentity } from "../features/accounts/sessions";
import { convertToDomainError } from "../http/error-responses";
import type { RouteHandler } from "../http/route-handler";
import { createPostgresAdapter } from "./postgres-adapter";
import { getSessionRoom, getUserRoom } from "./rooms";

// A process that dies between a commit and its nudge tells nobody. This bounds the delay.
const FALLBACK_NUDGE_INTERVAL_MS = 60_000;

export function createSocketServer(app: FastifyInstance, pool: Pool): SocketServer {
  const sockets: SocketServer = new SocketServer(app.server, {
    serveClient: false,
    maxHttpBufferSize: LIMITS.jsonBodyBytes,
    // Reconnecting makes each device pull what it missed, and checks its session again.
    adapter: createPostgresAdapter(pool, app.log, () => {
      for (const socket of sockets.of("/").sockets.values()) socket.conn.close();
    }),
  });
  return sockets;
}

export function acceptSocketConnections(context: ServerContext): void {
  const handlers = context.features.flatMap((feature) => feature.handlers ?? []);

  context.sockets.use((socket, next) => {
    findSession(context, socket.handshake.auth.token).then(
      (identity) => {
        socket.data = identity;
        next(identity ? undefined : new Error(SOCKET_UNAUTHORIZED_MESSAGE));
      },
      (error: unknown) => next(convertToDomainError(error, context.logger)),
    );
  });

  context.sockets.on("connection", (socket) => {
    const { userId, sessionId } = socket.data as SessionIdentity;
    void socket.join([getUserRoom(userId), getSessionRoom(sessionId)]);
    // A sign-out during the handshake found nothing in these rooms to disconnect.
    findSession(context, socket.handshake.auth.token).then(
      (identity) => identity ?? socket.disconnect(true),
      () => socket.conn.close(),
    );

    const nudgeTimer = setInterval(() => socket.emit(SYNC_NUDGE_EVENT), FALLBACK_NUDGE_INTERVAL_MS);
    socket.on("disconnect", () => clearInterval(nudgeTimer));

    for (const handler of handlers) {
      if (!handler.socketEvent) continue;
      socket.on(handler.socketEvent, async (payload: unknown, acknowledge: unknown) => {
        const ack = await handleSocketEvent(context, socket, handler, payload);
        if (typeof acknowledge === "function") (acknowledge as (ack: SocketAck) => void)(ack);
      });
    }
  });
}

async function handleSocketEvent(
  context: ServerContext,
  socket: Socket,
  handler: RouteHandler,
  payload: unknown,
): Promise<SocketAck> {
  try {
    const response = await handler.handle({
      ...context,
      ...(socket.data as SessionIdentity),
      input: parseRouteInput(handler.route, payload),
      ipAddress: socket.handshake.address,
      idempotencyKey: undefined,
    });
    return response ?? {};
  } catch (error) {
    const { status, code, message } = convertToDomainError(error, context.logger);
    return { error: { status, code, message } };
  }
}
