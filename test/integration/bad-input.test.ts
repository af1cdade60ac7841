import type { Route } from "@kithline/domain/api/route";
import { createId } from "@kithline/domain/ids";
import { LIMITS } from "@kithline/domain/limits";
import { expect, test } from "vitest";
import { createAxiosTransport } from "shared/api/axios-transport";
import { startSharedServer } from "../support/shared-server";
import { routeCases } from "./route-access/all-cases";

const server = await startSharedServer();
const member = await server.createMember();
const transport = createAxiosTransport(server.url);
const BAD_URL_VALUES = ["a\0b", "not-an-id", "x".repeat(5_000), "0000-00-00T00:00:00Z", -1, 1e21];
const BAD_BODY_VALUES = [...BAD_URL_VALUES, "a\ud800b", null, ["\0"], [{ url: "a.co/\0" }], {}];
const ERROR_BODY = { code: expect.any(String), message: expect.stringMatching(/^["A-Z].*\.$/) };

function listBadFields({ params, query, body }: Route) {
  const combineFields = (schema: Route["body"], values: unknown[]) =>
    Object.keys(schema?.shape ?? {}).flatMap((name) => values.map((value) => ({ [name]: value })));
  return [
    ...combineFields(params, BAD_URL_VALUES),
    ...combineFields(query, BAD_URL_VALUES),
    ...combineFields(body, BAD_BODY_VALUES),
  ];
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

test.each(routeCases.filter(({ route }) => listBadFields(route).length > 0))(
  "$route.method $route.path answers no bad field with a server error",
  async ({ route, buildInput }) => {
    const [owner, outsider] = [await server.createMember(), await server.createMember()];
    const validInput = await buildInput({ server, owner, outsider });
    for (const badField of listBadFields(route)) {
      const input = { ...validInput, ...badField };
      const { status } = await transport.sendRequest({
        route,
        input,
        token: owner.token,
        idempotencyKey: createId(),
        timeoutMs: 20_000,
      });
      expect.soft(status, JSON.stringify(badField).slice(0, 80)).toBeLessThan(500);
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
