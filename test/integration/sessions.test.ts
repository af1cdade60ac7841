import { accountRoutes } from "@kithline/domain/accounts/routes";
import { profileRoutes } from "@kithline/domain/profile/routes";
import { SYNC_NUDGE_EVENT } from "@kithline/domain/sync/routes";
import { io, type Socket } from "socket.io-client";
import { expect, onTestFinished, test } from "vitest";
import { createApiMember } from "../../dev/api-member";
import { findRowsContaining } from "../support/server-state";
import { startSharedServer } from "../support/shared-server";
import { startTestServer } from "../support/test-server";

const server = await startSharedServer();

function waitForEvent(socket: Socket, event: string) {
  return new Promise((resolve) => socket.once(event, resolve));
}

function createSocket(token: unknown, url = server.url) {
  const socket = io(url, { auth: { token }, transports: ["websocket"], forceNew: true });
  onTestFinished(() => void socket.close());
  return socket;
}

async function connectSocket(token: string, url?: string) {
  const socket = createSocket(token, url);
  await waitForEvent(socket, "connect");
  return socket;
}

test("a session token is stored only as a hash", async () => {
  expect(await findRowsContaining(server, (await server.createMember()).token)).toEqual([]);
});

test("sign-out revokes this session and no other", async () => {
  const phone = await server.createMember();
  const tablet = await createApiMember(server, phone.email, {});
  await phone.api.call(accountRoutes.signOut, {});
  await expect(phone.api.call(profileRoutes.getProfile, {})).rejects.toMatchObject({ status: 401 });
  await expect(tablet.api.call(profileRoutes.getProfile, {})).resolves.toHaveProperty(
    "id",
    phone.id,
  );
});

test.each([undefined, "unknown", "\0", { length: 1 }])(
  "a socket with the token %j is refused",
  async (token) => {
    expect(await waitForEvent(createSocket(token), "connect_error")).toHaveProperty(
      "message",
      "unauthorized",
    );
  },
);

test.each(["signOut", "deleteAccount"] as const)(
  "%s closes a socket on another server process",
  async (routeName) => {
    const otherServer = await startTestServer({ environment: server.environment });
    onTestFinished(() => otherServer.close());
    const member = await server.createMember();
    const disconnection = waitForEvent(
      await connectSocket(member.token, otherServer.url),
      "disconnect",
    );
    await member.api.call(accountRoutes[routeName], {});
    expect(await disconnection).toBe("io server disconnect");
  },
);

test("a sign-out during the handshake closes the socket", async () => {
  const member = await server.createMember();
  server.context.sockets.use(async (socket, next) => {
    if (socket.data.userId === member.id) await member.api.call(accountRoutes.signOut, {});
    next();
  });
  expect(await waitForEvent(createSocket(member.token), "disconnect")).toBe("io server disconnect");
});

test("a write nudges its owner's devices and nobody else's", async () => {
  const [owner, outsider] = [await server.createMember(), await server.createMember()];
  const ownerNudge = waitForEvent(await connectSocket(owner.token), SYNC_NUDGE_EVENT);
  const outsiderSocket = await connectSocket(outsider.token);
  const firstOutsiderEvent = new Promise((resolve) => outsiderSocket.onAny(resolve));

  await owner.api.call(profileRoutes.updateProfile, { themePref: "dark" });
  await ownerNudge;
  server.context.sockets.emit("sentinel");

  expect(await firstOutsiderEvent).toBe("sentinel");
});
