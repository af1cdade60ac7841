import { accountRoutes } from "@kithline/domain/accounts/routes";
import { profileRoutes } from "@kithline/domain/profile/routes";
import { SYNC_NUDGE_EVENT } from "@kithline/domain/sync/routes";
import { revokeExpiredSessions } from "@kithline/server/features/accounts/sessions";
import { io, type Socket } from "socket.io-client";
import { describe, expect, onTestFinished, test } from "vitest";
import { type ApiMember, createApiMember } from "../../dev/api-member";
import { startScopedDevice } from "../support/scoped-device";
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

function fetchProfile({ api }: ApiMember) {
  return api.call(profileRoutes.getProfile, {});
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

describe("signing out other devices", () => {
  test("returns a connected device to Sign-in", async () => {
    const lostPhone = await server.createMember();
    const device = await startScopedDevice(server, lostPhone);
    const newPhone = await createApiMember(server, lostPhone.email, {});

    await newPhone.api.call(accountRoutes.signOutOtherDevices, {});

    await expect.poll(() => device.store.getState().session.user).toBeNull();
  });

  test("keeps the caller's session and those of other members", async () => {
    const [member, outsider] = [await server.createMember(), await server.createMember()];
    await member.api.call(accountRoutes.signOutOtherDevices, {});
    expect(await fetchProfile(member)).toHaveProperty("id", member.id);
    expect(await fetchProfile(outsider)).toHaveProperty("id", outsider.id);
  });

  test("closes no socket when there is no other session", async () => {
    const member = await server.createMember();
    const socket = await connectSocket(member.token);
    await member.api.call(accountRoutes.signOutOtherDevices, {});
    const sentinel = waitForEvent(socket, "sentinel");
    server.context.sockets.emit("sentinel", "connected");
    expect(await sentinel).toBe("connected");
  });
});

describe("an unused session", () => {
  async function backdateLastUse({ id }: ApiMember, dayCount: number) {
    await server.context.pool.query(
      "UPDATE sessions SET last_used_at = last_used_at - make_interval(days => $2) WHERE user_id = $1",
      [id, dayCount],
    );
  }

  async function listSessionRows({ id }: ApiMember) {
    return (await server.context.pool.query("SELECT * FROM sessions WHERE user_id = $1", [id]))
      .rows;
  }

  test("expires after a year", async () => {
    const member = await server.createMember();
    await backdateLastUse(member, 367);
    await expect(fetchProfile(member)).rejects.toMatchObject({ status: 401 });
  });

  test("gets another year from one request", async () => {
    const member = await server.createMember();
    await backdateLastUse(member, 364);
    await fetchProfile(member);
    await backdateLastUse(member, 364);
    expect(await fetchProfile(member)).toHaveProperty("id", member.id);
  });

  test("is not written again within a day", async () => {
    const member = await server.createMember();
    const expectedRows = await listSessionRows(member);
    await fetchProfile(member);
    expect(await listSessionRows(member)).toEqual(expectedRows);
  });

  test.each([
    [364, 1],
    [367, 0],
  ])("that is %i days old leaves %i rows after the clean-up", async (dayCount, rowCount) => {
    const member = await server.createMember();
    await backdateLastUse(member, dayCount);
    await revokeExpiredSessions(server.context);
    expect(await listSessionRows(member)).toHaveLength(rowCount);
  });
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
