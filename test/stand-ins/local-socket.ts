import { EventEmitter } from "node:events";
import { allCommands } from "@kithline/domain/registry";
import type { ApiTransport, SocketConnection } from "core/services/data-services";

/** A local emitter in place of Socket.IO. It acknowledges at once, or on demand after `holdAcks`. */
export function createLocalSocket(transport: ApiTransport) {
  const emitter = new EventEmitter();
  const emittedEvents: { event: string; payload: object }[] = [];
  let ackGate = Promise.resolve();

  const connectSocket = (token: string): SocketConnection => ({
    subscribe(event, listener) {
      emitter.on(event, listener);
      return () => emitter.off(event, listener);
    },
    async emitWithAck(event, input) {
      const command = allCommands.find((candidate) => candidate.socketEvent === event);
      if (!command) throw new Error(`No command has the socket event "${event}"`);
      emittedEvents.push({ event, payload: input });
      await ackGate;
      const { status, data } = await transport.sendRequest({
        route: command.route,
        input,
        token,
        timeoutMs: 0,
      });
      return status < 300 ? (data ?? {}) : { error: { status, ...(data as object) } };
    },
    reconnect: () => undefined,
    close: () => void emitter.removeAllListeners(),
  });

  return {
    connectSocket,
    emitFromServer: (event: string, payload?: unknown) => emitter.emit(event, payload),
    listEmittedPayloads: (event: string) =>
      emittedEvents.filter((item) => item.event === event).map((item) => item.payload),
    /** Returns the function that releases the held acknowledgements. */
    holdAcks() {
      let releaseAcks = () => {};
      ackGate = new Promise((resolve) => (releaseAcks = resolve));
      return releaseAcks;
    },
  };
}
