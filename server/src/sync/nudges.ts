import { SYNC_NUDGE_EVENT } from "@kithline/domain/sync/routes";
import type { Server as SocketServer } from "socket.io";
import { getUserRoom } from "../sockets/rooms";

const NUDGE_INTERVAL_MS = 10;

// A server has an entry only during the interval that follows one of its broadcasts.
const waitingUserIdsByServer = new WeakMap<SocketServer, Set<string>>();

/**
 * Tells these members' devices to pull. Each broadcast is a database query, so the nudges that
 * closely follow one share the next.
 */
export function nudgeDevices(sockets: SocketServer, userIds: readonly string[]): void {
  // An empty room list would broadcast to every socket.
  if (userIds.length === 0) return;
  const waitingUserIds = waitingUserIdsByServer.get(sockets);
  if (waitingUserIds) {
    for (const userId of userIds) waitingUserIds.add(userId);
    return;
  }

  sockets.to(userIds.map(getUserRoom)).emit(SYNC_NUDGE_EVENT);
  const nextUserIds = new Set<string>();
  waitingUserIdsByServer.set(sockets, nextUserIds);
  setTimeout(() => {
    waitingUserIdsByServer.delete(sockets);
    nudgeDevices(sockets, [...nextUserIds]);
  }, NUDGE_INTERVAL_MS);
}
