import { once } from "node:events";
import { Agent, request } from "node:http";
import { json } from "node:stream/consumers";
import { expect, onTestFinished, test } from "vitest";
import { openChatSocket } from "../support/chat-actions";
import { startServerProcesses } from "../support/server-process";

test("SIGTERM lets an open request finish, sends sockets elsewhere and exits with 0", async () => {
  const cluster = await startServerProcesses(1);
  onTestFinished(cluster.close);
  const [server] = cluster.servers;
  const member = await cluster.createMember();
  const socket = await openChatSocket(server.url, member);
  onTestFinished(socket.close);
  const disconnection = new Promise((resolve) => socket.subscribe("disconnect", resolve));
  const openRequest = request(`${server.url}/me`, {
    method: "PATCH",
    agent: new Agent({ keepAlive: true }),
    headers: {
      authorization: `Bearer ${member.token}`,
      "content-type": "application/json",
      expect: "100-continue",
    },
  });
  await once(openRequest, "continue");

  const exit = server.sendSignal("SIGTERM");
  // Socket.IO reconnects by itself after this reason, unlike after "io server disconnect".
  expect(await disconnection).toBe("transport close");
  const [response] = await once(openRequest.end('{"title":"Founder"}'), "response");

  expect(await json(response)).toMatchObject({ title: "Founder" });
  expect(await exit).toEqual({ exitCode: 0, output: "" });
});
