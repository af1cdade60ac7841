import type { SocketConnection } from "core/services/data-services";
import { io } from "socket.io-client";

const ACK_TIMEOUT_MS = 10_000;

export function connectSocket(serverUrl: string, token: string): SocketConnection {
  // Long polling would need sticky sessions once there are several server processes.
  const socket = io(serverUrl, { auth: { token }, transports: ["websocket"], forceNew: true });

  return {
    subscribe(event, listener) {
      socket.on(event, listener);
      return () => socket.off(event, listener);
    },
    async emitWithAck(event, payload) {
      // The outbox owns retries and their order, so Socket.IO must not buffer its own copy.
      if (!socket.connected) throw new Error(`Cannot emit "${event}" while disconnected`);
      return (await socket.timeout(ACK_TIMEOUT_MS).emitWithAck(event, payload)) as unknown;
    },
    reconnect() {
      // Disconnecting first cancels the backoff that `connect` alone would wait out.
      if (socket.io.engine.readyState === "closed") socket.disconnect().connect();
    },
    close() {
      socket.off().disconnect();
    },
  };
}
