import { SOCKET_UNAUTHORIZED_MESSAGE } from "@kithline/domain/sync/socket";
import type { SocketConnection } from "core/services/data-services";
import { io } from "socket.io-client";

const ACK_TIMEOUT_MS = 10_000;
const HANDSHAKE_RETRY_DELAY_MS = 3_000;

export function connectSocket(
  serverUrl: string,
  token: string,
  ackTimeoutMs = ACK_TIMEOUT_MS,
): SocketConnection {
  // Long polling would need sticky sessions once there are several server processes.
  const socket = io(serverUrl, { auth: { token }, transports: ["websocket"], forceNew: true });
  let handshakeRetryTimer: ReturnType<typeof setTimeout> | undefined;

  // Socket.IO never retries a handshake that the server failed, as it does without its database.
  socket.on("connect_error", ({ message }) => {
    if (socket.active || message === SOCKET_UNAUTHORIZED_MESSAGE) return;
    clearTimeout(handshakeRetryTimer);
    handshakeRetryTimer = setTimeout(() => socket.connect(), HANDSHAKE_RETRY_DELAY_MS);
  });

  return {
    subscribe(event, listener) {
      socket.on(event, listener);
      return () => socket.off(event, listener);
    },
    async emitWithAck(event, payload) {
      // The outbox owns retries and their order, so Socket.IO must not buffer its own copy.
      if (!socket.connected) throw new Error(`Cannot emit "${event}" while disconnected`);
      try {
        return (await socket.timeout(ackTimeoutMs).emitWithAck(event, payload)) as unknown;
      } catch (error) {
        // After a change of network, a dead connection looks open until the next heartbeat.
        if (socket.connected) socket.disconnect().connect();
        throw error;
      }
    },
    reconnect() {
      // Disconnecting first cancels the backoff that `connect` alone would wait out.
      if (socket.io.engine.readyState === "closed") socket.disconnect().connect();
    },
    close() {
      clearTimeout(handshakeRetryTimer);
      socket.off().disconnect();
    },
  };
}
