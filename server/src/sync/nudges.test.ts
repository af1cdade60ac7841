import type { Server as SocketServer } from "socket.io";
import { expect, onTestFinished, test, vi } from "vitest";
import { getUserRoom } from "../sockets/rooms";
import { nudgeDevices } from "./nudges";

test("the first nudge is sent at once, and those that follow share one broadcast", () => {
  vi.useFakeTimers();
  onTestFinished(() => void vi.useRealTimers());
  const to = vi.fn(() => ({ emit: vi.fn() }));
  const sockets = { to } as unknown as SocketServer;

  for (const userId of ["ana", "ben", "ana", "ben"]) nudgeDevices(sockets, [userId]);
  vi.runAllTimers();

  expect(to.mock.calls).toEqual([[[getUserRoom("ana")]], [["ben", "ana"].map(getUserRoom)]]);
});
