import { inspect } from "node:util";
import { createId } from "@kithline/domain/ids";
import { LIMITS } from "@kithline/domain/limits";
import { allCommands } from "@kithline/domain/registry";
import { expect, onTestFinished, test } from "vitest";
import { createAxiosTransport } from "shared/api/axios-transport";
import { listBadInputs } from "../support/bad-values";
import { openChatSocket } from "../support/chat-actions";
import { startSharedServer } from "../support/shared-server";
import { routeCases } from "./route-access/all-cases";

const server = await startSharedServer();
const member = await server.createMember();
const transport = createAxiosTransport(server.url);
const ERROR_BODY = { code: expect.any(String), message: expect.stringMatching(/^["A-Z].*\.$/) };

function formatInput(input: unknown) {
  return inspect(input, { depth: 4, maxStringLength: 40 });
}

async function sendRawRequest(method: string, path: string, body?: string, headers?: object) {
  const response = await fetch(server.url + path, {
    method,
    headers: {
      authorization: `Bearer ${member.token}`,
      "content-type": "application/json",
      ...headers,
    },
    body,
  });
  return [response.status, await response.json()];
}

test.each(routeCases.filter(({ route }) => listBadInputs(route, {}).length > 0))(
  "$route.method $route.path answers no bad field with a server error",
  async ({ route, buildInput }) => {
    const [owner, outsider] = [await server.createMember(), await server.createMember()];
    const validInput = await buildInput({ server, owner, outsider });
    for (const input of listBadInputs(route, validInput)) {
      // Under an id that is already stored, a create would ignore its other fields.
      if (route.method === "PUT" && input.id === validInput.id) input.id = createId();
      const { status } = await transport.sendRequest({
        route,
        input,
        token: owner.token,
        idempotencyKey: createId(),
        timeoutMs: 20_000,
      });
      expect.soft(status, formatInput(input)).toBeLessThan(500);
    }
  },
);

test.each(allCommands.filter((command) => command.socketEvent))(
  "the socket event $socketEvent answers no bad payload with a server error",
  async ({ route, socketEvent }) => {
    const [owner, outsider] = [await server.createMember(), await server.createMember()];
    const { buildInput } = routeCases.find((routeCase) => routeCase.route === route)!;
    const validInput = await buildInput({ server, owner, outsider });
    const socket = await openChatSocket(server.url, owner);
    onTestFinished(socket.close);
    // Unlike a URL, a socket can carry any type in any field.
    const wrongTypes = [null, "text", 7, [], { toString: 1, valueOf: 1 }, Buffer.from("bytes")];
    const wrongFields = Object.keys({
      ...route.params?.shape,
      ...route.query?.shape,
      ...route.body?.shape,
    }).flatMap((name) => wrongTypes.map((value) => ({ ...validInput, [name]: value })));

    for (const payload of [...wrongTypes, ...wrongFields, ...listBadInputs(route, validInput)]) {
      const { error } = await socket.emitWithAck(socketEvent!, payload);
      expect.soft(error?.status ?? 200, formatInput(payload)).toBeLessThan(500);
    }
  },
);

test.each([
  ["a NUL character", '{"name":"a\\u0000b"}'],
  ["a lone surrogate", '{"bio":"\\ud800"}'],
  ["truncated JSON", '{"name":'],
  ["an empty body", ""],
  ["null", "null"],
  ["an array", "[]"],
  ["a prototype key", '{"__proto__":{"name":"x"}}'],
  ["deep nesting", `{"socialLinks":${"[".repeat(50_000)}${"]".repeat(50_000)}}`],
])("%s is refused with a message", async (_name, body) => {
  expect(await sendRawRequest("PATCH", "/me", body)).toEqual([400, ERROR_BODY]);
});

test.each([
  [{ "content-type": "application/xml" }, 415],
  [{ "idempotency-key": "not-a-uuid" }, 400],
])("the header %j is refused with a message", async (headers, status) => {
  expect(await sendRawRequest("PATCH", "/me", "{}", headers)).toEqual([status, ERROR_BODY]);
});

test.each([
  ["/contacts/1", 400],
  ["/contacts/%E0%A4%A", 400],
  ["/media/%00", 400],
  ["/members?q=ab&q=cd", 400],
  ["/unknown", 404],
])("GET %s is refused with a message", async (path, status) => {
  expect(await sendRawRequest("GET", path)).toEqual([status, ERROR_BODY]);
});

test("the refusal of an oversized body names the limit", async () => {
  const body = JSON.stringify({ bio: "x".repeat(LIMITS.jsonBodyBytes) });
  expect(await sendRawRequest("PATCH", "/me", body)).toEqual([
    413,
    { code: "too_large", message: "A request can be at most 1 MB." },
  ]);
});
